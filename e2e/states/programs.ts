import { createSampleEntry } from '../../dev/sampleData/journal';
import { createSampleProgress } from '../../dev/sampleData/programs';

function createScenario(completedCount, lastDate) {
  return {
    rows: {
      programProgress: [
        createSampleProgress('gratitude', completedCount, lastDate),
      ],
      journalEntries: [createSampleEntry({ programDayRef: 'gratitude:1' })],
    },
  };
}

async function openFirstProgram({ app, page }) {
  await page
    .getByText(/^\d\/7$/)
    .first()
    .click();
  await page.getByRole('tab', { name: /7/ }).waitFor();
  await app.waitUntilIdle();
}

function scrollToCenter(locator) {
  return locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}

export const programsStates = [
  {
    name: 'programs',
    path: 'programs',
    scenario: {
      rows: {
        programProgress: [
          createSampleProgress('gratitude', 2),
          createSampleProgress('patience', 4),
        ],
      },
    },
  },
  {
    name: 'programs-day',
    path: 'programs',
    scenario: createScenario(2),
    prepare: openFirstProgram,
  },
  {
    name: 'programs-day-notes',
    path: 'programs',
    scenario: createScenario(2),
    async prepare({ app, page, t }) {
      await openFirstProgram({ app, page });
      await app.openTab(t('programs.spokenDay.completed', { dayIndex: 1 }));
      await scrollToCenter(app.getButton(t('programs.note.save')));
    },
  },
  {
    name: 'programs-tomorrow',
    path: 'programs',
    scenario: createScenario(3, '2027-01-15'),
    prepare: openFirstProgram,
  },
  {
    name: 'programs-ending',
    path: 'programs',
    scenario: createScenario(7),
    prepare: openFirstProgram,
  },
  {
    name: 'programs-task-card',
    path: 'today',
    scenario: createScenario(2),
    prepare: ({ page, t }) =>
      scrollToCenter(
        page.getByRole('button', { name: t('programs.day', { dayIndex: 3 }) }),
      ),
  },
];

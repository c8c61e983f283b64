import {
  createSampleEntries,
  createSampleEntry,
} from '../../dev/sampleData/journal';
import { SAMPLE_HISTORY } from '../../dev/sampleData/lookingBack';

const journalEntries = createSampleEntries(29, { lastDate: '2027-01-02' });
const journalDrafts = [
  createSampleEntry({
    id: 'draft',
    date: '2027-01-15',
    title: '',
    body: 'What I wanted to say to Selim',
  }),
];

export const journalStates = [
  {
    name: 'journal-empty',
    path: 'journal',
    prepare: ({ app, t }) => app.getText(t('journal.empty.title')).waitFor(),
  },
  {
    name: 'journal-list',
    path: 'journal',
    scenario: {
      rows: { journalEntries, journalDrafts },
      documents: { lastExport: { exportedAt: '2026-12-20T10:00:00.000Z' } },
    },
    prepare: ({ page }) =>
      page.getByRole('heading', { name: '2027' }).waitFor(),
  },
  {
    name: 'journal-no-results',
    path: 'journal',
    scenario: { rows: { journalEntries } },
    async prepare({ app, page, t }) {
      await page.getByRole('searchbox').fill('Umrah');
      await app.getText(t('journal.noResults.title')).waitFor();
    },
  },
  {
    name: 'journal-type-empty',
    path: 'journal',
    scenario: { rows: { journalEntries: [createSampleEntry()] } },
    async prepare({ app, page, t }) {
      await page
        .getByRole('radio', { name: t('journal.types.prayer') })
        .click();
      await app.getText(t('journal.emptyType.title')).waitFor();
    },
  },
  {
    name: 'journal-locked',
    path: 'journal',
    scenario: { documents: { journalLock: { isEnabled: true } } },
  },
  {
    name: 'journal-editor-new',
    path: 'journal/new',
    prepare: ({ app, t }) => app.getButton(t('journal.editor.save')).waitFor(),
  },
  {
    name: 'journal-editor-entry',
    path: 'journal',
    scenario: { rows: SAMPLE_HISTORY },
    async prepare({ app, t }) {
      await app.getText('Before the exam').click();
      await app.getButton(t('journal.editor.save')).waitFor();
    },
  },
  {
    name: 'journal-editor-too-long',
    path: 'journal/new',
    scenario: { rows: { journalDrafts } },
    async prepare({ page, t }) {
      await page
        .getByRole('textbox', { name: t('journal.editor.body') })
        .fill('All of this text was pasted at once. '.repeat(140));
      await page.getByRole('alert').waitFor();
    },
  },
];

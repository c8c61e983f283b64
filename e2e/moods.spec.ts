import { EXHAUSTED_DRAW_STATE } from '../dev/sampleData/draws';
import { BUILT_IN_BUNDLE } from '../dev/node/dataFiles';
import { HOUR_MS } from '../src/time/units';
import { expect, test } from './support/fixtures';

const AT_LIMIT = { documents: { drawState: EXHAUSTED_DRAW_STATE } };

function getCitation(page) {
  return page.getByTestId('citation').filter({ visible: true });
}

function getPaywallHeading(page) {
  return page.getByRole('heading', { name: 'Premium' }).first();
}

/** Returns the citation on screen, followed by one for each Another. */
async function tapAnother({ app, page }, tapCount) {
  const citations = [await getCitation(page).textContent()];
  while (citations.length <= tapCount) {
    await app.getButton('Another').click();
    await expect(getCitation(page)).not.toHaveText(citations.at(-1));
    citations.push(await getCitation(page).textContent());
  }
  return citations;
}

test('acceptance check 3: after 3 draws a mood opens the paywall and records no draw', async ({
  app,
  page,
}) => {
  await app.open('moods');
  for (const mood of ['Peace', 'Hope', 'Anger']) {
    await app.getButton(mood).click();
    await app.getButton('Another').waitFor();
    await app.getButton('Back').click();
  }
  await app.getButton('Fear').click();
  await expect(getPaywallHeading(page)).toBeVisible();
  await app.waitUntilIdle();
  const { draws } = await page.evaluate(
    () =>
      window.ferahDev.runtime.store.getState().storage.tables.moodDraws.rows[
        '2027-01-15'
      ],
  );
  expect(draws.map(draw => draw.moodId)).toEqual(['peace', 'hope', 'anger']);
});

test('acceptance check 4: 5 times Another for anxiety repeats no text', async ({
  app,
  page,
}) => {
  await app.open('moods');
  await app.getButton('Anxiety').click();
  expect(new Set(await tapAnother({ app, page }, 5)).size).toBe(6);
});

test('the sixth Another opens the paywall', async ({ app, page }) => {
  await app.open('moods');
  await app.getButton('Hope').click();
  await tapAnother({ app, page }, 5);
  await app.getButton('Another').click();
  await expect(getPaywallHeading(page)).toBeVisible();
});

test('a double tap on a mood draws once', async ({ app }) => {
  await app.open('moods');
  // A trial click only waits until the button accepts taps.
  await app.getButton('Peace').click({ trial: true });
  await app.getButton('Peace').evaluate(button => {
    button.click();
    button.click();
  });
  await app.getButton('Another').waitFor();
  await app.waitUntilIdle();
  await app.getButton('Back').click();
  await expect(app.getText('2 free check-ins left today')).toBeVisible();
});

test('the second tap of a double tap on Save does not draw', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: 0 });
  await app.open('moods', AT_LIMIT);
  await page.getByRole('button', { name: '13:28' }).click();
  await app.getButton('Add to journal').click();
  await page.getByRole('textbox', { name: 'Your entry' }).fill('Typed');
  // With timers paused, both taps fall within the double tap interval.
  await page.clock.pauseAt(HOUR_MS);
  await app.getButton('Save').dispatchEvent('click');
  await expect(app.getButton('Another')).toHaveCSS('pointer-events', 'none');
  await app.getButton('Another').dispatchEvent('click');
  await page.clock.resume();
  await app.waitUntilIdle();
  await expect(getCitation(page)).toContainText('13:28');
});

test.describe('while the journal is locked', () => {
  test.beforeEach(async ({ app }) => {
    // 13:28 has no Anger tag, so that label can come only from the picked mood.
    const taps = [{ moodId: 'anger', textIds: ['quran-13-28'] }];
    await app.open('moods', {
      documents: {
        drawState: { ...EXHAUSTED_DRAW_STATE, taps },
        journalLock: { isEnabled: true },
      },
    });
  });

  test('a text drawn today is listed without its mood', async ({ page }) => {
    await expect(page.getByRole('button', { name: '13:28' })).not.toContainText(
      'Anger',
    );
  });

  test('a text drawn today reopens without its mood', async ({ app, page }) => {
    await page.getByRole('button', { name: '13:28' }).click();
    await app.getButton('Add to journal').waitFor();
    await expect(app.getText('Anger')).toHaveCount(0);
  });
});

test('a mood tap shows a text when storage is full', async ({ app, page }) => {
  await app.open('moods');
  await app.setControl('storage', { failure: 'writes' });
  await app.getButton('Peace').click();
  await expect(getCitation(page)).toBeVisible();
});

for (const [language, citation, credit] of [
  ['tr', 'Ra‘d suresi, 13:28', 'Meal: Rowwad Translation Center'],
  ['en', 'Surah Ar-Ra‘d 13:28', 'Translation: Saheeh International'],
  ['de', 'Sure ar-Ra‘d 13:28', 'Übersetzung: Frank Bubenheim, Nadeem Elyas'],
]) {
  test(`a verse drawn today reopens in ${language} with Arabic, translation and source`, async ({
    app,
    page,
  }) => {
    const verse = BUILT_IN_BUNDLE.texts.find(text => text.source === '13:28');
    await app.open('moods', { ...AT_LIMIT, language });
    await page.getByRole('button', { name: citation }).click();
    await expect(getCitation(page)).toHaveText(citation);
    for (const expected of [
      verse.arabic,
      verse.translations[language],
      credit,
    ]) {
      await expect(app.getText(expected)).toBeVisible();
    }
  });
}

for (const [mood, expectedCount] of [
  ['Grief', 1],
  ['Gratitude', 0],
]) {
  test(`a text for ${mood} has ${expectedCount} "Talk to someone" rows`, async ({
    app,
  }) => {
    await app.open('moods');
    await app.getButton(mood).click();
    await app.getButton('Another').waitFor();
    await expect(app.getText('Talk to someone')).toHaveCount(expectedCount);
  });
}

test('the helpline is reachable when the draws are used up', async ({
  app,
  page,
}) => {
  await app.open('moods', { ...AT_LIMIT, city: 'berlin' });
  await page.getByRole('button', { name: 'Talk to someone' }).click();
  await expect(app.getButton('Call 0800 111 0 111')).toBeVisible();
});

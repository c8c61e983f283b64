import { createDhikrScenario } from './support/dhikr';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

function getTapArea(page) {
  return page.getByRole('button', { name: /^Count: / });
}

/** Each event is a type and the ids of the fingers that it concerns. */
async function dispatchTouchEvents(page, events) {
  const session = await page.context().newCDPSession(page);
  const { x, y } = await getTapArea(page).boundingBox();
  for (const [type, fingerIds] of events) {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingerIds.map(id => ({ id, x: x + 100 * id, y: y + 150 })),
    });
  }
}

test('fast taps all count and resume after the app is killed', async ({
  app,
  page,
}) => {
  const tapEvents = [
    ['touchStart', [1]],
    ['touchEnd', [1]],
  ];
  await app.open('dhikr');
  await dispatchTouchEvents(page, Array(40).fill(tapEvents).flat());
  await expect(getTapArea(page)).toHaveAccessibleName('Count: 7 of 33');

  await app.restart('dhikr');
  await expect(app.getText('Alhamdulillah')).toBeVisible();
  await expect(getTapArea(page)).toHaveAccessibleName('Count: 7 of 33');
});

test('overlapping taps of two fingers each count', async ({ app, page }) => {
  await app.open('dhikr');
  await page.getByRole('radio', { name: 'Free count' }).click();
  await dispatchTouchEvents(page, [
    ['touchStart', [1]],
    ['touchStart', [1, 2]],
    ['touchEnd', [1]],
    ['touchStart', [1, 2]],
    ['touchEnd', [1, 2]],
  ]);
  await app.waitUntilIdle();

  await expect(getTapArea(page)).toHaveAccessibleName('Count: 3');
});

test('undo returns to the previous phrase', async ({ app, page }) => {
  await app.open('dhikr', createDhikrScenario('afterPrayer', 33));
  await app.getButton('Undo').click();

  await expect(app.getText('Glory be to Allah.')).toBeVisible();
  await expect(getTapArea(page)).toHaveAccessibleName('Count: 32 of 33');
});

test('reset asks before it clears the free count', async ({ app, page }) => {
  await app.open('dhikr', createDhikrScenario('free', 250));
  await app.getButton('Reset').click();
  await expect(app.getText('You have counted 250 so far.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Reset' }).click();

  await expect(getTapArea(page)).toHaveAccessibleName('Count: 0');
});

test('a finished set starts fresh the next time', async ({ app, page }) => {
  await app.open('dhikr', createDhikrScenario('afterPrayer', 99));
  await getTapArea(page).press('Enter');
  await expect(app.getText('May Allah accept it.')).toBeVisible();

  await app.restart('dhikr');
  await getTapArea(page).click();
  await expect(getTapArea(page)).toHaveAccessibleName('Count: 1 of 33');
});

test("a message leads to its mood's phrase, with the source", async ({
  app,
  page,
}) => {
  await app.open('moods');
  await page.getByRole('button', { name: /^Ang(er|ry)/ }).click();
  await page.getByRole('button', { name: 'A dhikr for this moment' }).click();
  await getTapArea(page).tap();

  await expect(
    app.getText(/Sahih al-Bukhari 6115\s.*(model|AI)/i),
  ).toBeVisible();
  await expect(getTapArea(page)).toHaveAccessibleName('Count: 1');
});

test('the longest phrase and the controls fit a 320 × 568 phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('dhikr', createDhikrScenario('afterPrayer', 99));

  for (const locator of [
    app.getText(/^Sahih Muslim 597/),
    getTapArea(page),
    app.getButton('Undo'),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
});

test.describe('when the next prayer begins during an unfinished set', () => {
  test.beforeEach(async ({ app }) => {
    await app.open('dhikr', createDhikrScenario('afterPrayer', 50));
    await app.setNow('2027-01-15T13:30+03:00');
  });

  test('counting continues', async ({ page }) => {
    await getTapArea(page).tap();

    await expect(getTapArea(page)).toHaveAccessibleName('Count: 18 of 33');
  });

  test('a resume restarts the set', async ({ app, page }) => {
    await app.setControl('device', { appState: 'background' });
    await app.setControl('device', { appState: 'active' });

    await expect(getTapArea(page)).toHaveAccessibleName('Count: 0 of 33');
  });
});

import { openCityPicker, selectSearchResult } from './support/cities';
import { expect, test } from './support/fixtures';

const FIRST_OF_RAMADAN = '2027-02-08T10:00:00+03:00';

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

function getSelectedDay(page) {
  return page.getByRole('radio', { checked: true });
}

async function chooseSetting(page, title, choice) {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('radio', { name: choice }).click();
}

test('acceptance check 12: the holy night shows on 27 Ramadan', async ({
  app,
  page,
}) => {
  await app.open('today', { now: '2027-03-06T10:00:00+03:00' });
  await app.openTab('Calendar');

  await expect(getSelectedDay(page)).toHaveAccessibleName(
    /Today, 27 Ramadan 1448, Laylat al-Qadr$/,
  );
  await expect(getHeading(page, 'Laylat al-Qadr')).toBeInViewport();
});

test('C16: the eve of a holy night shows it as tonight', async ({
  app,
  page,
}) => {
  await app.open('calendar', { now: '2027-03-05T10:00:00+03:00' });

  await expect(getHeading(page, 'Laylat al-Qadr')).toBeVisible();
  await expect(app.getText('Tonight, from sunset')).toBeVisible();
});

test('a future eve is not called tonight', async ({ app, page }) => {
  await app.open('calendar');
  await page.getByRole('radio', { name: '14 Sha’ban 1448' }).click();

  await expect(app.getText('Begins at sunset on this day')).toBeVisible();
});

test('C15: Today and the grid show the date of the city in any device zone', async ({
  app,
  page,
}) => {
  await app.open('today', {
    now: '2027-02-08T02:00:00Z',
    controls: { device: { timeZone: 'America/Los_Angeles' } },
  });
  await expect(page.getByText('1 Ramadan 1448')).toBeVisible();

  await app.openTab('Calendar');

  await expect(getSelectedDay(page)).toHaveAccessibleName(
    /Today, 1 Ramadan 1448, Ramadan begins$/,
  );
});

test('C15: an adjustment moves the Hijri date and the events', async ({
  app,
  page,
}) => {
  await app.open('settings', { now: FIRST_OF_RAMADAN });
  await chooseSetting(page, 'Date adjustment', '−1 day');
  await expect(app.getText('Today is 30 Sha’ban 1448.')).toBeVisible();

  await app.restart('calendar');

  await expect(getSelectedDay(page)).toHaveAccessibleName(/30 Sha’ban 1448$/);
  await expect(
    page.getByRole('button', { name: 'Ramadan begins' }),
  ).toContainText('Tomorrow');
});

test('C17: each calendar choice gives its own date', async ({ app, page }) => {
  await app.open('settings', { now: '2026-02-18T10:00:00+03:00' });
  await expect(app.getText('Today is 30 Sha’ban 1447.')).toBeVisible();

  await chooseSetting(page, 'Hijri calendar', 'Umm al-Qura');

  await expect(app.getText('Today is 1 Ramadan 1447.')).toBeVisible();
});

test('C17: the screen names its source and says that local dates may differ', async ({
  app,
  page,
}) => {
  await app.open('calendar', {
    documents: { calendarSettings: { source: 'ummalqura' } },
  });

  await expect(
    page.getByText('Umm al-Qura calendar. Local dates may differ'),
  ).toBeVisible();
});

test('C37: the Hijri date shows with the Intl subset of Hermes', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    delete Intl.PluralRules;
    delete Intl.RelativeTimeFormat;
    delete Intl.DisplayNames;
    Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
      constructor(locale, options) {
        super(locale, { ...options, calendar: 'gregory' });
      }
    };
  });
  await app.open('calendar', { now: FIRST_OF_RAMADAN, language: 'de' });

  await expect(getSelectedDay(page)).toHaveAccessibleName(
    'Montag, 8. Februar, Heute, 1. Ramadan 1448, Beginn des Ramadan',
  );
});

test('selecting a day shows its event', async ({ app, page }) => {
  await app.open('calendar');
  await page.getByRole('radio', { name: '15 Sha’ban 1448' }).click();

  await expect(getHeading(page, 'Laylat al-Bara’ah')).toBeVisible();
});

test('the selection follows today past midnight', async ({ app, page }) => {
  await app.open('calendar', { now: '2027-01-31T23:59:00+03:00' });
  await app.setNow('2027-02-01T00:00:00+03:00');

  await expect(getSelectedDay(page)).toHaveAccessibleName(/Today, 24 Sha’ban/);
});

test('the Today button returns from another month', async ({ app, page }) => {
  await app.open('calendar');
  await app.getButton('Previous month').click();
  await expect(getHeading(page, 'December 2026')).toBeVisible();

  await app.getButton('Go to today').click();

  await expect(getSelectedDay(page)).toHaveAccessibleName(/Today, 7 Sha’ban/);
});

test('a swipe to the left shows the next month', async ({ app, page }) => {
  await app.open('calendar');
  const { x, y } = await getSelectedDay(page).boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(getHeading(page, 'February 2027')).toBeVisible();
});

test('an upcoming event opens its day', async ({ app, page }) => {
  await app.open('calendar');
  await app.getButton('Show the whole year').click();
  await page
    .getByRole('button', { name: /^Eid al-Adha .* in 121 days/ })
    .click();

  await expect(getHeading(page, 'May 2027')).toBeInViewport();
  await expect(getHeading(page, 'Eid al-Adha')).toBeInViewport();
});

test("the holy night's row opens its day each time, whichever month was open", async ({
  app,
  page,
}) => {
  await app.open('calendar', { now: '2027-03-05T18:06+03:00' });

  for (let visit = 0; visit < 2; visit += 1) {
    await app.getButton('Next month').click();
    await app.openTab('Today');
    await app.getButton('Laylat al-Qadr Tonight, from sunset').click();

    await expect(getSelectedDay(page)).toHaveAccessibleName(
      /Today, 26 Ramadan/,
    );
  }
});

test('a resume returns from another month to today', async ({ app, page }) => {
  await app.open('calendar');
  await app.getButton('Next month').click();

  await app.setControl('device', { appState: 'background' });
  await app.setNow('2027-03-05T18:06+03:00');
  await app.setControl('device', { appState: 'active' });

  await expect(getSelectedDay(page)).toHaveAccessibleName(/Today, 26 Ramadan/);
});

test('C17: a calendar chosen in Settings survives a change of method', async ({
  app,
  page,
}) => {
  await app.open('settings', { now: '2026-02-18T15:00+03:00' });
  await chooseSetting(page, 'Hijri calendar', /^Diyanet/);
  await app.waitUntilIdle();
  await app.restart('times');

  await openCityPicker(page);
  await selectSearchResult(page, 'Makkah');
  await app.getButton('Use Umm al-Qura').click();
  await app.waitUntilIdle();

  await expect(app.getText('30 Sha’ban 1447')).toBeVisible();
});

test('an alert tapped in the foreground returns to today', async ({
  app,
  page,
}) => {
  await app.open('calendar', { now: '2027-03-05T18:06+03:00' });
  await app.getButton('Next month').click();
  await app.openTab('Today');

  await app.setControl('notifier', { tappedPath: 'calendar' });

  await expect(getSelectedDay(page)).toHaveAccessibleName(/Today, 26 Ramadan/);
});

import { expect, test } from './support/fixtures';

test('the chip on Today opens a dial that guides to the Qibla by true north', async ({
  app,
}) => {
  await app.open('today');
  await app.getButton('Qibla 152°').click();
  await expect(app.getText('2,405 km')).toBeVisible();
  await expect(app.getText('Turn right · 46°')).toBeVisible();

  // In Istanbul, magnetic north is 6° east of true north.
  await app.setControl('compass', { magneticHeading: 152 });
  await expect(app.getText(/^Turn left/)).toBeVisible();
  await app.setControl('compass', { magneticHeading: 146 });
  await expect(app.getText('You are facing the Qibla')).toBeVisible();
});

test('the dial does not spin when the heading crosses north', async ({
  app,
  page,
}) => {
  const dial = page.getByTestId('qibla-dial');
  await app.open('qibla', { controls: { compass: { magneticHeading: 350 } } });
  await expect(dial).toHaveAttribute('style', /rotate\(-356/);

  await app.setControl('compass', { magneticHeading: 2 });
  await expect(dial).toHaveAttribute('style', /rotate\(-368/);
});

test('the sensor runs only while the screen is visible', async ({
  app,
  page,
}) => {
  const isSensorRunning = async () =>
    (await app.getControl('compass')).isRunning;
  await app.open('qibla');
  await expect.poll(isSensorRunning).toBe(true);

  await app.setControl('device', { appState: 'background' });
  await expect.poll(isSensorRunning).toBe(false);
  await app.setControl('device', { appState: 'active' });
  await expect.poll(isSensorRunning).toBe(true);
  await page.getByRole('button', { name: /^Your city/ }).click();
  await expect.poll(isSensorRunning).toBe(false);
});

test('without a sensor, the screen shows the bearing and how to use it', async ({
  app,
}) => {
  await app.open('qibla', { controls: { compass: { hasSensor: false } } });

  await expect(app.getText('152°')).toBeVisible();
  await expect(app.getText(/With a magnetic compass, face 146°/)).toBeVisible();
});

test('in Makkah, no bearing is shown', async ({ app }) => {
  await app.open('today', { city: 'makkah' });
  await app.getButton('Qibla').click();

  await expect(app.getText('The Kaaba is close by')).toBeVisible();
});

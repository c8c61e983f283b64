import bundle from '../content/bundle.json';
import { LANGUAGES } from '../src/i18n/language';
import { TEXT_AREA, TEXT_SIZES } from '../src/share/imageLayout';
import { expect, test } from './support/fixtures';
import { downloadImage, openComposer } from './support/sharing';

const PREMIUM = { controls: { billing: { status: 'active' } } };

function readPixel({ data, width }, x, y) {
  const [red, green, blue, alpha] = data.subarray((y * width + x) * 4);
  return { red, green, blue, alpha };
}

async function getLastShare(app) {
  return (await app.getControl('share')).lastShare;
}

async function openDailyMessage(app, shareControl = {}) {
  await app.open('today', { controls: { share: shareControl } });
  await app.getButton('Share').click();
}

test('acceptance check 9: a verse on a free background is shared as a 1080×1920 PNG', async ({
  app,
  page,
}) => {
  await openComposer({ app, page }, '94:5-6');
  await page.getByRole('radio', { name: 'Emerald' }).click();
  const image = await downloadImage({ app, page });

  expect([image.width, image.height]).toEqual([1080, 1920]);
  const { red, green } = readPixel(image, 40, 900);
  expect(green).toBeGreaterThan(2 * red);
  expect(await getLastShare(app)).toEqual({
    target: 'sheet',
    text: expect.stringContaining('94:5-6'),
  });
});

test.describe('at pixel ratio 2.75', () => {
  test.use({ deviceScaleFactor: 2.75 });

  test('C31: the artwork fills a 1080×1920 PNG', async ({ app, page }) => {
    await openDailyMessage(app);
    const image = await downloadImage({ app, page });

    expect([image.width, image.height]).toEqual([1080, 1920]);
    const nearestRidge = readPixel(image, 1078, 1918);
    expect(nearestRidge.alpha).toBe(255);
    expect(nearestRidge.red).toBeLessThan(80);
  });
});

test('C32: every text and supplication fits in each language and size, at 200% system text', async ({
  app,
  page,
}) => {
  await app.open('favorites', {
    controls: { device: { fontScale: 2 } },
    documents: { settings: { arabicTextSize: 'extraLarge' } },
  });
  const variants = LANGUAGES.flatMap(language =>
    TEXT_SIZES.flatMap(textSize =>
      [true, false].map(showsSource => ({ language, textSize, showsSource })),
    ),
  );
  for (const variant of variants) {
    const blocks = await page.evaluate(
      value => window.measureQuoteBlocks(window.ferahDev.runtime, value),
      variant,
    );
    const misfits = blocks.filter(
      ({ width, height }) =>
        height === 0 || height > TEXT_AREA.height || width > TEXT_AREA.width,
    );
    expect(blocks).toHaveLength(
      bundle.texts.length + bundle.supplications.length,
    );
    expect(misfits, JSON.stringify(variant)).toEqual([]);
  }
});

test('C33: only an installed app is offered, and it receives the image', async ({
  app,
  page,
}) => {
  await openDailyMessage(app, { instagram: false });
  await downloadImage({ app, page }, 'WhatsApp');

  expect((await getLastShare(app)).target).toBe('whatsapp');
  await expect(app.getButton('Instagram')).toBeHidden();
});

test('a failed share says what to do and can be retried', async ({
  app,
  page,
}) => {
  await openDailyMessage(app, { outcome: 'failed' });
  await app.getButton('Share image').click();
  await expect(page.getByText('Free up some space')).toBeVisible();

  await app.setControl('share', { outcome: 'shared' });
  expect((await downloadImage({ app, page })).width).toBe(1080);
});

test('a locked background can be previewed, and sharing it opens the paywall', async ({
  app,
  page,
}) => {
  await openDailyMessage(app);
  await page
    .getByRole('radio', { name: 'Night sky, unlock with Premium' })
    .check();
  await app.getButton('WhatsApp').click();

  await expect(app.getText('This background is part of Premium')).toBeVisible();
  expect(await getLastShare(app)).toBeNull();
});

test('a Premium text cannot be shared once Premium has expired', async ({
  app,
  page,
}) => {
  await openComposer({ app, page }, '2:177', PREMIUM);
  await expect(app.getButton('Share image')).toBeVisible();
  await app.setControl('billing', { status: 'expired' });
  await app.setNow('2028-06-01T10:00:00+03:00');

  await expect(
    app.getText('This text is part of the Premium library.'),
  ).toBeVisible();
  await expect(app.getButton('Share image')).toBeHidden();
});

test('a model-translated hadith says so with its source', async ({
  app,
  page,
}) => {
  await openComposer({ app, page }, '6116');
  await downloadImage({ app, page });

  expect((await getLastShare(app)).text).toMatch(
    /Bukhari 6116\s+Translated by an AI model/,
  );
});

test('the supplication is shared as text, without its source if that is off', async ({
  app,
  page,
}) => {
  await app.open('calendar');
  await app.getButton('Share the supplication').click();
  await page.getByRole('switch', { name: 'Source' }).click();
  await app.getButton('Text only').click();

  const expectedTexts = bundle.supplications.map(
    ({ text }) => `${text.ar}\n\n${text.en}`,
  );
  expect(expectedTexts).toContain((await getLastShare(app)).text);
});

test('the Ramadan image has the city, the method and the times of the month table', async ({
  app,
  page,
}) => {
  await app.open('times/month');
  await page.getByRole('radio', { name: 'Ramadan' }).click();
  const firstRowName = await page
    .getByRole('group', { name: ', 1 Ramadan' })
    .getAttribute('aria-label');
  const image = await downloadImage(
    { app, page },
    'Share the Ramadan timetable',
  );
  const { text } = await getLastShare(app);
  const times = text.match(/\d\d:\d\d/g);

  expect([image.width, image.height]).toEqual([1080, 1920]);
  expect(text).toMatch(/Ramadan 1448\s+Istanbul.*Imsak.*Iftar.*Diyanet/s);
  expect(times).toHaveLength(29 * 6);
  expect(times.slice(0, 6)).toEqual(firstRowName.match(/\d\d:\d\d/g));
});

import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

/** Opens the composer for the text that a search for `source` finds. */
export async function openComposer({ app, page }, source, scenario = {}) {
  await app.open('moods', scenario);
  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('searchbox').fill(source);
  await page.getByRole('button', { name: source }).click();
  await app.getButton('Share').click();
}

export async function downloadImage({ app, page }, buttonName = 'Share image') {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    app.getButton(buttonName).click(),
  ]);
  return PNG.sync.read(readFileSync(await download.path()));
}

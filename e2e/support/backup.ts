export const EXPORT_FIXTURE_PATH = 'test/fixtures/format-1/export.json';

/** `file` is a path, or the result of `createTextFile`. */
export async function chooseFile(button, file) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(file);
}

export function createTextFile(text) {
  return {
    name: 'ferah.json',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  };
}

export async function restartWithUnreadableFavorite({ app, page }) {
  await page.evaluate(() =>
    window.ferahDev.runtime.services.storage
      .openDatabase('core')
      .setMany({ 'favorites/quran-2-153': '{"format":1,"da' }),
  );
  await app.restart();
}

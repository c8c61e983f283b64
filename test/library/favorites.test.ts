import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import {
  addFavorite,
  selectFavoriteTextIds,
} from '../../src/library/favorites';
import { bundleActivated } from '../../src/library/librarySlice';
import { selectTextById } from '../../src/library/selectors';
import { retainedTexts } from '../../src/library/tables';
import { loadRows } from '../../src/storage/load';
import { startTestApp } from '../support/testApp';

const [firstText, ...otherTexts] = BUILT_IN_BUNDLE.texts;

test('favorites are listed newest first', async () => {
  const app = await startTestApp();
  await app.dispatch(addFavorite('quran-13-28'));
  await app.setNow('2027-01-16T10:00Z');
  await app.dispatch(addFavorite('quran-2-255'));
  expect(app.select(selectFavoriteTextIds)).toEqual([
    'quran-2-255',
    'quran-13-28',
  ]);
});

test('a favorite keeps its text after a later bundle withdraws it', async () => {
  const previousApp = await startTestApp();
  await previousApp.dispatch(addFavorite(firstText.id));
  const app = await previousApp.restart();
  app.dispatch(bundleActivated({ ...BUILT_IN_BUNDLE, texts: otherTexts }));
  await app.dispatch(loadRows(retainedTexts, [firstText.id]));
  expect(app.select(selectTextById, firstText.id)).toEqual(firstText);
});

test('a favorite that could not be stored is not listed', async () => {
  const app = await startTestApp();
  await app.setControl('storage', { failure: 'writes' });
  expect(await app.dispatch(addFavorite(firstText.id))).toBe(false);
  expect(app.select(selectFavoriteTextIds)).toEqual([]);
});

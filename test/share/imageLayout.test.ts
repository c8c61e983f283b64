import { LANGUAGES } from '../../src/i18n/language';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import {
  calculateFontSize,
  SIGNATURE_AREA,
  TEXT_AREA,
  TEXT_SIZES,
} from '../../src/share/imageLayout';
import { createShareContent } from '../../src/share/shareContent';

const FONT_SIZES_BY_QUOTE = [
  ...BUILT_IN_BUNDLE.texts,
  ...BUILT_IN_BUNDLE.supplications,
].flatMap(quote =>
  LANGUAGES.map(language => {
    const content = createShareContent(quote, language, BUILT_IN_BUNDLE);
    const [small, medium, large] = TEXT_SIZES.map(size =>
      calculateFontSize(content, size, true),
    );
    return { id: quote.id, language, small, medium, large };
  }),
);

test.each([SIGNATURE_AREA, TEXT_AREA])(
  'the area at y=$top is clear of the bands that Stories covers',
  ({ top, height }) => {
    expect(top).toBeGreaterThanOrEqual(270);
    expect(top + height).toBeLessThanOrEqual(1920 - 380);
  },
);

test('the three sizes differ for every text', () => {
  expect(
    FONT_SIZES_BY_QUOTE.filter(
      ({ small, medium, large }) => small >= medium || medium >= large,
    ),
  ).toEqual([]);
});

test('no text is set below 24 pixels', () => {
  expect(FONT_SIZES_BY_QUOTE.filter(({ small }) => small < 24)).toEqual([]);
});

test('a word wider than a line lowers the font size', () => {
  const getSize = translation =>
    calculateFontSize({ arabic: 'صبر', translation }, 'large', true);
  expect(getSize('Verwandtschaftsbeziehungen')).toBeLessThan(
    getSize('Verwandtschafts beziehungen'),
  );
});

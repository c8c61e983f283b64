import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { SKY_PALETTES } from '../../src/theme/skyPalettes';
import { getContrastRatio, parseHexColor } from '../support/contrast';

const TEXT_ON_SURFACE = [
  ...['text', 'secondaryText', 'accent'].flatMap(text =>
    ['page', 'card', 'accentWash'].map(surface => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['warning', 'warningWash'],
  ['error', 'errorWash'],
];

function getHexContrast(first, second) {
  return getContrastRatio(parseHexColor(first), parseHexColor(second));
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s scheme', (scheme, colors) => {
  test.each(TEXT_ON_SURFACE)('%s on %s has 4.5:1 contrast', (text, surface) => {
    expect(
      getHexContrast(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(SKY_PALETTES[scheme]))(
    'text on the %s sky has 4.5:1 contrast',
    (_, sky) => {
      for (const background of [sky.top, sky.bottom, sky.hills]) {
        expect(getHexContrast(sky.text, background)).toBeGreaterThanOrEqual(
          4.5,
        );
      }
    },
  );
});

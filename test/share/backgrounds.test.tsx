import { Resvg } from '@resvg/resvg-js';
import { renderToStaticMarkup } from 'react-dom/server';
import { BackgroundArtwork } from '../../src/components/share/BackgroundArtwork';
import { FREE_LIMITS, PREMIUM_LIMITS } from '../../src/premium/limits';
import { IMAGE_SIZE } from '../../src/services/shareService';
import { BACKGROUNDS, isBackgroundLocked } from '../../src/share/backgrounds';
import { SIGNATURE_AREA, TEXT_AREA } from '../../src/share/imageLayout';
import { getContrastRatio, parseHexColor } from '../support/contrast';

// Each component becomes the SVG element of the same name, which resvg can rasterize.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  default: 'svg',
  Circle: 'circle',
  Defs: 'defs',
  Ellipse: 'ellipse',
  G: 'g',
  LinearGradient: 'linearGradient',
  Path: 'path',
  RadialGradient: 'radialGradient',
  Rect: 'rect',
  Stop: 'stop',
}));

function renderPixels(id) {
  const markup = renderToStaticMarkup(
    <BackgroundArtwork id={id} width={IMAGE_SIZE.width} />,
  ).replace('<svg', '<svg xmlns="http://www.w3.org/2000/svg"');
  return new Resvg(markup, { font: { loadSystemFonts: false } }).render()
    .pixels;
}

function listDistinctColors(pixels, { left, top, width, height }) {
  const offsetsByColor = new Map();
  for (let y = top; y < top + height; y += 1) {
    for (let x = left; x < left + width; x += 1) {
      const offset = (y * IMAGE_SIZE.width + x) * 4;
      offsetsByColor.set(pixels.readUIntBE(offset, 3), offset);
    }
  }
  return [...offsetsByColor.values()].map(offset => [
    ...pixels.subarray(offset, offset + 3),
  ]);
}

function listUnlockedIds(limits) {
  return BACKGROUNDS.filter(
    background => !isBackgroundLocked(background, limits),
  ).map(({ id }) => id);
}

test.each(BACKGROUNDS)(
  'text has 4.5:1 contrast against every pixel behind it on $id',
  ({ id, textColor, accentColor }) => {
    const pixels = renderPixels(id);
    const ratios = [TEXT_AREA, SIGNATURE_AREA]
      .flatMap(area => listDistinctColors(pixels, area))
      .flatMap(pixel =>
        [textColor, accentColor].map(color =>
          getContrastRatio(parseHexColor(color), pixel),
        ),
      );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);

test('three backgrounds are free', () => {
  expect(listUnlockedIds(FREE_LIMITS)).toEqual([
    'dawn',
    'emerald',
    'manuscript',
  ]);
});

test('Premium unlocks all ten backgrounds', () => {
  expect(listUnlockedIds(PREMIUM_LIMITS)).toHaveLength(10);
});

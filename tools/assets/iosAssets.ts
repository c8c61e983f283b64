import {
  DARK_COLORS,
  LIGHT_COLORS,
  type ColorName,
} from '../../src/theme/colors';
import { SKY_PALETTES, type SkyPeriod } from '../../src/theme/skyPalettes';
import {
  formatJson,
  removeAlphaChannel,
  renderPng,
  type GeneratedFiles,
  type Mark,
} from './mark';

const APP_CATALOG = 'ios/Ferah/Images.xcassets';
const WIDGET_CATALOG = 'ios/FerahWidgets/Assets.xcassets';
const LAUNCH_MARK_POINTS = 112;
const SCALES = [2, 3];
const DARK_APPEARANCE = [{ appearance: 'luminosity', value: 'dark' }];

function formatContents(contents: object): string {
  return formatJson({ ...contents, info: { author: 'xcode', version: 1 } });
}

function toCatalogColor(hex: string): object {
  return {
    'color-space': 'srgb',
    components: {
      red: `0x${hex.slice(1, 3)}`,
      green: `0x${hex.slice(3, 5)}`,
      blue: `0x${hex.slice(5, 7)}`,
      alpha: '1.000',
    },
  };
}

function formatColorSet(light: string, dark: string): string {
  return formatContents({
    colors: [
      { idiom: 'universal', color: toCatalogColor(light) },
      {
        idiom: 'universal',
        appearances: DARK_APPEARANCE,
        color: toCatalogColor(dark),
      },
    ],
  });
}

function buildAppIcon(mark: Mark): GeneratedFiles {
  const directory = `${APP_CATALOG}/AppIcon.appiconset`;
  const image = { idiom: 'universal', platform: 'ios', size: '1024x1024' };
  return {
    // The App Store rejects an icon with an alpha channel; iOS rounds the corners.
    [`${directory}/icon.png`]: removeAlphaChannel(
      renderPng({ ...mark, cornerRadius: 0 }, 1024),
    ),
    // iOS supplies the background of the dark variant.
    [`${directory}/icon-dark.png`]: renderPng(
      { ...mark, background: 'none' },
      1024,
    ),
    [`${directory}/Contents.json`]: formatContents({
      images: [
        { ...image, filename: 'icon.png' },
        { ...image, filename: 'icon-dark.png', appearances: DARK_APPEARANCE },
      ],
    }),
  };
}

function buildLaunchMark(mark: Mark): GeneratedFiles {
  const directory = `${APP_CATALOG}/LaunchMark.imageset`;
  const files: GeneratedFiles = {
    [`${directory}/Contents.json`]: formatContents({
      images: SCALES.map(scale => ({
        idiom: 'universal',
        filename: `mark@${scale}x.png`,
        scale: `${scale}x`,
      })),
    }),
  };
  for (const scale of SCALES) {
    files[`${directory}/mark@${scale}x.png`] = renderPng(
      mark,
      LAUNCH_MARK_POINTS * scale,
    );
  }
  return files;
}

function buildThemeColors(catalog: string, names: ColorName[]): GeneratedFiles {
  return Object.fromEntries(
    names.map(name => [
      `${catalog}/theme-${name}.colorset/Contents.json`,
      formatColorSet(LIGHT_COLORS[name], DARK_COLORS[name]),
    ]),
  );
}

function buildSkyColors(): GeneratedFiles {
  const { light, dark } = SKY_PALETTES;
  const files: GeneratedFiles = {};
  for (const period of Object.keys(light) as SkyPeriod[]) {
    for (const part of ['top', 'bottom', 'text'] as const) {
      files[`${WIDGET_CATALOG}/sky-${period}-${part}.colorset/Contents.json`] =
        formatColorSet(light[period][part], dark[period][part]);
    }
  }
  return files;
}

export function buildIosAssets(mark: Mark): GeneratedFiles {
  return {
    ...buildAppIcon(mark),
    ...buildLaunchMark(mark),
    ...buildThemeColors(APP_CATALOG, ['page']),
    ...buildThemeColors(WIDGET_CATALOG, [
      'card',
      'text',
      'secondaryText',
      'accent',
    ]),
    ...buildSkyColors(),
    [`${WIDGET_CATALOG}/Contents.json`]: formatContents({}),
  };
}

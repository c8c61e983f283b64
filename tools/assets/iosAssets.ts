import {
  DARK_COLORS,
  LIGHT_COLORS,
  type ColorName,
} from '../../src/theme/colors';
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

function formatColorSet(name: ColorName): string {
  return formatContents({
    colors: [
      { idiom: 'universal', color: toCatalogColor(LIGHT_COLORS[name]) },
      {
        idiom: 'universal',
        appearances: DARK_APPEARANCE,
        color: toCatalogColor(DARK_COLORS[name]),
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

export function buildIosAssets(mark: Mark): GeneratedFiles {
  const colorSets: Record<string, ColorName> = {
    [`${APP_CATALOG}/ThemePage`]: 'page',
    [`${WIDGET_CATALOG}/ThemeCard`]: 'card',
    [`${WIDGET_CATALOG}/ThemeText`]: 'text',
    [`${WIDGET_CATALOG}/ThemeSecondaryText`]: 'secondaryText',
    [`${WIDGET_CATALOG}/ThemeAccent`]: 'accent',
  };
  const files = {
    ...buildAppIcon(mark),
    ...buildLaunchMark(mark),
  };
  files[`${WIDGET_CATALOG}/Contents.json`] = formatContents({});
  for (const [path, name] of Object.entries(colorSets)) {
    files[`${path}.colorset/Contents.json`] = formatColorSet(name);
  }
  return files;
}

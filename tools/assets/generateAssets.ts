import { readFileSync } from 'node:fs';
import { ARABIC_FONTS } from '../../src/theme/tokens';
import { buildAndroidAssets } from './androidAssets';
import { buildIosAssets } from './iosAssets';
import { formatJson, readMark, renderPng, type GeneratedFiles } from './mark';

function readFontFile(path: string): Buffer {
  return readFileSync(`node_modules/@expo-google-fonts/${path}`);
}

/** Returns every file that derives from the mark, the theme or a font package. */
export function generateAssets(): GeneratedFiles {
  const mark = readMark();
  return {
    ...buildAndroidAssets(mark),
    ...buildIosAssets(mark),
    'src/components/brand/mark.generated.json': formatJson(mark),
    'branding/play-store-icon.png': renderPng(
      { ...mark, cornerRadius: 0 },
      512,
    ),
    [`assets/fonts/${ARABIC_FONTS.general}.ttf`]: readFontFile(
      'amiri/400Regular/Amiri_400Regular.ttf',
    ),
    [`assets/fonts/${ARABIC_FONTS.quran}.ttf`]: readFontFile(
      'amiri-quran/400Regular/AmiriQuran_400Regular.ttf',
    ),
    'assets/fonts/OFL.txt': readFontFile('amiri/LICENSE_FONT'),
  };
}

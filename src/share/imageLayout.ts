// Unless stated otherwise, lengths are in pixels of the exported image.

export const TEXT_SIZES = ['small', 'medium', 'large'] as const;

export type TextSize = (typeof TEXT_SIZES)[number];

/** Both areas avoid the top 270 and bottom 380 pixels, which Stories covers. */
export const SIGNATURE_AREA = { left: 420, top: 276, width: 240, height: 56 };
export const TEXT_AREA = { left: 120, top: 350, width: 840, height: 1090 };

/** The height of the citation and the credit, with the space above them. */
export const SOURCE_HEIGHT = 116;

/** Multiples of the translation's font size. */
export const ARABIC_SIZE_RATIO = 1.2;
export const LINE_HEIGHT_RATIO = 1.42;
export const SEPARATOR_HEIGHT_RATIO = 1.5;

const MAX_FONT_SIZE = 84;
const MIN_FONT_SIZE = 12;

/** Each size is this fraction of the way from BASE_FONT_SIZE to the largest that fits. */
const SIZE_FRACTIONS = { small: 0.55, medium: 0.78, large: 1 };
const BASE_FONT_SIZE = 22;

/** ArabicText's tallest line height, including its rounding. */
const ARABIC_LINE_HEIGHT_RATIO = 2.27;

/** In em: a least-squares fit to the widths of the library's words in Amiri. */
const SPACE_WIDTH = 0.29;
const BASE_LETTER_WIDTH = 0.45;
const WIDTH_CORRECTIONS = {
  vowelMarks: {
    pattern:
      /[\u064B-\u065F\u0670\u06D6-\u06DC\u06DF-\u06E4\u06E7\u06E8\u06EA-\u06ED]/g,
    width: -BASE_LETTER_WIDTH,
  },
  narrowArabic: { pattern: /[اٱأإآلبتثنيئىـ]/g, width: -0.25 },
  wideArabic: { pattern: /[سشصضطظجحخك]/g, width: 0.08 },
  finalArabic: {
    pattern: /[بتثسشصضفقكلنىي][\u064B-\u065F\u0670\u06DF-\u06E4\u06ED]*(?!\S)/g,
    width: 0.37,
  },
  verseEnd: { pattern: /\u06DD/g, width: -0.21 },
  narrowLatin: { pattern: /[ijlftrıIİ.,;:!'’()[\]]/g, width: -0.17 },
  wideLatin: { pattern: /[mwA-HK-Z]/g, width: 0.25 },
};

/** Covers the error of the estimate and differences between platforms. */
const WIDTH_MARGIN = 1.16;

/** A pause mark stays on the line of the word before it. */
const BREAKABLE_SPACE = / (?![\u06D6-\u06DD\u06E9])/;

interface QuoteText {
  arabic: string;
  translation: string;
}

function estimateWordWidth(word: string): number {
  return Object.values(WIDTH_CORRECTIONS).reduce(
    (total, { pattern, width }) =>
      total + (word.match(pattern)?.length ?? 0) * width,
    word.length * BASE_LETTER_WIDTH,
  );
}

function estimateWordWidths(text: string): number[] {
  return text.split(BREAKABLE_SPACE).map(estimateWordWidth);
}

function estimateParagraphHeight(
  wordWidths: number[],
  fontSize: number,
  lineHeightRatio: number,
): number {
  const maxLineWidth = TEXT_AREA.width / (fontSize * WIDTH_MARGIN);
  let lineCount = 0;
  let lineWidth = Infinity;
  for (const wordWidth of wordWidths) {
    lineWidth += SPACE_WIDTH + wordWidth;
    if (lineWidth > maxLineWidth) {
      lineCount += 1;
      lineWidth = wordWidth;
    }
  }
  const isWordBroken = Math.max(...wordWidths) > maxLineWidth;
  return isWordBroken ? Infinity : lineCount * fontSize * lineHeightRatio;
}

function findLargestFontSize(
  { arabic, translation }: QuoteText,
  maxHeight: number,
): number {
  const arabicWidths = estimateWordWidths(arabic);
  const translationWidths = estimateWordWidths(translation);
  for (let size = MAX_FONT_SIZE; size > MIN_FONT_SIZE; size -= 1) {
    const height =
      estimateParagraphHeight(
        arabicWidths,
        size * ARABIC_SIZE_RATIO,
        ARABIC_LINE_HEIGHT_RATIO,
      ) +
      size * SEPARATOR_HEIGHT_RATIO +
      estimateParagraphHeight(translationWidths, size, LINE_HEIGHT_RATIO);
    if (height <= maxHeight) {
      return size;
    }
  }
  return MIN_FONT_SIZE;
}

/** Returns the translation's font size. Sizes are relative to what fits, so they differ for long texts too. */
export function calculateFontSize(
  text: QuoteText,
  textSize: TextSize,
  showsSource: boolean,
): number {
  const maxHeight = TEXT_AREA.height - (showsSource ? SOURCE_HEIGHT : 0);
  const largestSize = findLargestFontSize(text, maxHeight);
  const baseSize = Math.min(BASE_FONT_SIZE, largestSize);
  return Math.floor(
    baseSize + (largestSize - baseSize) * SIZE_FRACTIONS[textSize],
  );
}

/** Returns the factor that fits a block of `measuredHeight` into TEXT_AREA, at most 1. */
export function getOverflowScale(measuredHeight: number): number {
  return Math.min(1, TEXT_AREA.height / measuredHeight);
}

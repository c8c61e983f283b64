import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countCharacters,
  MAX_DRAFT_TEXT_LENGTH,
} from '../../journal/entryText';

const COUNT_VISIBLE_RATIO = 0.9;

interface LengthLimit {
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string;
}

/** Replaces an input's `maxLength`, which would cut pasted text without a word. */
export function useLengthLimit(
  value: string,
  maxLength: number,
  onChange: (text: string) => void,
): LengthLimit {
  const { t } = useTranslation();
  const [isPasteRefused, setIsPasteRefused] = useState(false);
  const length = countCharacters(value);

  function onChangeText(text: string): void {
    const isStorable = text.length <= MAX_DRAFT_TEXT_LENGTH;
    setIsPasteRefused(!isStorable);
    if (isStorable) {
      onChange(text);
    }
  }

  if (isPasteRefused) {
    return {
      onChangeText,
      error: t('journal.length.pasteRefused', { maxLength }),
    };
  }
  if (length > maxLength) {
    return {
      onChangeText,
      error: t('journal.length.tooLong', { length, maxLength }),
    };
  }
  if (length >= maxLength * COUNT_VISIBLE_RATIO) {
    return {
      onChangeText,
      hint: t('journal.length.count', { length, maxLength }),
    };
  }
  return { onChangeText };
}

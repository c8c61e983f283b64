import * as v from 'valibot';
import { LANGUAGES } from '../i18n/language';
import { defineDocument } from '../storage/table';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const ARABIC_TEXT_SIZES = [
  'small',
  'medium',
  'large',
  'extraLarge',
] as const;

const settingsSchema = v.object({
  /** `null` until onboarding: the device's language applies. */
  language: v.nullable(v.picklist(LANGUAGES)),
  appearance: v.picklist(APPEARANCES),
  arabicTextSize: v.picklist(ARABIC_TEXT_SIZES),
  /** A random UUID, set when onboarding ends. It is sent nowhere. */
  installId: v.nullable(v.string()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** General settings. Each subject stores its own in a separate document. */
export const settingsDocument = defineDocument<Settings>({
  name: 'settings',
  schema: settingsSchema,
  defaultValue: {
    language: null,
    appearance: 'system',
    arabicTextSize: 'medium',
    installId: null,
  },
  merge: (stored, imported) => ({ ...imported, installId: stored.installId }),
});

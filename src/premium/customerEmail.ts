import * as v from 'valibot';

export const MAX_EMAIL_LENGTH = 254;

/** Looser than `v.email`, which rejects apostrophes and domains such as müller.de. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

/** Parses the optional e-mail field. Blank input gives `null`. */
export const customerEmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.normalize('NFC'),
  // toLowerCase turns the Turkish İ into two code points.
  v.transform(text => text.replace(/İ/g, 'i').toLowerCase()),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.check(text => text === '' || EMAIL_PATTERN.test(text)),
  v.transform(text => (text === '' ? null : text)),
);

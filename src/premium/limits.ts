/** Everything that Premium changes. A count without a limit is `Infinity`. */
export interface Limits {
  moodTapsPerDay: number;
  anotherPerTap: number;
  journalEntries: number;
  premiumTexts: boolean;
  premiumPrograms: boolean;
  premiumBackgrounds: boolean;
  showsAds: boolean;
}

export const FREE_LIMITS: Limits = {
  moodTapsPerDay: 3,
  anotherPerTap: 5,
  journalEntries: 30,
  premiumTexts: false,
  premiumPrograms: false,
  premiumBackgrounds: false,
  showsAds: true,
};

export const PREMIUM_LIMITS: Limits = {
  moodTapsPerDay: Infinity,
  anotherPerTap: Infinity,
  journalEntries: Infinity,
  premiumTexts: true,
  premiumPrograms: true,
  premiumBackgrounds: true,
  showsAds: false,
};

/** The limit that opened the paywall. */
export type PaywallReason =
  | 'draws'
  | 'another'
  | 'texts'
  | 'entries'
  | 'programs'
  | 'backgrounds'
  | 'ads';

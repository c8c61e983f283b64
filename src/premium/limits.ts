// SCAFFOLD
export type PaywallReason =
  | 'draws'
  | 'another'
  | 'texts'
  | 'entries'
  | 'programs'
  | 'backgrounds'
  | 'ads';

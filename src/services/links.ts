export const LINK_PREFIX = 'ferah://';

/** The screens that a link, an alert or a widget can open. */
export const LINK_PATHS = [
  'today',
  'moods',
  'times',
  'times/month',
  'qibla',
  'dhikr',
  'journal',
  'journal/new',
  'programs',
  'calendar',
  'favorites',
  'settings',
  'premium',
] as const;

export type LinkPath = (typeof LINK_PATHS)[number];

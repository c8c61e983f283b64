import type { IconName } from '../../components/ui/iconPaths';
import type { CalendarEvent } from '../../library/bundleSchema';

export const EVENT_ICONS: Record<CalendarEvent['kind'], IconName> = {
  holy_night: 'moon',
  festival: 'star',
  religious_day: 'sunrise',
};

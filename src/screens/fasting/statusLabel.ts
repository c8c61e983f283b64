import type { TFunction } from 'i18next';
import type { HijriConfig } from '../../calendar/hijri';
import { isRamadanDate } from '../../calendar/hijri';
import type { FastStatus } from '../../ramadan/tables';
import type { IsoDate } from '../../time/isoDate';

export function getStatusLabel(
  t: TFunction,
  status: FastStatus,
  date: IsoDate,
  config: HijriConfig,
): string {
  return status === 'fasted' && !isRamadanDate(date, config)
    ? t('ramadan.status.voluntary')
    : t(`ramadan.status.${status}`);
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHijriDate } from '../../calendar/format';
import { toHijri } from '../../calendar/hijri';
import { selectHijriConfig } from '../../calendar/selectors';
import { useFastStatus } from '../../components/ramadan/useFastStatus';
import { Group } from '../../components/ui/Group';
import { RadioRow } from '../../components/ui/RadioRow';
import { Sheet } from '../../components/ui/Sheet';
import { isNonFastingDay } from '../../ramadan/eid';
import { listStatusOptions } from '../../ramadan/fastRules';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { formatDate } from '../../time/format';
import type { IsoDate } from '../../time/isoDate';
import { getStatusLabel } from './statusLabel';

interface StatusSheetProps {
  date: IsoDate;
  onClose: () => void;
}

export function StatusSheet({ date, onClose }: StatusSheetProps): ReactElement {
  const { t } = useTranslation();
  const config = useAppSelector(selectHijriConfig);
  const locale = useAppSelector(selectFormatLocale);
  const { status, setStatus } = useFastStatus(date);
  const hijriDate = toHijri(date, config);
  return (
    <Sheet
      visible
      title={formatDate(date, 'weekdayDayMonth', locale)}
      onClose={onClose}
    >
      <Group
        title={formatHijriDate(t, hijriDate)}
        footer={
          isNonFastingDay(hijriDate) ? t('ramadan.eid.noFast') : undefined
        }
      >
        {listStatusOptions(date, status, config).map(option => (
          <RadioRow
            key={option}
            title={getStatusLabel(t, option, date, config)}
            checked={option === status}
            onPress={() => {
              setStatus(option);
              onClose();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}

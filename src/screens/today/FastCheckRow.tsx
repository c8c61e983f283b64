import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toHijri } from '../../calendar/hijri';
import { selectHijriConfig } from '../../calendar/selectors';
import { useFastStatus } from '../../components/ramadan/useFastStatus';
import { CheckMark } from '../../components/ui/CheckMark';
import { Row } from '../../components/ui/Row';
import { selectCityDate } from '../../prayer/selectors';
import { useAppSelector } from '../../state/hooks';
import type { IsoDate } from '../../time/isoDate';

/** `date` is the city's today or yesterday. */
export function FastCheckRow({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectCityDate);
  const config = useAppSelector(selectHijriConfig);
  const dayNumber = toHijri(date, config).day;
  const { status, setStatus } = useFastStatus(date);
  const isFasted = status === 'fasted';
  return (
    <Row
      role="checkbox"
      aria-checked={isFasted}
      title={
        date === today
          ? t('ramadan.fastedToday', { dayNumber })
          : t('ramadan.fastedYesterday', { dayNumber })
      }
      subtitle={status === 'toMakeUp' ? t('ramadan.today.toMakeUp') : undefined}
      trailing={<CheckMark checked={isFasted} />}
      onPress={() => setStatus(isFasted ? 'unmarked' : 'fasted')}
    />
  );
}

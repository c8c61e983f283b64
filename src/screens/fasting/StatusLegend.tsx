import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Legend, LegendItem } from '../../components/calendar/Legend';
import { StatusMark, type MarkKind } from './StatusMark';

const LEGEND_KINDS = ['fasted', 'madeUp', 'toMakeUp', 'ramadan'] as const;

/** Explains the marks among `visibleKinds`, or how to set one if there are none. */
export function StatusLegend({
  visibleKinds,
}: {
  visibleKinds: MarkKind[];
}): ReactElement {
  const { t } = useTranslation();
  const kinds = LEGEND_KINDS.filter(kind => visibleKinds.includes(kind));
  return (
    <Legend emptyMessage={t('ramadan.monthHint')}>
      {kinds.map(kind => (
        <LegendItem
          key={kind}
          mark={<StatusMark kind={kind} />}
          label={
            kind === 'ramadan'
              ? t('calendar.months.ramadan')
              : t(`ramadan.status.${kind}`)
          }
        />
      ))}
    </Legend>
  );
}

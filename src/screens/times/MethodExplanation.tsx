import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { explainPrayerTime } from '../../prayer/explainPrayerTime';
import { getPrayerLabel } from '../../prayer/labels';
import {
  PRAYER_NAMES,
  type PrayerConfig,
  type PrayerDay,
} from '../../prayer/types';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { formatClockTime } from '../../time/format';

interface MethodExplanationProps {
  day: PrayerDay;
  config: PrayerConfig;
  onOpenSettings: () => void;
}

export function MethodExplanation({
  day,
  config,
  onOpenSettings,
}: MethodExplanationProps): ReactElement {
  const { t } = useTranslation();
  const locale = useAppSelector(selectFormatLocale);
  return (
    <>
      <Group>
        <Row
          icon="settings"
          title={t(`prayer.methods.${config.method}`)}
          subtitle={t('prayer.reasons.openSettings')}
          onPress={onOpenSettings}
        />
      </Group>
      <Group footer={t('prayer.reasons.footer')}>
        {PRAYER_NAMES.map(name => (
          <Row
            key={name}
            title={getPrayerLabel(t, name, config.method)}
            value={formatClockTime(day[name], config.city.timeZone, locale)}
            subtitle={explainPrayerTime(t, name, day, config)}
          />
        ))}
      </Group>
    </>
  );
}

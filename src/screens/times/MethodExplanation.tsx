import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityClock } from '../../components/places/useCityClock';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { explainPrayerTime } from '../../prayer/explainPrayerTime';
import { getPrayerLabel } from '../../prayer/labels';
import {
  PRAYER_NAMES,
  type PrayerConfig,
  type PrayerDay,
} from '../../prayer/types';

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
  const formatTime = useCityClock();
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
            value={formatTime(day[name])}
            subtitle={explainPrayerTime(t, name, day, config)}
          />
        ))}
      </Group>
    </>
  );
}

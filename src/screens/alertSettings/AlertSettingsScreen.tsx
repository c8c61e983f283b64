import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectNotifierStatus } from '../../alerts/alertsSlice';
import { selectAlertSettings } from '../../alerts/selectors';
import { PRAYER_LEAD_MINUTES } from '../../alerts/tables';
import { openChannelSettings, updateAlertSettings } from '../../alerts/thunks';
import { AlertNotice } from '../../components/alerts/AlertNotice';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { PRAYER_NAMES } from '../../prayer/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { PrayerAlertRow } from './PrayerAlertRow';
import { RemindersGroup } from './RemindersGroup';

const CUSTOM_SOUND_CHANNELS = ['prayer', 'suhoor'] as const;

export function AlertSettingsScreen({
  navigation,
}: StackScreenProps<'AlertSettings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectAlertSettings);
  const status = useAppSelector(selectNotifierStatus);
  const leadChoices = PRAYER_LEAD_MINUTES.map(minutes => ({
    value: minutes,
    label:
      minutes === 0
        ? t('alerts.lead.onTime')
        : t('alerts.lead.before', { minutes }),
  }));
  return (
    <Screen title={t('settings.alerts.title')}>
      <AlertNotice />
      <Group title={t('alerts.channels.prayer')}>
        {PRAYER_NAMES.map(prayer => (
          <PrayerAlertRow key={prayer} prayer={prayer} />
        ))}
        <ChoiceRow
          title={t('alerts.lead.title')}
          subtitle={t('alerts.lead.subtitle')}
          choices={leadChoices}
          value={settings.notifyLeadMin}
          onChange={notifyLeadMin =>
            dispatch(updateAlertSettings({ notifyLeadMin }))
          }
        />
      </Group>
      <RemindersGroup />
      {status?.platform === 'android' && (
        <Group
          title={t('alerts.sounds.title')}
          footer={t('alerts.sounds.footer')}
        >
          {CUSTOM_SOUND_CHANNELS.map(channel => (
            <Row
              key={channel}
              icon="sound"
              title={t(`alerts.sounds.${channel}`)}
              onPress={() => dispatch(openChannelSettings(channel))}
            />
          ))}
        </Group>
      )}
      <Group>
        <Row
          icon="check"
          title={t('settings.alerts.check')}
          onPress={() =>
            navigation.navigate('AlertCheck', undefined, { pop: true })
          }
        />
      </Group>
    </Screen>
  );
}

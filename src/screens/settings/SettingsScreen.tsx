import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { CalendarGroup } from './CalendarGroup';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { DisplayGroup } from './DisplayGroup';
import { JournalLockRow } from './JournalLockRow';
import { PrayerGroup } from './PrayerGroup';
import { PremiumGroup } from './PremiumGroup';

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <PrayerGroup />
      <Group title={t('settings.alerts.title')}>
        <Row
          icon="bell"
          title={t('settings.alerts.choose')}
          onPress={() => navigation.navigate('AlertSettings')}
        />
        <Row
          icon="check"
          title={t('settings.alerts.check')}
          onPress={() => navigation.navigate('AlertCheck')}
        />
      </Group>
      <CalendarGroup />
      <DisplayGroup />
      <PremiumGroup />
      <Group title={t('settings.data.title')}>
        <JournalLockRow />
        <Row
          icon="download"
          title={t('settings.data.backup')}
          onPress={() => navigation.navigate('Backup')}
        />
        <DeleteAllDataRow />
      </Group>
      <Group>
        <Row
          icon="info"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Group>
    </Screen>
  );
}

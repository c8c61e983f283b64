import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectHasEnabledAlert } from '../../alerts/selectors';
import { AlertNotice } from '../../components/alerts/AlertNotice';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { useAppSelector } from '../../state/hooks';

export function AlertHints(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasEnabledAlert = useAppSelector(selectHasEnabledAlert);
  return (
    <>
      <AlertNotice />
      {hasEnabledAlert && (
        <Group>
          <Row
            icon="bell"
            title={t('alerts.options')}
            onPress={() => navigation.navigate('AlertSettings')}
          />
        </Group>
      )}
    </>
  );
}

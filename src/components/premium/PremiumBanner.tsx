import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';

/** The release's only ad. It makes no request and uses no identifier. */
export function PremiumBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Group>
      <Row
        icon="star"
        title={t('premium.title')}
        subtitle={t('premium.ads.banner')}
        onPress={() => navigation.navigate('Paywall', { reason: 'ads' })}
      />
    </Group>
  );
}

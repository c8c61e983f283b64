import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ManageSubscriptionRow,
  SubscriptionStatusRow,
} from '../../components/premium/SubscriptionRows';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useToast } from '../../components/ui/Toast';
import { setAdsConsent } from '../../premium/adsConsent';
import { restorePurchase } from '../../premium/purchase';
import { selectAdSettings, selectLimits } from '../../premium/selectors';
import { useAppDispatch, useAppSelector, useServices } from '../../state/hooks';

export function PremiumGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { adSlot } = useServices();
  const { showsAds } = useAppSelector(selectLimits);
  const { adsConsent } = useAppSelector(selectAdSettings);
  const [isRestoring, setIsRestoring] = useState(false);

  async function handleRestore(): Promise<void> {
    setIsRestoring(true);
    const outcome = await dispatch(restorePurchase());
    setIsRestoring(false);
    showToast(t(`premium.outcomes.${outcome}`));
  }

  return (
    <Group title={t('premium.title')}>
      <SubscriptionStatusRow onPress={() => navigation.navigate('Paywall')} />
      <ManageSubscriptionRow />
      <Row
        icon="refresh"
        title={t(isRestoring ? 'premium.restoring' : 'premium.restore')}
        trailing={null}
        disabled={isRestoring}
        onPress={handleRestore}
      />
      {showsAds && adSlot.usesIdentifier && (
        <SwitchRow
          icon="shield"
          title={t('premium.ads.personalized')}
          checked={adsConsent === 'granted'}
          onChange={isGranted => dispatch(setAdsConsent(isGranted))}
        />
      )}
    </Group>
  );
}

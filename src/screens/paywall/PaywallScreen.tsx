import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ManageSubscriptionRow,
  SubscriptionStatusRow,
} from '../../components/premium/SubscriptionRows';
import { Button } from '../../components/ui/Button';
import { Group, SectionTitle } from '../../components/ui/Group';
import { Screen } from '../../components/ui/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { FREE_LIMITS } from '../../premium/limits';
import { selectAccessStatus, selectIsPremium } from '../../premium/selectors';
import { useAppSelector } from '../../state/hooks';
import { BenefitsCard } from './BenefitsCard';
import { DrawLimitOptions } from './DrawLimitOptions';
import { PurchaseForm } from './PurchaseForm';
import { PaywallHeading } from './PaywallHeading';
import { SubscriptionTerms } from './SubscriptionTerms';

export function PaywallScreen({
  navigation,
  route,
}: StackScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const accessStatus = useAppSelector(selectAccessStatus);
  const reason = route.params?.reason ?? 'general';
  const isDrawLimit = reason === 'draws' || reason === 'another';

  if (isPremium) {
    return (
      <Screen
        // A new key resets the scroll position after a purchase.
        key="subscribed"
        modal
        title={t('premium.title')}
        footer={
          <Button
            label={t('premium.subscribed.continue')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <PaywallHeading
          title={t('premium.subscribed.title')}
          message={t('premium.subscribed.message')}
        />
        <BenefitsCard />
        <Group>
          <SubscriptionStatusRow />
          <ManageSubscriptionRow />
        </Group>
      </Screen>
    );
  }

  return (
    <Screen modal title={t('premium.title')}>
      {accessStatus === 'unverified' ? (
        <PaywallHeading
          title={t('premium.status.unverified.title')}
          message={t('premium.status.unverified.hint')}
        />
      ) : (
        <PaywallHeading
          title={t(`premium.reasons.${reason}.title`)}
          message={t(`premium.reasons.${reason}.message`, { ...FREE_LIMITS })}
        />
      )}
      {isDrawLimit && (
        <>
          <DrawLimitOptions />
          <SectionTitle>{t('premium.benefits.title')}</SectionTitle>
        </>
      )}
      <BenefitsCard />
      <PurchaseForm />
      <SubscriptionTerms />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Text } from '../../src/components/ui/Text';
import {
  selectAccessStatus,
  selectEntitlement,
} from '../../src/premium/selectors';
import { ENTITLEMENT_STATUSES, PLANS } from '../../src/services/billingService';
import { useAppSelector } from '../../src/state/hooks';
import type { AdSlotState } from '../standIns/adSlot';
import type { BillingState } from '../standIns/billing';
import { adSettingsDocument } from '../../src/premium/tables';
import { updateDocument } from '../../src/storage/write';
import { OptionPicker } from './OptionPicker';
import { PanelSection } from './PanelSection';
import type { SectionProps } from './sectionProps';
import { useControl } from './useControl';

export function BillingSection({
  controls,
  runtime,
}: SectionProps): ReactElement {
  const [billing, setBilling] = useControl<BillingState>(controls, 'billing');
  const [adSlot, setAdSlot] = useControl<AdSlotState>(controls, 'adSlot');
  const accessStatus = useAppSelector(selectAccessStatus);
  const { checkedAt } = useAppSelector(selectEntitlement);

  function switchBanner(banner: AdSlotState['banner']): void {
    setAdSlot({ banner });
    runtime.store.dispatch(
      updateDocument(adSettingsDocument, { adsConsent: 'unasked' }),
    );
  }

  return (
    <PanelSection title="Billing and ads">
      <OptionPicker
        label="Subscription in the store"
        options={ENTITLEMENT_STATUSES}
        value={billing.status}
        onChange={status => setBilling({ status })}
      />
      <Text variant="footnote" color="secondaryText">
        In the app: {accessStatus}, confirmed {checkedAt ?? 'never'}. “free” is
        an empty answer, which keeps Premium; “expired” ends it.
      </Text>
      <OptionPicker
        label="Plan"
        options={PLANS}
        value={billing.plan}
        onChange={plan => setBilling({ plan })}
      />
      <OptionPicker
        label="Store"
        options={['appStore', 'googlePlay']}
        value={billing.store}
        onChange={store => setBilling({ store })}
      />
      <OptionPicker
        label="Store response"
        options={['normal', 'slow', 'hanging', 'failure', 'empty']}
        value={billing.response}
        onChange={response => setBilling({ response })}
      />
      <OptionPicker
        label="Purchase outcome"
        options={['purchased', 'pending', 'cancelled', 'failed']}
        value={billing.purchaseOutcome}
        onChange={purchaseOutcome => setBilling({ purchaseOutcome })}
      />
      <OptionPicker
        label="Ad banner (resets consent)"
        options={['placeholder', 'release']}
        value={adSlot.banner}
        onChange={switchBanner}
      />
    </PanelSection>
  );
}

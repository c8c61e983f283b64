import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import * as v from 'valibot';
import { announceMessage } from '../../components/ui/announceMessage';
import { Button } from '../../components/ui/Button';
import { LoadingState } from '../../components/ui/LoadingState';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { useToast } from '../../components/ui/Toast';
import {
  customerEmailSchema,
  MAX_EMAIL_LENGTH,
} from '../../premium/customerEmail';
import {
  purchasePlan,
  restorePurchase,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../premium/purchase';
import type { Plan } from '../../services/billingService';
import { useAppDispatch } from '../../state/hooks';
import type { AppThunk } from '../../state/types';
import { SPACING } from '../../theme/tokens';
import { PlanPicker } from './PlanPicker';
import { usePrices } from './usePrices';

const NOTICE_TONES = {
  pending: 'info',
  notFound: 'info',
  failed: 'error',
  unavailable: 'error',
} as const;

type Operation = 'purchase' | 'restore';
type Outcome = PurchaseOutcome | RestoreOutcome;

export function PurchaseForm(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { status: pricesStatus, prices, loadPrices } = usePrices();
  const emailInput = useRef<TextInput>(null);
  const [plan, setPlan] = useState<Plan>('yearly');
  const [email, setEmail] = useState('');
  const [hasEmailError, setHasEmailError] = useState(false);
  const [runningOperation, setRunningOperation] = useState<Operation>();
  const [notice, setNotice] = useState<keyof typeof NOTICE_TONES>();

  function showOutcome(outcome: Outcome): void {
    if (outcome === 'cancelled') {
      return;
    }
    const message = t(`premium.outcomes.${outcome}`);
    if (outcome === 'purchased' || outcome === 'restored') {
      showToast(message);
    } else {
      setNotice(outcome);
      announceMessage(message);
    }
  }

  async function runOperation(
    operation: Operation,
    thunk: AppThunk<Promise<Outcome>>,
  ): Promise<void> {
    Keyboard.dismiss();
    setNotice(undefined);
    setRunningOperation(operation);
    showOutcome(await dispatch(thunk));
    setRunningOperation(undefined);
  }

  function handleSubscribe(): void {
    const parsedEmail = v.safeParse(customerEmailSchema, email);
    if (parsedEmail.success) {
      runOperation('purchase', purchasePlan(plan, parsedEmail.output));
    } else {
      setHasEmailError(true);
      emailInput.current?.focus();
    }
  }

  function handleEmailChange(text: string): void {
    setEmail(text);
    setHasEmailError(false);
  }

  return (
    <>
      {pricesStatus === 'failed' && (
        <Notice
          tone="warning"
          message={t(
            prices ? 'premium.prices.lastKnown' : 'premium.prices.failed',
          )}
          actions={[{ label: t('common.retry'), onPress: loadPrices }]}
        />
      )}
      {pricesStatus === 'loading' && !prices && (
        <LoadingState label={t('premium.prices.loading')} />
      )}
      {prices && (
        <>
          <PlanPicker prices={prices} value={plan} onChange={setPlan} />
          <TextField
            ref={emailInput}
            label={t('premium.email.label')}
            placeholder={t('premium.email.placeholder')}
            hint={t('premium.email.hint')}
            error={hasEmailError ? t('premium.email.error') : undefined}
            value={email}
            onChangeText={handleEmailChange}
            inputMode="email"
            enterKeyHint="done"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_EMAIL_LENGTH}
          />
        </>
      )}
      {notice && (
        <Notice
          tone={NOTICE_TONES[notice]}
          message={t(`premium.outcomes.${notice}`)}
        />
      )}
      <View style={styles.buttons}>
        {prices && (
          <Button
            label={t('premium.subscribe')}
            busy={runningOperation === 'purchase'}
            disabled={runningOperation === 'restore' || notice === 'pending'}
            onPress={handleSubscribe}
          />
        )}
        <Button
          variant="plain"
          label={t('premium.restore')}
          busy={runningOperation === 'restore'}
          disabled={runningOperation === 'purchase'}
          onPress={() => runOperation('restore', restorePurchase())}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.xs } });

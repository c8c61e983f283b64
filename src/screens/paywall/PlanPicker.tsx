import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckMark } from '../../components/ui/CheckMark';
import { useIsLargeText } from '../../components/ui/fontScale';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getYearlySavingPercent } from '../../premium/prices';
import { PLANS, type Plan, type Prices } from '../../services/billingService';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

interface PlanPickerProps {
  prices: Prices;
  value: Plan;
  onChange: (plan: Plan) => void;
}

export function PlanPicker({
  prices,
  value,
  onChange,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const savingPercent = getYearlySavingPercent(prices);
  return (
    <View
      role="radiogroup"
      aria-label={t('premium.plans.label')}
      style={[styles.plans, !isStacked && styles.row]}
    >
      {PLANS.map(plan => (
        <Touchable
          key={plan}
          role="radio"
          aria-checked={plan === value}
          onPress={() => onChange(plan)}
          style={[
            styles.plan,
            !isStacked && styles.fill,
            plan === value && styles.checkedPlan,
          ]}
        >
          <View style={styles.nameLine}>
            <Text weight="600" style={styles.fill}>
              {t(`premium.plans.${plan}.name`)}
            </Text>
            <CheckMark checked={plan === value} />
          </View>
          <Text variant="title" tabular>
            {prices[plan].displayPrice}
          </Text>
          <View style={styles.periodLine}>
            <Text variant="footnote" color="secondaryText">
              {t(`premium.plans.${plan}.period`)}
            </Text>
            {plan === 'yearly' && savingPercent > 0 && (
              <Text variant="footnote" weight="600" color="accent">
                {t('premium.plans.saving', { percent: savingPercent })}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  plans: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  plan: {
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  checkedPlan: { borderColor: colors.accent },
  nameLine: { flexDirection: 'row', alignItems: 'center' },
  periodLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
}));

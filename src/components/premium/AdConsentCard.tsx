import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setAdsConsent } from '../../premium/adsConsent';
import { useAppDispatch } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useIsLargeText } from '../ui/fontScale';
import { Text } from '../ui/Text';

export function AdConsentCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isStacked = useIsLargeText();
  const buttonStyle = !isStacked && styles.equalWidth;
  return (
    <Card>
      <View style={styles.question}>
        <Text variant="callout" weight="600">
          {t('premium.ads.consent.title')}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {t('premium.ads.consent.message')}
        </Text>
      </View>
      <View style={[styles.answers, !isStacked && styles.row]}>
        <Button
          variant="tonal"
          label={t('premium.ads.consent.refuse')}
          onPress={() => dispatch(setAdsConsent(false))}
          style={buttonStyle}
        />
        <Button
          variant="tonal"
          label={t('premium.ads.consent.grant')}
          onPress={() => dispatch(setAdsConsent(true))}
          style={buttonStyle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.xs },
  answers: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectAdSettings, selectIsAdVisible } from '../../premium/selectors';
import { useAppSelector, useServices } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { AdConsentCard } from './AdConsentCard';

/** Place it last on a screen: it appears only after the launch check, and must move nothing. */
export function AdBanner(): ReactElement | null {
  const { adSlot } = useServices();
  const isVisible = useAppSelector(selectIsAdVisible);
  const { adsConsent } = useAppSelector(selectAdSettings);
  if (!isVisible) {
    return null;
  }
  return (
    <View testID="ad-banner" style={styles.container}>
      {adSlot.usesIdentifier && adsConsent === 'unasked' ? (
        <AdConsentCard />
      ) : (
        <adSlot.Banner personalized={adsConsent === 'granted'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps an ad clearly apart from a verse above it.
  container: { marginTop: SPACING.lg },
});

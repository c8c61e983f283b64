import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { SPACING } from '../../theme/tokens';

export function SubscriptionTerms(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <Text variant="footnote" color="secondaryText" align="center">
        {t('premium.terms.renewal')}
      </Text>
      <Text variant="footnote" color="secondaryText" align="center">
        {t('premium.terms.alwaysFree')}
      </Text>
      <View style={styles.links}>
        <Button
          role="link"
          variant="plain"
          label={t('premium.terms.privacyLink')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Button
          role="link"
          variant="plain"
          label={t('premium.terms.termsLink')}
          onPress={() => navigation.navigate('Terms')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});

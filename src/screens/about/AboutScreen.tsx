import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/brand/BrandMark';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { selectAppVersion } from '../../state/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

export function AboutScreen({
  navigation,
}: StackScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const appVersion = useAppSelector(selectAppVersion);
  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.identity}>
        <BrandMark size={84} />
        <Text color="secondaryText" align="center">
          {t('settings.about.description')}
        </Text>
      </View>
      <Group>
        <Row
          icon="book"
          title={t('settings.about.sources')}
          onPress={() => navigation.navigate('Sources')}
        />
        <Row
          icon="shield"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="journal"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <Row
          icon="info"
          title={t('settings.about.version')}
          value={appVersion}
        />
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
});

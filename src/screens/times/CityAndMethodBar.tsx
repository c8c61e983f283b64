import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { selectCityName } from '../../places/selectors';
import { selectAdjustedTimeCount } from '../../prayer/selectors';
import type { PrayerConfig, PrayerDay } from '../../prayer/types';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { MethodExplanation } from './MethodExplanation';

interface CityAndMethodBarProps {
  day: PrayerDay;
  config: PrayerConfig;
}

export function CityAndMethodBar({
  day,
  config,
}: CityAndMethodBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cityName = useAppSelector(selectCityName);
  const isAdjusted = useAppSelector(selectAdjustedTimeCount) > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const methodName = t(`prayer.methods.${config.method}`);
  const methodLabel = isAdjusted
    ? t('prayer.times.adjustedMethod', { method: methodName })
    : methodName;

  function openSettings(): void {
    setIsSheetOpen(false);
    navigation.navigate('PrayerSettings');
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('prayer.times.changeCity', { city: cityName })}
        onPress={() => navigation.navigate('CityPicker')}
        style={styles.button}
      >
        <Icon name="pin" size={18} color="accent" />
        <Text weight="600" color="accent" style={styles.label}>
          {cityName}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('prayer.times.explainMethod', { method: methodLabel })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon name="info" size={18} color="secondaryText" />
        <Text variant="callout" color="secondaryText" style={styles.label}>
          {methodLabel}
        </Text>
      </Touchable>
      <Sheet
        title={t('prayer.reasons.title')}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <MethodExplanation
          day={day}
          config={config}
          onOpenSettings={openSettings}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});

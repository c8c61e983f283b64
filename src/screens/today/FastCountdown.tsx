import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCityClock } from '../../components/places/useCityClock';
import { Countdown } from '../../components/time/Countdown';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { selectCityDate } from '../../prayer/selectors';
import type { ActivePhase } from '../../ramadan/phase';
import { selectSharedTargetName } from '../../ramadan/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';

export function FastCountdown({ phase }: { phase: ActivePhase }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectCityDate);
  const isCountdownInSky = useAppSelector(selectSharedTargetName) !== null;
  const formatTime = useCityClock();
  const { fastDate, dayNumber, targetName, targetAt } = phase;
  return (
    <Touchable
      onPress={() => navigation.navigate('Fasting')}
      style={styles.container}
    >
      <View style={styles.header}>
        <Icon name="moon" size={18} color="accent" />
        <Text weight="600" color="accent" maxScale={1.6} style={styles.title}>
          {fastDate > today
            ? t('ramadan.dayTomorrow', { dayNumber })
            : t('ramadan.day', { dayNumber })}
        </Text>
        <Icon name="chevronRight" size={16} color="secondaryText" />
      </View>
      <View style={styles.countdownLine}>
        <View style={styles.labels}>
          <Text weight="500">
            {isCountdownInSky
              ? t(`prayer.${targetName}`)
              : t(`ramadan.timeUntil.${targetName}`)}
          </Text>
          <Text variant="footnote" color="secondaryText" tabular>
            {t('ramadan.atTime', { time: formatTime(targetAt) })}
          </Text>
        </View>
        {!isCountdownInSky && (
          <Countdown target={targetAt} variant="largeTitle" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  countdownLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  labels: { maxWidth: '100%' },
});

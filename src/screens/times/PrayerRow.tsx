import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCityClock } from '../../components/places/useCityClock';
import { useIsLargeText } from '../../components/ui/fontScale';
import { Text } from '../../components/ui/Text';
import { findAdjacentDay } from '../../prayer/adjacentDay';
import { getFastingLabel, getPrayerLabel } from '../../prayer/labels';
import { selectPrayerPeriod } from '../../prayer/selectors';
import type { PrayerConfig, PrayerDay, PrayerName } from '../../prayer/types';
import { useAppSelector } from '../../state/hooks';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { BellToggle } from './BellToggle';
import { PrayerCheck } from './PrayerCheck';

interface PrayerRowProps {
  name: PrayerName;
  day: PrayerDay;
  config: PrayerConfig;
}

export function PrayerRow({ name, day, config }: PrayerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const formatTime = useCityClock();
  const currentTime = useAppSelector(selectPrayerPeriod)?.previous;
  const isCurrent = currentTime?.name === name && currentTime.date === day.date;
  const { timeZone } = config.city;
  const label = getPrayerLabel(t, name, config.method);
  const adjacentDay = findAdjacentDay(day[name], day.date, timeZone);
  const color = isCurrent ? 'accent' : 'text';
  const weight = isCurrent ? '700' : '500';

  const caption =
    name === 'fajr' && day.imsak !== day.fajr
      ? t('prayer.times.imsakAt', {
          time: formatTime(day.imsak),
        })
      : getFastingLabel(t, name, config.method);
  const labels = (
    <View style={isLargeText && styles.stackedLabels}>
      <Text variant="headline" color={color} weight={weight}>
        {label}
      </Text>
      {caption !== undefined && (
        <Text variant="footnote" color="secondaryText" tabular>
          {caption}
        </Text>
      )}
    </View>
  );

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      {isLargeText && labels}
      <View style={styles.line}>
        <View style={styles.slot}>
          {name !== 'sunrise' && (
            <PrayerCheck date={day.date} prayer={name} startsAt={day[name]} />
          )}
        </View>
        <View style={styles.content}>
          {!isLargeText && labels}
          <View style={styles.time}>
            <Text variant="headline" color={color} weight={weight} tabular>
              {formatTime(day[name])}
            </Text>
            {adjacentDay && (
              <Text variant="caption" color="secondaryText">
                {t(`prayer.${adjacentDay}`)}
              </Text>
            )}
            {isCurrent && (
              <Text variant="caption" color="accent">
                {t('prayer.times.current')}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.slot}>
          <BellToggle prayer={name} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { justifyContent: 'center', minHeight: 56, padding: SPACING.xs },
  currentRow: { backgroundColor: colors.accentWash },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  slot: { width: MIN_TOUCH_SIZE },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  stackedLabels: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  time: { flexGrow: 1, alignItems: 'flex-end' },
}));

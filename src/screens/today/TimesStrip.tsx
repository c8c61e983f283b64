import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useCityClock } from '../../components/places/useCityClock';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { useFontScale, useIsLargeText } from '../../components/ui/fontScale';
import { Text } from '../../components/ui/Text';
import { getPrayerLabel } from '../../prayer/labels';
import {
  selectNextIftarDay,
  selectPrayerSettings,
} from '../../prayer/selectors';
import {
  PRAYER_NAMES,
  type PrayerDay,
  type PrayerTime,
} from '../../prayer/types';
import { useAppSelector } from '../../state/hooks';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { IsoDate } from '../../time/isoDate';

/** Six German labels need this window width at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 355;

interface TimesStripProps {
  day: PrayerDay;
  currentTime: PrayerTime;
}

function useCellLayout(): 'sixColumns' | 'threeColumns' | 'oneColumn' {
  const scaledWidth = useWindowDimensions().width / useFontScale();
  if (useIsLargeText()) {
    return 'oneColumn';
  }
  return scaledWidth >= MIN_SINGLE_ROW_WIDTH ? 'sixColumns' : 'threeColumns';
}

export function TimesStrip({
  day,
  currentTime,
}: TimesStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { method } = useAppSelector(selectPrayerSettings);
  const formatTime = useCityClock();
  const layout = useCellLayout();
  return (
    <Card style={styles.card}>
      <View role="list" aria-label={t('today.times')} style={styles.cells}>
        {PRAYER_NAMES.map(name => {
          const isCurrent =
            currentTime.name === name && currentTime.date === day.date;
          const labelColor = isCurrent ? 'accent' : 'secondaryText';
          const [digits, dayPeriod] = formatTime(day[name]).split(/\s/);
          return (
            <View
              key={name}
              accessible
              role="listitem"
              style={[
                styles.cell,
                styles[layout],
                isCurrent && styles.currentCell,
              ]}
            >
              <Text variant="caption" color={labelColor} style={styles.label}>
                {getPrayerLabel(t, name, method)}
              </Text>
              <Text
                variant="callout"
                weight="600"
                tabular
                color={isCurrent ? 'accent' : 'text'}
              >
                {digits}
              </Text>
              {dayPeriod !== undefined && (
                <Text variant="caption" color={labelColor}>
                  {dayPeriod}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      <Divider />
      <FastingTimes today={day.date} />
    </Card>
  );
}

function FastingTimes({ today }: { today: IsoDate }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatTime = useCityClock();
  const day = useAppSelector(selectNextIftarDay);
  if (!day) {
    return null;
  }
  return (
    <View style={styles.fastingTimes}>
      {day.date > today && (
        <Text variant="callout" weight="600" color="accent">
          {t('today.tomorrow')}
        </Text>
      )}
      <FastingTime label={t('prayer.imsak')} time={formatTime(day.imsak)} />
      <FastingTime label={t('prayer.iftar')} time={formatTime(day.maghrib)} />
    </View>
  );
}

function FastingTime({
  label,
  time,
}: {
  label: string;
  time: string;
}): ReactElement {
  return (
    <Text variant="callout" color="secondaryText">
      {label}{' '}
      <Text variant="callout" weight="600" tabular>
        {time}
      </Text>
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 6, padding: 6 },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    alignItems: 'center',
    rowGap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  sixColumns: { flexGrow: 1 },
  threeColumns: { width: '33.3%' },
  oneColumn: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  currentCell: { backgroundColor: colors.accentWash },
  label: { flexGrow: 1 },
  fastingTimes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, type TextProps } from '../../components/ui/Text';
import { getPrayerLabel } from '../../prayer/labels';
import { PRAYER_NAMES, type Method, type PrayerName } from '../../prayer/types';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import {
  MARK_SYMBOLS,
  type TimetableRow,
  type TimetableTime,
} from './timetableRow';

/** The narrowest screen on which six columns fit beside the dates. */
export const MIN_GRID_WIDTH = 360;

const MAX_TEXT_SCALE = 1.1;

/** The columns that start and end the fast. */
const FASTING_LABELS: Partial<Record<PrayerName, 'imsak' | 'iftar'>> = {
  fajr: 'imsak',
  maghrib: 'iftar',
};

function Caption(props: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      color="secondaryText"
      maxScale={1}
      tabular
      {...props}
    />
  );
}

export function GridHeader({ method }: { method: Method }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    // Each row's spoken name includes these labels.
    <View aria-hidden style={styles.row}>
      <View style={styles.dateCell}>
        <Caption>{t('prayer.month.day')}</Caption>
      </View>
      {PRAYER_NAMES.map(name => {
        const fastingKey = FASTING_LABELS[name];
        const fastingLabel = fastingKey && t(`prayer.${fastingKey}`);
        const label =
          name === 'sunrise'
            ? t('prayer.month.sunrise')
            : getPrayerLabel(t, name, method);
        return (
          <View key={name} style={styles.timeCell}>
            {fastingLabel !== undefined && (
              <Caption color="accent" weight="700">
                {fastingLabel}
              </Caption>
            )}
            {label !== fastingLabel && <Caption>{label}</Caption>}
          </View>
        );
      })}
    </View>
  );
}

function getColumn({ name }: TimetableTime): PrayerName {
  return name === 'imsak' ? 'fajr' : name;
}

export function GridRow({ row }: { row: TimetableRow }): ReactElement {
  const styles = useStyles();
  const color = row.isToday ? 'accent' : 'text';
  const spokenName = [
    row.longDate,
    row.longHijriDate,
    ...row.times.map(time => `${time.label} ${time.description}`),
  ].join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={spokenName}
      style={[styles.row, row.isToday && styles.todayRow]}
    >
      <View style={styles.dateCell}>
        <Text
          variant="footnote"
          weight="600"
          color={color}
          maxScale={MAX_TEXT_SCALE}
          tabular
        >
          {row.shortDate}
        </Text>
        <Caption>{row.shortHijriDate}</Caption>
      </View>
      {PRAYER_NAMES.map(column => {
        const [firstTime, secondTime] = row.times.filter(
          time => getColumn(time) === column,
        );
        const symbols = firstTime.marks.map(mark => MARK_SYMBOLS[mark]);
        const details = secondTime ? [secondTime.digits, ...symbols] : symbols;
        return (
          <View key={column} style={styles.timeCell}>
            <Text
              variant="footnote"
              weight={FASTING_LABELS[column] ? '700' : '400'}
              color={color}
              maxScale={MAX_TEXT_SCALE}
              tabular
            >
              {firstTime.digits}
            </Text>
            {details.length > 0 && <Caption>{details.join(' ')}</Caption>}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  todayRow: { backgroundColor: colors.accentWash },
  dateCell: { width: 64 },
  timeCell: { flex: 1, alignItems: 'center' },
}));

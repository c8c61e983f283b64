import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ImageText } from '../../components/share/ImageText';
import { toPoints } from '../../components/share/imageUnits';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { LIGHT_COLORS } from '../../theme/colors';
import { formatDate } from '../../time/format';
import type { IsoDate } from '../../time/isoDate';
import {
  MARK_SYMBOLS,
  type TimetableRow,
  type TimetableTime,
} from './timetableRow';

interface RamadanImageTableProps {
  rows: TimetableRow[];
  /** The date of each row. */
  dates: IsoDate[];
}

/** A row's first time is imsak, whether or not the method separates it from Fajr. */
function getFastingKey(
  { name }: TimetableTime,
  columnIndex: number,
): 'imsak' | 'iftar' | undefined {
  if (columnIndex === 0) {
    return 'imsak';
  }
  return name === 'maghrib' ? 'iftar' : undefined;
}

function getColumnLabel(
  t: TFunction,
  time: TimetableTime,
  columnIndex: number,
): string {
  const fastingKey = getFastingKey(time, columnIndex);
  if (fastingKey) {
    return t(`prayer.${fastingKey}`);
  }
  return time.name === 'sunrise' ? t('prayer.month.sunrise') : time.label;
}

interface TimeCellProps {
  text: string;
  size: number;
  isStressed: boolean;
  children?: ReactNode;
}

function TimeCell({
  text,
  size,
  isStressed,
  children,
}: TimeCellProps): ReactElement {
  return (
    <View style={[styles.timeCell, isStressed && styles.stressedCell]}>
      <ImageText
        tabular
        size={size}
        weight={isStressed ? '700' : '400'}
        color={isStressed ? LIGHT_COLORS.accent : LIGHT_COLORS.text}
      >
        {text}
      </ImageText>
      {children}
    </View>
  );
}

export function RamadanImageTable({
  rows,
  dates,
}: RamadanImageTableProps): ReactElement {
  const { t } = useTranslation();
  const locale = useAppSelector(selectFormatLocale);
  return (
    <>
      <View style={[styles.row, styles.headerRow]}>
        <View style={styles.dateCell}>
          <ImageText size={24} color={LIGHT_COLORS.text}>
            {t('prayer.month.day')}
          </ImageText>
        </View>
        {rows[0].times.map((time, columnIndex) => (
          <TimeCell
            key={time.name}
            text={getColumnLabel(t, time, columnIndex)}
            size={24}
            isStressed={getFastingKey(time, columnIndex) !== undefined}
          />
        ))}
      </View>
      {dates.map((date, rowIndex) => (
        <View key={date} style={styles.row}>
          <View style={styles.dateCell}>
            <ImageText
              tabular
              size={26}
              weight="700"
              align="right"
              color={LIGHT_COLORS.text}
              style={styles.dayNumber}
            >
              {rowIndex + 1}
            </ImageText>
            <ImageText size={24} color={LIGHT_COLORS.secondaryText}>
              {`${formatDate(date, 'weekdayShort', locale)}, ${formatDate(date, 'dayMonth', locale)}`}
            </ImageText>
          </View>
          {rows[rowIndex].times.map((time, columnIndex) => (
            <TimeCell
              key={time.name}
              text={time.digits}
              size={28}
              isStressed={getFastingKey(time, columnIndex) !== undefined}
            >
              <View>
                {time.marks.map(mark => (
                  <ImageText key={mark} size={16} color={LIGHT_COLORS.text}>
                    {MARK_SYMBOLS[mark]}
                  </ImageText>
                ))}
              </View>
            </TimeCell>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    paddingRight: toPoints(8),
    borderBottomWidth: toPoints(2),
    borderColor: LIGHT_COLORS.hairline,
  },
  headerRow: { flex: 1.5 },
  dateCell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: toPoints(14),
    width: toPoints(290),
    paddingLeft: toPoints(18),
  },
  dayNumber: { width: toPoints(38) },
  timeCell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  stressedCell: { flex: 1.15, backgroundColor: LIGHT_COLORS.accentWash },
});

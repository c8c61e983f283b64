import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatHijriMonthRange } from '../../calendar/format';
import { toHijri } from '../../calendar/hijri';
import { BackgroundArtwork } from '../../components/share/BackgroundArtwork';
import { ImageText } from '../../components/share/ImageText';
import { CANVAS_SIZE, toPoints } from '../../components/share/imageUnits';
import { Signature } from '../../components/share/Signature';
import { selectCityName } from '../../places/selectors';
import { calculatePrayerDay } from '../../prayer/calculatePrayerDay';
import { selectCityDate } from '../../prayer/selectors';
import type { PrayerConfig } from '../../prayer/types';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { LIGHT_COLORS } from '../../theme/colors';
import { formatDate } from '../../time/format';
import type { IsoDate } from '../../time/isoDate';
import { RamadanImageTable } from './RamadanImageTable';
import { createTimetableRows, formatLegend } from './timetableRow';

/** Moves the artwork's upper ornament above the heading. */
const ARTWORK_ZOOM = 1.14;

interface RamadanImageProps {
  dates: IsoDate[];
  config: PrayerConfig;
  onReady: () => void;
}

export function RamadanImage({
  dates,
  config,
  onReady,
}: RamadanImageProps): ReactElement {
  const { t } = useTranslation();
  const cityName = useAppSelector(selectCityName);
  const today = useAppSelector(selectCityDate);
  const locale = useAppSelector(selectFormatLocale);
  const days = dates.map(date => calculatePrayerDay(date, config));
  const rows = createTimetableRows(t, days, today, config, locale);
  const hijriDate = toHijri(dates[0], config.hijri);
  return (
    <View onLayout={onReady} style={CANVAS_SIZE}>
      <View style={styles.artwork}>
        <View>
          <BackgroundArtwork
            id="emerald"
            width={CANVAS_SIZE.width * ARTWORK_ZOOM}
          />
        </View>
      </View>
      <View style={styles.heading}>
        <ImageText serif size={76} color={LIGHT_COLORS.onAccent}>
          {formatHijriMonthRange(t, hijriDate, hijriDate)}
        </ImageText>
        <ImageText size={42} weight="600" color={LIGHT_COLORS.onAccent}>
          {cityName}
        </ImageText>
        <ImageText size={28} color={LIGHT_COLORS.onAccent}>
          {`${formatDate(dates[0], 'dayMonth', locale)} – ${formatDate(dates[dates.length - 1], 'long', locale)}`}
        </ImageText>
      </View>
      <View style={styles.card}>
        <RamadanImageTable rows={rows} dates={dates} />
        <View style={styles.footer}>
          <ImageText
            size={24}
            align="left"
            color={LIGHT_COLORS.secondaryText}
            style={styles.legend}
          >
            {formatLegend(t, rows, config)}
          </ImageText>
          <Signature color={LIGHT_COLORS.accent} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    ...CANVAS_SIZE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  heading: { paddingHorizontal: toPoints(64), paddingTop: toPoints(100) },
  card: {
    flex: 1,
    margin: toPoints(32),
    overflow: 'hidden',
    borderRadius: toPoints(32),
    backgroundColor: LIGHT_COLORS.card,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: toPoints(24),
    paddingHorizontal: toPoints(28),
    paddingVertical: toPoints(20),
  },
  legend: { flex: 1 },
});

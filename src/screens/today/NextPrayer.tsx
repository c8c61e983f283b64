import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCityClock } from '../../components/places/useCityClock';
import { Countdown } from '../../components/time/Countdown';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { getPrayerLabel } from '../../prayer/labels';
import { selectPrayerSettings } from '../../prayer/selectors';
import type { PrayerPeriod } from '../../prayer/types';
import {
  selectImsakBeforeFajr,
  selectSharedTargetName,
} from '../../ramadan/selectors';
import { selectCurrentMinute } from '../../state/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { ImsakNotice } from './ImsakNotice';
import { QiblaChip } from './QiblaChip';

interface NextPrayerProps {
  period: PrayerPeriod;
  tint: string;
}

export function NextPrayer({ period, tint }: NextPrayerProps): ReactElement {
  const { t } = useTranslation();
  const { method } = useAppSelector(selectPrayerSettings);
  const sharedTargetName = useAppSelector(selectSharedTargetName);
  const imsak = useAppSelector(selectImsakBeforeFajr);
  const formatTime = useCityClock();
  const { previous, next } = period;
  return (
    <View>
      <View style={styles.line}>
        <Text weight="500" style={[styles.label, { color: tint }]}>
          {sharedTargetName
            ? t(`ramadan.timeUntil.${sharedTargetName}`)
            : t('today.timeUntil', {
                prayer: getPrayerLabel(t, next.name, method),
              })}
        </Text>
        <QiblaChip />
      </View>
      <Countdown
        target={next.at}
        variant="display"
        style={[styles.countdown, { color: tint }]}
      />
      {imsak !== null && <ImsakNotice imsak={imsak} tint={tint} />}
      <PeriodProgress period={period} tint={tint} />
      <View style={[styles.line, styles.periodEnds]}>
        {[previous, next].map(({ name, at }) => (
          <Text
            key={name}
            variant="footnote"
            weight="500"
            tabular
            style={[styles.label, { color: tint }]}
          >
            {`${getPrayerLabel(t, name, method)} ${formatTime(at)}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Separate, so that a new minute renders the bar alone. */
function PeriodProgress({ period, tint }: NextPrayerProps): ReactElement {
  const elapsedMs = useAppSelector(selectCurrentMinute) - period.previous.at;
  return (
    <ProgressBar
      fraction={elapsedMs / (period.next.at - period.previous.at)}
      tint={tint}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { maxWidth: '100%' },
  countdown: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.sm,
    marginBottom: SPACING.md,
    letterSpacing: -1,
  },
  periodEnds: { flexWrap: 'wrap', marginTop: SPACING.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatHijriDate } from '../../calendar/format';
import { toHijri } from '../../calendar/hijri';
import { useCityClock } from '../../components/places/useCityClock';
import { useFastStatus } from '../../components/ramadan/useFastStatus';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { LiveText } from '../../components/ui/LiveText';
import { Text } from '../../components/ui/Text';
import type { PrayerConfig, PrayerDay } from '../../prayer/types';
import { isNonFastingDay } from '../../ramadan/eid';
import { SPACING } from '../../theme/tokens';

interface TodayFastCardProps {
  day: PrayerDay;
  config: PrayerConfig;
}

export function TodayFastCard({
  day,
  config,
}: TodayFastCardProps): ReactElement {
  const { t } = useTranslation();
  const hijriDate = toHijri(day.date, config.hijri);
  return (
    <Card tone="accent">
      <View style={styles.header}>
        <Icon name="moon" size={18} color="accent" filled />
        <Text
          variant="footnote"
          weight="600"
          color="accent"
          style={styles.date}
        >
          {`${t('common.today')} · ${formatHijriDate(t, hijriDate)}`}
        </Text>
      </View>
      {isNonFastingDay(hijriDate) ? (
        <Summary
          title={t('ramadan.eid.title')}
          detail={t('ramadan.eid.noFast')}
        />
      ) : (
        <FastControls day={day} />
      )}
    </Card>
  );
}

function FastControls({ day }: { day: PrayerDay }): ReactElement {
  const { t } = useTranslation();
  const formatTime = useCityClock();
  const { status, setStatus } = useFastStatus(day.date);
  return (
    <>
      <Summary
        title={t(`ramadan.today.${status}`)}
        detail={t('prayer.method.preview', {
          imsak: formatTime(day.imsak),
          iftar: formatTime(day.maghrib),
        })}
      />
      {status === 'unmarked' ? (
        <Button
          label={t('ramadan.markFasted')}
          onPress={() => setStatus('fasted')}
        />
      ) : (
        <Button
          variant="plain"
          label={t('ramadan.removeMark')}
          onPress={() => setStatus('unmarked')}
          style={styles.removeButton}
        />
      )}
    </>
  );
}

function Summary({
  title,
  detail,
}: {
  title: string;
  detail: string;
}): ReactElement {
  return (
    <View style={styles.summary}>
      <LiveText role="heading" variant="title" maxScale={1.3}>
        {title}
      </LiveText>
      <Text variant="callout" tabular>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  date: { flex: 1 },
  summary: { gap: SPACING.xs },
  removeButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    margin: -SPACING.sm,
  },
});

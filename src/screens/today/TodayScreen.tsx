import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EstimateNotice } from '../../components/prayer/EstimateNotice';
import { AdBanner } from '../../components/premium/AdBanner';
import { Button } from '../../components/ui/Button';
import { useBottomInset } from '../../components/ui/Screen';
import { ToastOutlet } from '../../components/ui/Toast';
import type { TabScreenProps } from '../../navigation/routes';
import {
  selectPrayerPeriod,
  selectTodayPrayerDay,
} from '../../prayer/selectors';
import { useAppSelector } from '../../state/hooks';
import { SKY_PALETTES } from '../../theme/skyPalettes';
import { useAppColorScheme } from '../../theme/theme';
import { CONTENT_COLUMN, GUTTER, SPACING } from '../../theme/tokens';
import { DailyMessageCard } from './DailyMessageCard';
import { HolyNightRow } from './HolyNightRow';
import { ProgramTaskCard } from './ProgramTaskCard';
import { RamadanCard } from './RamadanCard';
import { Sky } from './Sky';
import { SkyStatusBar } from './SkyStatusBar';
import { TimesStrip } from './TimesStrip';
import { TimeZoneNotices } from './TimeZoneNotices';
import { UnreadableDataNotice } from './UnreadableDataNotice';

export function TodayScreen({
  navigation,
}: TabScreenProps<'Today'>): ReactElement | null {
  const { t } = useTranslation();
  const scheme = useAppColorScheme();
  const day = useAppSelector(selectTodayPrayerDay);
  const period = useAppSelector(selectPrayerPeriod);
  const paddingBottom = useBottomInset() + SPACING.lg;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  // "Delete all data" removes the city just before this screen unmounts.
  if (!day || !period) {
    return null;
  }
  const palette = SKY_PALETTES[scheme][period.previous.name];
  return (
    <View style={styles.screen}>
      <SkyStatusBar palette={palette} />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        contentContainerStyle={{ paddingBottom }}
      >
        <Sky period={period} palette={palette} date={day.date} />
        <View style={styles.content}>
          <TimeZoneNotices />
          <TimesStrip day={day} currentTime={period.previous} />
          <Button
            label={t('today.howDoYouFeel')}
            onPress={() => navigation.navigate('MoodPicker')}
          />
          <UnreadableDataNotice />
          <RamadanCard />
          <EstimateNotice day={day} />
          <HolyNightRow currentTime={period.previous} />
          <DailyMessageCard />
          <ProgramTaskCard />
          <AdBanner />
        </View>
      </ScrollView>
      <ToastOutlet bottom={paddingBottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.lg,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCityClock } from '../../components/places/useCityClock';
import { Text } from '../../components/ui/Text';
import { selectCurrentMinute } from '../../state/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { Instant } from '../../time/units';

interface ImsakNoticeProps {
  imsak: Instant;
  tint: string;
}

/** Keeps the countdown to Fajr from being read as the time left to eat. */
export function ImsakNotice({ imsak, tint }: ImsakNoticeProps): ReactElement {
  const { t } = useTranslation();
  const formatTime = useCityClock();
  const hasFastBegun = useAppSelector(
    state => selectCurrentMinute(state) >= imsak,
  );
  return (
    <View accessible style={[styles.notice, { borderColor: tint }]}>
      <Text variant="headline" tabular style={{ color: tint }}>
        {hasFastBegun
          ? t('ramadan.imsakNotice.fastBegun')
          : t('ramadan.imsakNotice.suhoorEnds', { time: formatTime(imsak) })}
      </Text>
      <Text variant="footnote" weight="500" tabular style={{ color: tint }}>
        {hasFastBegun
          ? t('ramadan.imsakNotice.imsakPassed', { time: formatTime(imsak) })
          : t('ramadan.imsakNotice.beforeFajr')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginBottom: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

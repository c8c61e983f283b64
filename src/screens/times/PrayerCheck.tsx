import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  usePrayerCheck,
  type ScheduledPrayer,
} from '../../components/prayerLog/usePrayerCheck';
import { CheckMark } from '../../components/ui/CheckMark';
import { Touchable } from '../../components/ui/Touchable';
import { selectCityDate } from '../../prayer/selectors';
import { useAppSelector } from '../../state/hooks';

export function PrayerCheck(props: ScheduledPrayer): ReactElement | null {
  const { date, prayer } = props;
  const { t } = useTranslation();
  const today = useAppSelector(selectCityDate);
  const { isChecked, isEnabled, toggleCheck } = usePrayerCheck(props);

  if (date > today && !isEnabled) {
    return null;
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t('prayerLog.prayed', {
        prayer: t(`prayer.names.${prayer}`),
      })}
      disabled={!isEnabled}
      onPress={toggleCheck}
      style={styles.check}
    >
      <CheckMark checked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  check: { alignItems: 'center', justifyContent: 'center' },
});

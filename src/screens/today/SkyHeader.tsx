import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatHijriDate } from '../../calendar/format';
import { toHijri } from '../../calendar/hijri';
import { selectHijriConfig } from '../../calendar/selectors';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { selectCityName } from '../../places/selectors';
import { selectFormatLocale } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { formatDate } from '../../time/format';
import type { IsoDate } from '../../time/isoDate';

interface SkyHeaderProps {
  date: IsoDate;
  tint: string;
}

export function SkyHeader({ date, tint }: SkyHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cityName = useAppSelector(selectCityName);
  const locale = useAppSelector(selectFormatLocale);
  const hijriDate = toHijri(date, useAppSelector(selectHijriConfig));
  return (
    <View>
      <View style={styles.controls}>
        <Touchable
          aria-label={t('today.changeCity', { city: cityName })}
          onPress={() => navigation.navigate('CityPicker')}
          style={styles.city}
        >
          <Icon name="pin" size={18} tint={tint} />
          <Text
            role="heading"
            variant="headline"
            style={[styles.cityName, { color: tint }]}
          >
            {cityName}
          </Text>
        </Touchable>
        <IconButton
          icon="heart"
          tint={tint}
          label={t('today.favorites')}
          onPress={() => navigation.navigate('Favorites')}
        />
        <IconButton
          icon="settings"
          tint={tint}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.dates}>
        <Text variant="footnote" weight="600" style={{ color: tint }}>
          {formatHijriDate(t, hijriDate)}
        </Text>
        <Text variant="footnote" style={{ color: tint }}>
          {formatDate(date, 'weekdayDayMonth', locale)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
  },
  city: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: -3,
  },
  cityName: { flexShrink: 1 },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginTop: -SPACING.xs,
  },
});

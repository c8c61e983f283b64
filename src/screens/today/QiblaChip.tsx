import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { selectCity } from '../../places/selectors';
import { roundBearing } from '../../qibla/angles';
import { getQiblaBearing } from '../../qibla/bearing';
import { useAppSelector } from '../../state/hooks';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

export function QiblaChip(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const city = useAppSelector(selectCity);
  const bearing = city && getQiblaBearing(city);
  return (
    <Touchable
      onPress={() => navigation.navigate('Qibla')}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="compass" size={16} color="accent" />
        <Text variant="footnote" weight="600" color="accent" tabular>
          {bearing === null
            ? t('qibla.title')
            : t('qibla.chip', { degrees: roundBearing(bearing) })}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The countdown's line box overlaps the bottom of the target.
  target: { justifyContent: 'center', zIndex: 1 },
  // Opaque, so that the contrast does not depend on the sky.
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));

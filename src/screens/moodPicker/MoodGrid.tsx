import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MoodIcon } from '../../components/moods/MoodIcon';
import { useDrawText } from '../../components/moods/useDrawText';
import { useFontScale, useIsLargeText } from '../../components/ui/fontScale';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { selectMoods } from '../../library/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';

/** Fits the longest label, "Erschöpfung", at the default text size. */
const MIN_TILE_WIDTH = 90;

export function MoodGrid(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const moods = useAppSelector(selectMoods);
  const { isThrottled, requestDraw } = useDrawText();
  const isLargeText = useIsLargeText();
  const minWidth = MIN_TILE_WIDTH * useFontScale();

  function handleMoodPress(moodId: string): void {
    requestDraw({ moodId }, textId =>
      navigation.navigate('Message', { textId, moodId }),
    );
  }

  return (
    <View style={[styles.grid, isThrottled && styles.throttled]}>
      {moods.map(mood => (
        <Touchable
          key={mood.id}
          onPress={() => handleMoodPress(mood.id)}
          style={[
            styles.tile,
            { minWidth },
            isLargeText && styles.fullWidthTile,
          ]}
        >
          <View style={styles.badge}>
            <MoodIcon mood={mood} size={36} color="accent" />
          </View>
          <Text variant="callout" weight="500" align="center">
            {mood.labels[language]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  throttled: { pointerEvents: 'none' },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  fullWidthTile: {
    flexBasis: '100%',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  badge: {
    padding: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentWash,
  },
}));

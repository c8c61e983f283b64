import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { MoodIcon } from '../../components/moods/MoodIcon';
import { useDrawText } from '../../components/moods/useDrawText';
import { useFontScale, useIsLargeText } from '../../components/ui/fontScale';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Mood } from '../../library/bundleSchema';
import { selectMoods } from '../../library/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';

/** Fits the longest label, "Erschöpfung", at the default text size. */
const MIN_TILE_WIDTH = 102;

const MoodTile = memo(function MoodTileContent({
  mood,
  onPress,
}: {
  mood: Mood;
  onPress: (moodId: string) => void;
}): ReactElement {
  const styles = useStyles();
  const language = useAppSelector(selectLanguage);
  const isLargeText = useIsLargeText();
  const minWidth = MIN_TILE_WIDTH * useFontScale();
  return (
    <Touchable
      onPress={() => onPress(mood.id)}
      style={[styles.tile, isLargeText ? styles.fullWidthTile : { minWidth }]}
    >
      <View style={styles.badge}>
        <MoodIcon mood={mood} size={36} color="accent" />
      </View>
      <Text variant="callout" weight="500" align="center">
        {mood.labels[language]}
      </Text>
    </Touchable>
  );
});

export function MoodGrid(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const moods = useAppSelector(selectMoods);
  const { isThrottled, requestDraw } = useDrawText();
  const handleMoodPress = useCallback(
    (moodId: string) =>
      requestDraw({ moodId }, textId =>
        navigation.navigate('Message', { textId, moodId }),
      ),
    [navigation, requestDraw],
  );
  return (
    <View style={[styles.grid, isThrottled && styles.throttled]}>
      {moods.map(mood => (
        <MoodTile key={mood.id} mood={mood} onPress={handleMoodPress} />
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

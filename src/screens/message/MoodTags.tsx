import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MoodIcon } from '../../components/moods/MoodIcon';
import { Text } from '../../components/ui/Text';
import { selectMoods } from '../../library/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

export function MoodTags({
  moodIds,
}: {
  moodIds: string[];
}): ReactElement | null {
  const styles = useStyles();
  const language = useAppSelector(selectLanguage);
  const moods = useAppSelector(selectMoods).filter(mood =>
    moodIds.includes(mood.id),
  );
  if (moods.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {moods.map(mood => (
        <View key={mood.id} style={styles.tag}>
          <MoodIcon mood={mood} size={18} color="accent" />
          <Text variant="footnote" weight="600" color="accent">
            {mood.labels[language]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentWash,
  },
}));

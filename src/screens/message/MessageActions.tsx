import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFavorite } from '../../components/library/useFavorite';
import { useIsLargeText } from '../../components/ui/fontScale';
import { Icon } from '../../components/ui/Icon';
import type { IconName } from '../../components/ui/iconPaths';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { StackScreenProps } from '../../navigation/routes';
import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

interface ActionButtonProps {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  filled?: boolean;
  onPress: () => void;
}

/** With large text only the icon shows, to leave the screen to the verse. */
function ActionButton({
  icon,
  label,
  spokenLabel = label,
  filled,
  onPress,
}: ActionButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.button}>
      <Icon
        name={icon}
        color="accent"
        filled={filled}
        size={isLargeText ? 28 : 22}
      />
      {!isLargeText && (
        <Text variant="footnote" weight="500" color="accent" align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function MessageActions({
  textId,
  moodId,
}: {
  textId: string;
  moodId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation<StackScreenProps<'Message'>['navigation']>();
  const { isFavorite, actionLabel, toggleFavorite } = useFavorite(textId);

  function openEditor(): void {
    const { name, params = {} } = navigation.getState().routes.at(-2) ?? {};
    const wasOpenedFromEditor =
      name === 'JournalEditor' &&
      'textId' in params &&
      params.textId === textId;
    if (wasOpenedFromEditor) {
      navigation.goBack();
    } else {
      navigation.navigate('JournalEditor', { textId, moodId });
    }
  }

  return (
    <View style={[styles.row, { borderColor: colors.hairline }]}>
      <ActionButton
        icon="heart"
        label={t('library.actions.favorite')}
        spokenLabel={actionLabel}
        filled={isFavorite}
        onPress={toggleFavorite}
      />
      <ActionButton
        icon="share"
        label={t('library.actions.share')}
        onPress={() => navigation.navigate('ShareComposer', { textId })}
      />
      <ActionButton
        icon="journal"
        label={t('library.actions.addToJournal')}
        onPress={openEditor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin puts the border at the edge of the scrolling content.
  row: {
    flexDirection: 'row',
    marginTop: -SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
  button: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
  },
});

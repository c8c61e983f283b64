import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectIsTextLocked } from '../../library/access';
import type { LibraryText } from '../../library/bundleSchema';
import { selectCitation } from '../../library/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TextRowProps {
  text: LibraryText;
  /** Shown after the citation, such as the mood that the text was drawn for. */
  caption?: string;
  /** An icon button beside the row. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** Shows the whole translation, since a truncated verse can change its meaning. */
export function TextRow({
  text,
  caption,
  trailing,
  onPress,
}: TextRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const citation = useAppSelector(state => selectCitation(state, text.source));
  const isLocked = useAppSelector(state => selectIsTextLocked(state, text));
  return (
    <View>
      <Touchable onPress={onPress} style={styles.content}>
        <View
          style={[
            styles.header,
            trailing !== undefined && styles.headerBesideButton,
          ]}
        >
          <Text
            variant="footnote"
            weight="600"
            color="accent"
            style={styles.wrapping}
          >
            {citation}
          </Text>
          {caption !== undefined && (
            <Text
              variant="footnote"
              color="secondaryText"
              style={styles.wrapping}
            >
              {caption}
            </Text>
          )}
        </View>
        {isLocked ? (
          <View style={styles.lockLine}>
            <Icon name="lock" size={16} color="secondaryText" />
            <Text
              variant="callout"
              color="secondaryText"
              style={styles.wrapping}
            >
              {t('library.locked.row')}
            </Text>
          </View>
        ) : (
          <Text variant="callout">{text.translations[language]}</Text>
        )}
        {text.modelTranslated && !isLocked && (
          <Text variant="caption" color="secondaryText">
            {t('library.citation.modelTranslated')}
          </Text>
        )}
      </Touchable>
      {trailing !== undefined && (
        <View style={styles.trailing}>{trailing}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  headerBesideButton: { paddingRight: SPACING.xxl },
  wrapping: { flexShrink: 1, maxWidth: '100%' },
  lockLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  trailing: { position: 'absolute', top: 2, right: SPACING.xs },
});

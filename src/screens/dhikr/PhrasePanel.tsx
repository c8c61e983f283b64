import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { ArabicText } from '../../components/ui/ArabicText';
import { Text } from '../../components/ui/Text';
import type { DhikrPhrase } from '../../dhikr/sets';
import { formatSource } from '../../library/formatSource';
import { getArabic, getArabicFont, getTranslation } from '../../library/quote';
import { selectBundle } from '../../library/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { createThemedStyles } from '../../theme/theme';
import { GUTTER, SPACING } from '../../theme/tokens';

/** The phrases that users know by a name in Latin letters. */
const NAMED_PHRASE_IDS = [
  'subhanallah',
  'alhamdulillah',
  'allahu-akbar',
] as const;

const MAX_SHORT_ARABIC_LENGTH = 50;
const MIN_TALL_WINDOW_HEIGHT = 700;
const ARABIC_SIZES = {
  tallWindow: { short: 34, long: 26 },
  compactWindow: { short: 26, long: 20 },
};

/** Memoized, so that a tap renders only the ring. */
export const PhrasePanel = memo(function PhrasePanelContent({
  phrase,
}: {
  phrase: DhikrPhrase;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useAppSelector(selectLanguage);
  const bundle = useAppSelector(selectBundle);
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const sizes = ARABIC_SIZES[isTallWindow ? 'tallWindow' : 'compactWindow'];
  const arabic = getArabic(phrase);
  const namedId = NAMED_PHRASE_IDS.find(id => id === phrase.id);
  const { citation, credit } = formatSource(phrase, language, bundle);
  return (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={
        isTallWindow ? styles.tallContent : styles.compactContent
      }
    >
      <ArabicText
        font={getArabicFont(phrase)}
        size={
          arabic.length <= MAX_SHORT_ARABIC_LENGTH ? sizes.short : sizes.long
        }
        align="center"
      >
        {arabic}
      </ArabicText>
      {namedId && (
        <Text variant="headline" align="center">
          {t(`dhikr.names.${namedId}`)}
        </Text>
      )}
      <Text variant={isTallWindow ? 'body' : 'callout'} align="center">
        {getTranslation(phrase, language)}
      </Text>
      <Text
        variant={isTallWindow ? 'footnote' : 'caption'}
        color="secondaryText"
        align="center"
      >
        {`${citation}\n${credit}`}
      </Text>
    </ScrollView>
  );
});

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexGrow: 0,
    flexShrink: 1,
    marginHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  tallContent: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  compactContent: {
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
}));

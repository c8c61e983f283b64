import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSource } from '../../library/formatSource';
import {
  getArabic,
  getArabicFont,
  getTranslation,
  type Quote,
} from '../../library/quote';
import { selectBundle } from '../../library/selectors';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/tokens';
import { ArabicText } from '../ui/ArabicText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

/** A longer translation is set at the regular size, so that it starts on the first screen. */
const MAX_LARGE_LENGTH = 280;

interface QuoteCardProps {
  quote: Quote;
  title?: string;
  /** Icon buttons, shown opposite the title. */
  actions?: ReactNode;
  /** `large` is for a card that is the focus of its screen. */
  size?: 'regular' | 'large';
}

export function QuoteCard({
  quote,
  title,
  actions,
  size = 'regular',
}: QuoteCardProps): ReactElement {
  const language = useAppSelector(selectLanguage);
  const bundle = useAppSelector(selectBundle);
  const { citation, credit } = formatSource(quote, language, bundle);
  const translation = getTranslation(quote, language);
  const isLarge = size === 'large' && translation.length <= MAX_LARGE_LENGTH;
  return (
    <Card>
      {(title !== undefined || actions !== undefined) && (
        <View style={styles.header}>
          {title !== undefined && (
            <Text role="heading" weight="600" style={styles.title}>
              {title}
            </Text>
          )}
          <View style={styles.actions}>{actions}</View>
        </View>
      )}
      <ArabicText font={getArabicFont(quote)} size={isLarge ? 26 : 22}>
        {getArabic(quote)}
      </ArabicText>
      <Text selectable variant={isLarge ? 'reading' : 'body'}>
        {translation}
      </Text>
      <Divider />
      <View style={styles.source}>
        <Text variant="footnote" weight="600" color="accent" testID="citation">
          {citation}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {credit}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.md,
  },
  title: { maxWidth: '100%' },
  // The negative margins align the icons, not their touch targets, with the card's padding.
  actions: {
    flexDirection: 'row',
    marginLeft: 'auto',
    marginRight: -SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  source: { gap: 2 },
});

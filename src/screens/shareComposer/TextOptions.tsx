import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { useFontScale } from '../../components/ui/fontScale';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { TEXT_SIZES, type TextSize } from '../../share/imageLayout';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING, type TextVariant } from '../../theme/tokens';

const SAMPLE_VARIANTS: Record<TextSize, TextVariant> = {
  small: 'footnote',
  medium: 'headline',
  large: 'title',
};

/** With less width than this beside the sizes, the switch wraps to its own line. */
const SOURCE_SWITCH_WIDTH = 148;

interface TextOptionsProps {
  textSize: TextSize;
  showsSource: boolean;
  onChangeTextSize: (textSize: TextSize) => void;
  onChangeShowsSource: (showsSource: boolean) => void;
}

export function TextOptions({
  textSize,
  showsSource,
  onChangeTextSize,
  onChangeShowsSource,
}: TextOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <Card style={styles.options}>
      <View
        role="radiogroup"
        aria-label={t('share.textSize')}
        style={styles.sizes}
      >
        {TEXT_SIZES.map(size => (
          <Touchable
            key={size}
            role="radio"
            aria-checked={size === textSize}
            aria-label={t(`share.textSizes.${size}`)}
            onPress={() => onChangeTextSize(size)}
            style={[styles.size, size === textSize && styles.checked]}
          >
            <Text
              variant={SAMPLE_VARIANTS[size]}
              weight="600"
              color={size === textSize ? 'accent' : 'secondaryText'}
              maxScale={1.5}
            >
              A
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={[styles.source, { width: SOURCE_SWITCH_WIDTH * fontScale }]}>
        <SwitchRow
          title={t('share.source')}
          checked={showsSource}
          onChange={onChangeShowsSource}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 0 },
  sizes: {
    flexGrow: 1,
    flexDirection: 'row',
    padding: SPACING.xs,
    paddingRight: 0,
  },
  size: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card - SPACING.xs,
    borderWidth: 1,
    borderColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  source: { flexGrow: 1, maxWidth: '100%' },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { adSlot as releaseSlot } from '../../native/adSlot';
import { Text } from '../../src/components/ui/Text';
import type { BannerProps } from '../../src/services/adSlot';
import { createThemedStyles } from '../../src/theme/theme';
import { RADIUS, SPACING } from '../../src/theme/tokens';
import type { ControlRegistry } from '../controls';
import { useControl } from '../panel/useControl';
import type { AdSlotState } from './adSlot';

export function StandInBanner({
  controls,
  personalized,
}: BannerProps & { controls: ControlRegistry }): ReactElement {
  const styles = useStyles();
  const [{ banner }] = useControl<AdSlotState>(controls, 'adSlot');
  if (banner === 'release') {
    return <releaseSlot.Banner personalized={personalized} />;
  }
  return (
    <View style={styles.placeholder}>
      <Text variant="footnote" color="secondaryText" align="center">
        {personalized
          ? 'Ad placeholder: personalized, with an identifier'
          : 'Ad placeholder: non-personalized'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  placeholder: {
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));

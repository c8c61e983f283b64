import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { BackgroundArtwork } from '../../components/share/BackgroundArtwork';
import { Deferred } from '../../components/ui/Deferred';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { selectLimits } from '../../premium/selectors';
import {
  BACKGROUNDS,
  isBackgroundLocked,
  type Background,
} from '../../share/backgrounds';
import { useAppSelector } from '../../state/hooks';
import { createThemedStyles } from '../../theme/theme';
import { GUTTER, RADIUS, SPACING } from '../../theme/tokens';

const THUMBNAIL_SIZE = 56;
const RING_WIDTH = 2;

interface BackgroundPickerProps {
  value: Background;
  onChange: (background: Background) => void;
}

export function BackgroundPicker({
  value,
  onChange,
}: BackgroundPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const limits = useAppSelector(selectLimits);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
    >
      <View
        role="radiogroup"
        aria-label={t('share.background')}
        style={styles.options}
      >
        {BACKGROUNDS.map(background => {
          const name = t(`share.backgrounds.${background.id}`);
          const isLocked = isBackgroundLocked(background, limits);
          const isChecked = background.id === value.id;
          return (
            <Touchable
              key={background.id}
              role="radio"
              aria-checked={isChecked}
              aria-label={
                isLocked ? t('share.lockedBackground', { name }) : name
              }
              onPress={() => onChange(background)}
              style={[styles.option, isChecked && styles.checked]}
            >
              <View aria-hidden style={styles.thumbnail}>
                <View style={styles.artwork}>
                  <Deferred>
                    <BackgroundArtwork
                      id={background.id}
                      width={THUMBNAIL_SIZE}
                    />
                  </Deferred>
                </View>
                {isLocked && (
                  <View style={styles.lock}>
                    <Icon name="lock" size={12} />
                  </View>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -GUTTER,
    marginVertical: -SPACING.xs,
  },
  options: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: GUTTER },
  option: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.control + 2 * RING_WIDTH,
    borderColor: colors.page,
  },
  checked: { borderColor: colors.accent },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  // The scenery of each background is at its bottom.
  artwork: { position: 'absolute', bottom: 0 },
  lock: {
    alignSelf: 'flex-end',
    margin: SPACING.xs,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));

import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/theme';
import {
  CONTENT_COLUMN,
  GUTTER,
  MOTION_DURATION_MS,
  RADIUS,
  SPACING,
} from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useReducedMotion } from './useReducedMotion';

const SLIDE_DISTANCE = 160;

interface SheetProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet. It closes at once, since iOS cannot present while it dismisses. */
export function Sheet({
  visible,
  ...panelProps
}: SheetProps): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel
        slideDistance={isMotionReduced ? 0 : SLIDE_DISTANCE}
        {...panelProps}
      />
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  children,
  slideDistance,
}: Omit<SheetProps, 'visible'> & { slideDistance: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(slideDistance));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: MOTION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  return (
    <View style={[styles.backdrop, { paddingTop: insets.top }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={styles.dismissArea}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { transform: [{ translateY }] }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="headline" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.xl },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: SPACING.xxl },
  panel: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingLeft: SPACING.xl,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
}));

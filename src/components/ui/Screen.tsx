import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/theme';
import { CONTENT_COLUMN, GUTTER, SPACING } from '../../theme/tokens';
import { ScreenHeader } from './ScreenHeader';
import { ToastOutlet } from './Toast';

interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  headerActions?: ReactNode;
  /** Shows Close instead of Back. */
  modal?: boolean;
  /** Stays above the keyboard, the tab bar and the home indicator. */
  footer?: ReactNode;
  /** Set to false for a screen with its own list, padded by `useBottomInset`. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The height that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? insets.bottom;
}

export function Screen({
  title,
  headerActions,
  modal = false,
  footer,
  scrollable = true,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const stackKind = modal ? 'modal' : 'stack';
  const contentBottom = (footer ? 0 : bottomInset) + SPACING.lg;

  return (
    // Edge-to-edge Android does not resize for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {title !== undefined && (
        <ScreenHeader
          kind={isTab ? 'tab' : stackKind}
          title={title}
          actions={headerActions}
        />
      )}
      <View style={styles.body}>
        {scrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: contentBottom },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.staticContent}>{children}</View>
        )}
        <ToastOutlet bottom={contentBottom} />
      </View>
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  scrollContent: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
  },
  staticContent: { ...CONTENT_COLUMN, flex: 1 },
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
  },
}));

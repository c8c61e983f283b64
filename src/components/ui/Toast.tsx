import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { GUTTER, RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { announceMessage } from './announceMessage';
import { Text } from './Text';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 50;

type ShowToast = (message: string) => void;

const MessageContext = createContext<string | undefined>(undefined);
const ShowToastContext = createContext<ShowToast>(() => {});

export function useToast(): ShowToast {
  return useContext(ShowToastContext);
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  // An object, so that a repeated message restarts the timer.
  const [toast, setToast] = useState<{ message: string }>();

  const showToast = useCallback((message: string) => {
    setToast({ message });
    announceMessage(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs =
      BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <MessageContext value={toast?.message}>{children}</MessageContext>
    </ShowToastContext>
  );
}

/** Rendered by each screen, because an iOS modal covers views outside it. */
export function ToastOutlet({
  bottom,
}: {
  bottom: number;
}): ReactElement | null {
  const message = useContext(MessageContext);
  return message === undefined ? null : (
    <FocusedToast message={message} bottom={bottom} />
  );
}

function FocusedToast({
  message,
  bottom,
}: {
  message: string;
  bottom: number;
}): ReactElement | null {
  const styles = useStyles();
  if (!useIsFocused()) {
    return null;
  }
  return (
    <View style={[styles.container, { bottom }]}>
      <View style={styles.toast}>
        <Text role="status" variant="callout" color="page" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
}));

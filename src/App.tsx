import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ThemeProvider } from './components/ui/ThemeProvider';
import { ToastProvider, useToast } from './components/ui/Toast';
import { i18n } from './i18n/i18n';
import type { Runtime } from './runtime';
import { ErrorBoundary } from './screens/failure/ErrorBoundary';
import { FailureScreen } from './screens/failure/FailureScreen';
import { RootNavigator } from './screens/RootNavigator';
import { ServicesContext, useAppSelector } from './state/hooks';
import { selectLaunchStatus } from './state/launchSlice';
import { selectFailedWriteCount } from './storage/selectors';

interface AppProps {
  runtime: Runtime;
}

export function App({ runtime }: AppProps): ReactElement {
  useEffect(() => {
    runtime.start();
  }, [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={runtime.store}>
          <ServicesContext value={runtime.services}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <ToastProvider>
                  <FailedWriteToast />
                  <LaunchGate runtime={runtime} />
                </ToastProvider>
              </ThemeProvider>
            </I18nextProvider>
          </ServicesContext>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LaunchGate({ runtime }: AppProps): ReactElement | null {
  const status = useAppSelector(selectLaunchStatus);
  if (status === 'loading') {
    return null;
  }
  if (status !== 'ready') {
    return <FailureScreen failure={status} onRetry={runtime.start} />;
  }
  return (
    <ErrorBoundary>
      {hasRecovered => <RootNavigator ignoreLaunchLink={hasRecovered} />}
    </ErrorBoundary>
  );
}

/** Reports every failed write in one place, so that no screen can forget to. */
function FailedWriteToast(): null {
  const showToast = useToast();
  const failedWriteCount = useAppSelector(selectFailedWriteCount);
  useEffect(() => {
    if (failedWriteCount > 0) {
      showToast(i18n.t('common.writeFailed'));
    }
  }, [failedWriteCount, showToast]);
  return null;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/ui/EmptyState';
import type { LaunchFailure } from '../../state/launchSlice';
import { GUTTER } from '../../theme/tokens';

interface FailureScreenProps {
  failure: LaunchFailure | 'renderFailed';
  onRetry: () => void;
}

export function FailureScreen({
  failure,
  onRetry,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const retryAction =
    failure === 'newerFormat'
      ? undefined
      : { label: t(`common.failure.${failure}.action`), onPress: onRetry };
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="shield"
          title={t(`common.failure.${failure}.title`)}
          message={t(`common.failure.${failure}.message`)}
          action={retryAction}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: GUTTER },
});

import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { Text } from '../../src/components/ui/Text';
import { i18n } from '../../src/i18n/i18n';
import { useAppSelector } from '../../src/state/hooks';
import { selectLaunchStatus } from '../../src/state/launchSlice';
import { SPACING } from '../../src/theme/tokens';
import { AlertsSection } from './AlertsSection';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { CompassSection } from './CompassSection';
import { ContentSection } from './ContentSection';
import { DeviceSection } from './DeviceSection';
import { LocationSection } from './LocationSection';
import { LockSection } from './LockSection';
import type { SectionProps } from './sectionProps';
import { ShareSection } from './ShareSection';
import { WidgetsSection } from './WidgetsSection';

export function DevPanel(props: SectionProps): ReactElement {
  return (
    <StoreProvider store={props.runtime.store}>
      <I18nextProvider i18n={i18n}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            Stand-ins
          </Text>
          <ClockSection {...props} />
          <DeviceSection {...props} />
          <AfterLaunch>
            <LocationSection {...props} />
            <BillingSection {...props} />
            <AlertsSection {...props} />
            <WidgetsSection {...props} />
            <CompassSection {...props} />
            <LockSection {...props} />
            <ShareSection {...props} />
            <ContentSection {...props} />
          </AfterLaunch>
        </ScrollView>
      </I18nextProvider>
    </StoreProvider>
  );
}

function AfterLaunch({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector(selectLaunchStatus) === 'ready' && children;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});

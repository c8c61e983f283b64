import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { announceMessage } from '../../components/ui/announceMessage';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

const STEP_NAMES = ['language', 'city', 'method'] as const;

export type StepName = (typeof STEP_NAMES)[number];

interface StepLayoutProps {
  step: StepName;
  /** Shown above the title. */
  illustration?: ReactNode;
  footer?: ReactNode;
  /** Also handles Android's back button. */
  onBack?: () => void;
  children: ReactNode;
}

export function StepLayout({
  step,
  illustration,
  footer,
  onBack,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const stepNumber = STEP_NAMES.indexOf(step) + 1;
  const progressLabel = t('onboarding.progress', {
    step: stepNumber,
    total: STEP_NAMES.length,
  });

  useEffect(() => {
    announceMessage(progressLabel);
  }, [progressLabel]);

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen footer={footer}>
      <View style={styles.header}>
        <View style={styles.headerSide}>
          {onBack && (
            <IconButton
              icon="chevronLeft"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
        </View>
        <View
          accessible
          role="progressbar"
          aria-label={progressLabel}
          aria-valuemin={0}
          aria-valuemax={STEP_NAMES.length}
          aria-valuenow={stepNumber}
          style={styles.progress}
        >
          {STEP_NAMES.map((name, index) => (
            <View key={name} style={styles.progressSegment}>
              <ProgressBar fraction={index < stepNumber ? 1 : 0} />
            </View>
          ))}
        </View>
        <View style={styles.headerSide} />
      </View>
      {illustration}
      <View style={styles.introduction}>
        <Text role="heading" variant="largeTitle" align="center">
          {t(`onboarding.${step}.title`)}
        </Text>
        <Text color="secondaryText" align="center">
          {t(`onboarding.${step}.message`)}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  headerSide: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  progress: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  progressSegment: { width: SPACING.xxl },
  introduction: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});

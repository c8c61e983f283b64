import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { roundBearing } from '../../qibla/angles';
import type { QiblaTarget } from '../../qibla/guidance';
import { SPACING } from '../../theme/tokens';
import { Dial } from './Dial';
import { TurnInstruction } from './TurnInstruction';
import { useCompassStatus } from './useCompassStatus';

export function LiveCompass({
  bearing,
  declination,
}: QiblaTarget): ReactElement {
  const { t } = useTranslation();
  const status = useCompassStatus({ bearing, declination });
  const guidance = status.kind === 'live' ? status.guidance : undefined;
  return (
    <View style={styles.compass}>
      <View accessible>
        <Text variant="display" align="center" tabular>
          {`${roundBearing(bearing)}°`}
        </Text>
        <Text variant="footnote" color="secondaryText" align="center">
          {t('qibla.fromTrueNorth')}
        </Text>
      </View>
      <Dial
        // Remounts at the first reading, so that the dial does not animate from north.
        key={status.kind}
        bearing={bearing}
        heading={guidance?.heading ?? 0}
        isAligned={guidance?.isAligned ?? false}
      />
      <TurnInstruction status={status} />
      {guidance?.needsCalibration && (
        <Notice tone="warning" message={t('qibla.calibrationWarning')} />
      )}
      {status.kind === 'unavailable' && (
        <Notice
          message={t('qibla.manualInstructions', {
            degrees: roundBearing(bearing - declination),
          })}
        />
      )}
      {!guidance?.needsCalibration && (
        <Text variant="footnote" color="secondaryText" align="center">
          {t(
            status.kind === 'unavailable'
              ? 'qibla.unavailableHint'
              : 'qibla.usageHint',
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compass: { flexGrow: 1, gap: SPACING.md },
});

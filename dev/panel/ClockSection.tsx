import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/ui/Button';
import { TextField } from '../../src/components/ui/TextField';
import { selectCurrentMinute } from '../../src/state/deviceSlice';
import { useAppSelector } from '../../src/state/hooks';
import { isIsoDate } from '../../src/time/isoDate';
import { DAY_MS, HOUR_MS, type Instant } from '../../src/time/units';
import type { ClockState } from '../standIns/clock';
import { PanelSection } from './PanelSection';
import type { SectionProps } from './sectionProps';

const JUMPS_MS = {
  '−1 d': -DAY_MS,
  '−1 h': -HOUR_MS,
  '+1 h': HOUR_MS,
  '+1 d': DAY_MS,
};

/** Returns NaN for a date that is not ISO 8601, since 09.02.2027 is ambiguous. */
function parseTimestamp(text: string): Instant {
  return isIsoDate(text.slice(0, 10)) ? Date.parse(text) : NaN;
}

export function ClockSection({
  controls,
  runtime,
}: SectionProps): ReactElement {
  const currentMinute = useAppSelector(selectCurrentMinute);
  const [error, setError] = useState<string>();

  function setClock(instant: Instant): void {
    if (Number.isNaN(instant)) {
      setError('Use the form 2027-02-08T18:30+03:00');
      return;
    }
    setError(undefined);
    controls
      .get<ClockState>('clock')
      .set({ offsetMs: instant - Date.now(), frozenAt: null });
  }

  return (
    <PanelSection title="Clock">
      <TextField
        label="Date and time (Enter applies it)"
        placeholder={`${new Date(currentMinute).toISOString().slice(0, 16)}Z`}
        error={error}
        onSubmitEditing={event =>
          setClock(parseTimestamp(event.nativeEvent.text.trim()))
        }
      />
      <View style={styles.buttons}>
        {Object.entries(JUMPS_MS).map(([label, jumpMs]) => (
          <Button
            key={label}
            variant="plain"
            label={label}
            onPress={() => setClock(runtime.services.clock.now() + jumpMs)}
          />
        ))}
        <Button
          variant="plain"
          label="Now"
          onPress={() => setClock(Date.now())}
        />
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});

import { useState, type ReactElement } from 'react';
import { synchronizeAlerts } from '../../src/alerts/synchronize';
import { Button } from '../../src/components/ui/Button';
import { Row } from '../../src/components/ui/Row';
import { Text } from '../../src/components/ui/Text';
import type { ScheduledAlert } from '../../src/services/notifier';
import { formatClockTime } from '../../src/time/format';
import { getZonedDate } from '../../src/time/timeZone';
import type { NotifierState } from '../standIns/notifier';
import { OptionPicker } from './OptionPicker';
import { PanelSection } from './PanelSection';
import type { SectionProps } from './sectionProps';
import { useControl } from './useControl';

const COLLAPSED_ROW_COUNT = 3;
const PANEL_LOCALE = { tag: 'en', uses24HourClock: true };

const FLAGS = [
  ['allowsExactAlarms', 'Exact alarms (Android)'],
  ['isBatteryOptimized', 'Battery optimization (Android)'],
  ['hasBlockedChannel', 'Blocked channel (Android)'],
  ['failsScheduling', 'Scheduling fails'],
] as const;

function describeAlert(alert: ScheduledAlert): string {
  const { at, body, channel, deviceTimeZone, isExact } = alert;
  const date = getZonedDate(at, deviceTimeZone);
  const time = formatClockTime(at, deviceTimeZone, PANEL_LOCALE);
  return `${body}\n${date} ${time}, ${channel}, ${isExact ? 'exact' : 'inexact'}`;
}

export function AlertsSection({
  controls,
  runtime,
}: SectionProps): ReactElement {
  const [state, setState] = useControl<NotifierState>(controls, 'notifier');
  const [isExpanded, setIsExpanded] = useState(false);
  const { delivered, lastOpenedSettings, pending } = state;
  const rowCount = isExpanded ? pending.length : COLLAPSED_ROW_COUNT;

  // On a phone, returning from the system settings triggers this synchronization.
  function changeSystemSettings(changes: Partial<NotifierState>): void {
    setState(changes);
    runtime.store.dispatch(synchronizeAlerts());
  }

  return (
    <PanelSection title="Alerts">
      <OptionPicker
        label="Alert platform"
        options={['ios', 'android']}
        value={state.platform}
        onChange={platform => changeSystemSettings({ platform })}
      />
      <OptionPicker
        label="Alert permission"
        options={['undetermined', 'granted', 'denied']}
        value={state.permission}
        onChange={permission => changeSystemSettings({ permission })}
      />
      {FLAGS.map(([flag, label]) => (
        <OptionPicker
          key={flag}
          label={label}
          options={[true, false]}
          value={state[flag]}
          onChange={value => changeSystemSettings({ [flag]: value })}
        />
      ))}
      <Text variant="footnote" color="secondaryText">
        {pending.length} pending, {delivered.length} delivered. Last opened
        settings: {lastOpenedSettings ?? 'none'}. Press an alert to simulate a
        tap.
      </Text>
      {pending.slice(0, rowCount).map(alert => (
        <Row
          key={alert.id}
          title={alert.title}
          subtitle={describeAlert(alert)}
          onPress={() => setState({ tappedPath: alert.path })}
        />
      ))}
      {pending.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="plain"
          label={isExpanded ? 'Show fewer' : 'Show all'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </PanelSection>
  );
}

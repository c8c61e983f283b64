import type { ReactElement } from 'react';
import { useAppSelector } from '../../src/state/hooks';
import type { DeviceState } from '../standIns/device';
import type { NetworkState } from '../standIns/network';
import type { StorageState } from '../standIns/storage';
import { OptionPicker } from './OptionPicker';
import { PanelSection } from './PanelSection';
import type { SectionProps } from './sectionProps';
import { useControl } from './useControl';

export function DeviceSection({ controls }: SectionProps): ReactElement {
  const device = useAppSelector(state => state.device);
  const setDevice = controls.get<DeviceState>('device').set;
  const [network, setNetwork] = useControl<NetworkState>(controls, 'network');
  const [storage, setStorage] = useControl<StorageState>(controls, 'storage');
  return (
    <PanelSection title="Device">
      <OptionPicker
        label="Network"
        options={['online', 'slow', 'offline']}
        value={network.condition}
        onChange={condition => setNetwork({ condition })}
      />
      <OptionPicker
        label="App state"
        options={['active', 'inactive', 'background']}
        value={device.appState}
        onChange={appState => setDevice({ appState })}
      />
      <OptionPicker
        label="Time zone"
        options={['Europe/Istanbul', 'Europe/Berlin', 'America/Los_Angeles']}
        value={device.timeZone}
        onChange={timeZone => setDevice({ timeZone })}
      />
      <OptionPicker
        label="24-hour clock"
        options={[true, false]}
        value={device.uses24HourClock}
        onChange={uses24HourClock => setDevice({ uses24HourClock })}
      />
      <OptionPicker
        label="Text size"
        options={[1, 1.3, 2]}
        value={device.fontScale}
        onChange={fontScale => setDevice({ fontScale })}
      />
      <OptionPicker
        label="Storage failure"
        options={['none', 'writes', 'reads']}
        value={storage.failure}
        onChange={failure => setStorage({ failure })}
      />
    </PanelSection>
  );
}

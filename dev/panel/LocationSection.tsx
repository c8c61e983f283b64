import type { ReactElement } from 'react';
import { SAMPLE_POSITIONS } from '../sampleData/cities';
import type { GeoState } from '../standIns/geo';
import type { LocationState } from '../standIns/location';
import { OptionPicker } from './OptionPicker';
import { PanelSection } from './PanelSection';
import type { SectionProps } from './sectionProps';
import { useControl } from './useControl';

const POSITION_NAMES = Object.keys(
  SAMPLE_POSITIONS,
) as LocationState['position'][];

export function LocationSection({ controls }: SectionProps): ReactElement {
  const [location, setLocation] = useControl<LocationState>(
    controls,
    'location',
  );
  const [geo, setGeo] = useControl<GeoState>(controls, 'geo');
  return (
    <PanelSection title="Location">
      <OptionPicker
        label="GPS permission"
        options={['granted', 'denied', 'disabled']}
        value={location.permission}
        onChange={permission => setLocation({ permission })}
      />
      <OptionPicker
        label="GPS signal"
        options={['available', 'unavailable', 'hanging']}
        value={location.signal}
        onChange={signal => setLocation({ signal })}
      />
      <OptionPicker
        label="GPS position"
        options={POSITION_NAMES}
        value={location.position}
        onChange={position => setLocation({ position })}
      />
      <OptionPicker
        label="GPS accuracy in km"
        options={[2, 20, 200]}
        value={location.accuracyKm}
        onChange={accuracyKm => setLocation({ accuracyKm })}
      />
      <OptionPicker
        label="City and time zone lookup"
        options={['working', 'slow', 'failing']}
        value={geo.condition}
        onChange={condition => setGeo({ condition })}
      />
    </PanelSection>
  );
}

import type { ReactElement } from 'react';
import { StepperRow } from '../../src/components/ui/StepperRow';
import { normalizeDegrees } from '../../src/qibla/angles';
import type { CompassState } from '../standIns/compass';
import { OptionPicker } from './OptionPicker';
import { PanelSection } from './PanelSection';
import type { SectionProps } from './sectionProps';
import { useControl } from './useControl';

const STEP_DEGREES = 5;

export function CompassSection({ controls }: SectionProps): ReactElement {
  const [compass, setCompass] = useControl<CompassState>(controls, 'compass');

  function setHeading(degrees: number): void {
    setCompass({ magneticHeading: normalizeDegrees(degrees) });
  }

  return (
    <PanelSection title="Compass">
      <OptionPicker
        label="Magnetic heading"
        options={[0, 45, 90, 135, 180, 225, 270, 315]}
        value={compass.magneticHeading}
        onChange={setHeading}
      />
      <StepperRow
        title="Heading"
        valueLabel={`${compass.magneticHeading}°`}
        onStep={direction =>
          setHeading(compass.magneticHeading + direction * STEP_DEGREES)
        }
      />
      <OptionPicker
        label="Accuracy in degrees (null on Android)"
        options={[10, 40, null]}
        value={compass.accuracyDegrees}
        onChange={accuracyDegrees => setCompass({ accuracyDegrees })}
      />
      <OptionPicker
        label="Has a sensor (set before opening Qibla)"
        options={[true, false]}
        value={compass.hasSensor}
        onChange={hasSensor => setCompass({ hasSensor })}
      />
    </PanelSection>
  );
}

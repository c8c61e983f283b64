import type { ReactElement } from 'react';
import { Text } from '../../src/components/ui/Text';
import { isShareStandIn, type ShareState } from '../standIns/share';
import { OptionPicker } from './OptionPicker';
import { PanelSection } from './PanelSection';
import type { SectionProps } from './sectionProps';
import { useControl } from './useControl';

function ShareOptions({
  controls,
  controlName,
}: Pick<SectionProps, 'controls'> & { controlName: string }): ReactElement {
  const [state, setState] = useControl<ShareState>(controls, controlName);
  return (
    <>
      <OptionPicker
        label="Instagram installed"
        options={[true, false]}
        value={state.instagram}
        onChange={instagram => setState({ instagram })}
      />
      <OptionPicker
        label="WhatsApp installed"
        options={[true, false]}
        value={state.whatsapp}
        onChange={whatsapp => setState({ whatsapp })}
      />
      <OptionPicker
        label="Outcome"
        options={['shared', 'cancelled', 'failed']}
        value={state.outcome}
        onChange={outcome => setState({ outcome })}
      />
      <Text variant="footnote" color="secondaryText">
        Last target: {state.lastShare?.target ?? 'none'}
      </Text>
    </>
  );
}

export function ShareSection({
  controls,
  runtime,
}: SectionProps): ReactElement {
  const { share } = runtime.services;
  return (
    <PanelSection title="Sharing">
      {isShareStandIn(share) ? (
        <ShareOptions controls={controls} controlName={share.controlName} />
      ) : (
        <Text color="secondaryText">This device uses its own share sheet.</Text>
      )}
    </PanelSection>
  );
}

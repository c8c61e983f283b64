import type { ReactElement } from 'react';
import { Text } from '../../src/components/ui/Text';
import type { AuthenticatorState } from '../standIns/authenticator';
import { OptionPicker } from './OptionPicker';
import { PanelSection } from './PanelSection';
import type { SectionProps } from './sectionProps';
import { useControl } from './useControl';

export function LockSection({ controls }: SectionProps): ReactElement {
  const [authenticator, setAuthenticator] = useControl<AuthenticatorState>(
    controls,
    'authenticator',
  );
  return (
    <PanelSection title="Journal lock">
      <OptionPicker
        label="Result of the biometric prompt"
        options={['authenticated', 'denied', 'unavailable']}
        value={authenticator.result}
        onChange={result => setAuthenticator({ result })}
      />
      <Text variant="footnote" color="secondaryText">
        Prompts shown: {authenticator.promptCount}. App switcher preview:{' '}
        {authenticator.isPreviewHidden ? 'hidden' : 'visible'}.
      </Text>
    </PanelSection>
  );
}

import type {
  AuthenticationResult,
  Authenticator,
} from '../../src/services/authenticator';
import type { StandInContext } from './context';

export interface AuthenticatorState {
  /** The outcome of each prompt. */
  result: AuthenticationResult;
  promptCount: number;
  isPreviewHidden: boolean;
}

export function createAuthenticatorStandIn({
  controls,
}: StandInContext): Authenticator {
  const control = controls.create<AuthenticatorState>('authenticator', {
    result: 'authenticated',
    promptCount: 0,
    isPreviewHidden: false,
  });
  return {
    async authenticate() {
      control.set({ promptCount: control.get().promptCount + 1 });
      return control.get().result;
    },
    setPreviewHidden: isPreviewHidden => control.set({ isPreviewHidden }),
  };
}

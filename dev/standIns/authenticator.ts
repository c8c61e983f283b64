// SCAFFOLD
import type { Authenticator } from '../../src/services/authenticator';
import type { StandInContext } from './context';

export function createAuthenticatorStandIn(
  _context: StandInContext,
): Authenticator {
  return {} as Authenticator;
}

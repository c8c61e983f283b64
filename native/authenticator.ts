// SCAFFOLD
import type { Authenticator } from '../src/services/authenticator';

export const authenticator = {} as Authenticator;

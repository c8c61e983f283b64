// SCAFFOLD
import type { Compass } from '../src/services/compass';

export const compass = {} as Compass;

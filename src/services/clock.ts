import type { Instant } from '../time/units';

export interface Clock {
  now(): Instant;
}

// SCAFFOLD
import type { AdSlot } from '../src/services/adSlot';

export const adSlot = {} as AdSlot;

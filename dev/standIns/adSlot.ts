import { createElement, lazy, Suspense } from 'react';
import type { AdSlot } from '../../src/services/adSlot';
import type { StandInContext } from './context';

export interface AdSlotState {
  /** `placeholder` acts like an ad vendor's slot, which uses an identifier. */
  banner: 'placeholder' | 'release';
}

// Lazy, so that a runtime without screens does not load React Native.
const StandInBanner = lazy(async () => ({
  default: (await import('./StandInBanner')).StandInBanner,
}));

export function createAdSlotStandIn({ controls }: StandInContext): AdSlot {
  const control = controls.create<AdSlotState>('adSlot', {
    banner: 'placeholder',
  });
  return {
    get usesIdentifier(): boolean {
      return control.get().banner === 'placeholder';
    },
    Banner: props =>
      createElement(
        Suspense,
        null,
        createElement(StandInBanner, { ...props, controls }),
      ),
  };
}

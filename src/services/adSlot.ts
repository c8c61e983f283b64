import type { ComponentType } from 'react';

export interface BannerProps {
  /** False unless the user consented. The slot must then ask for non-personalised ads. */
  personalized: boolean;
}

export interface AdSlot {
  /** If true, `Banner` is not mounted until the user has granted or refused consent. */
  readonly usesIdentifier: boolean;
  readonly Banner: ComponentType<BannerProps>;
}

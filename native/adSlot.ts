import { PremiumBanner } from '../src/components/premium/PremiumBanner';
import type { AdSlot } from '../src/services/adSlot';

export const adSlot: AdSlot = { usesIdentifier: false, Banner: PremiumBanner };

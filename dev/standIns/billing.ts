// SCAFFOLD
import type { BillingService } from '../../src/services/billingService';
import type { StandInContext } from './context';

export function createBillingStandIn(_context: StandInContext): BillingService {
  return {} as BillingService;
}

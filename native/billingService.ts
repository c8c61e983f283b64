// SCAFFOLD
import type { BillingService } from '../src/services/billingService';

export const billingService = {} as BillingService;

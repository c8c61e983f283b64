// SCAFFOLD
export interface BillingService {}

import * as v from 'valibot';
import {
  ENTITLEMENT_STATUSES,
  FREE_ENTITLEMENT,
  PLANS,
  type Prices,
} from '../services/billingService';
import { timestampSchema } from '../storage/fieldSchemas';
import { defineDocument, type Table } from '../storage/table';

const cachedEntitlementSchema = v.object({
  status: v.picklist(ENTITLEMENT_STATUSES),
  plan: v.nullable(v.picklist(PLANS)),
  periodEnd: v.nullable(timestampSchema),
  customerEmail: v.nullable(v.string()),
  /** The time of the last conclusive answer from the store. */
  checkedAt: v.nullable(timestampSchema),
  /** The last recorded reading of the device clock since `checkedAt`. */
  clockReadAt: v.nullable(timestampSchema),
  /** How far the device clock has been set back in total since `checkedAt`. */
  clockRollbackMs: v.number(),
});

export type CachedEntitlement = v.InferOutput<typeof cachedEntitlementSchema>;

export const entitlementDocument = defineDocument<CachedEntitlement>({
  name: 'entitlement',
  schema: cachedEntitlementSchema,
  defaultValue: {
    ...FREE_ENTITLEMENT,
    checkedAt: null,
    clockReadAt: null,
    clockRollbackMs: 0,
  },
});

const priceSchema = v.object({ displayPrice: v.string(), amount: v.number() });

export const pricesDocument = defineDocument<{ lastKnown: Prices | null }>({
  name: 'prices',
  schema: v.object({
    lastKnown: v.nullable(
      v.object({ monthly: priceSchema, yearly: priceSchema }),
    ),
  }),
  defaultValue: { lastKnown: null },
});

const adSettingsSchema = v.object({
  adsConsent: v.picklist(['unasked', 'granted', 'refused']),
});

export type AdSettings = v.InferOutput<typeof adSettingsSchema>;

export const adSettingsDocument = defineDocument<AdSettings>({
  name: 'adSettings',
  schema: adSettingsSchema,
  defaultValue: { adsConsent: 'unasked' },
});

/** None defines `merge`: they belong to this device and its store account, so no export holds them. */
export const PREMIUM_TABLES: Table[] = [
  entitlementDocument,
  pricesDocument,
  adSettingsDocument,
];

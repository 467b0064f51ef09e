import { z } from 'zod';
import { PRODUCTS } from '../options';
import { createRequiredTextSchema, idSchema, instantSchema } from './fields';

const storeTransactionSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** The App Store transaction id, or the Google Play purchase token. */
  transactionId: createRequiredTextSchema(2048),
});
export type StoreTransaction = z.infer<typeof storeTransactionSchema>;

export const paymentSchema = z.union([storeTransactionSchema, z.object({ useCredit: z.literal(true) })], {
  error: 'must have platform ("ios" or "android") and transactionId, or useCredit: true',
});
export type Payment = z.infer<typeof paymentSchema>;

export const recordPurchaseRequestSchema = storeTransactionSchema.extend({
  product: z.enum(PRODUCTS),
  calendarId: idSchema,
});
export type RecordPurchaseRequest = z.infer<typeof recordPurchaseRequestSchema>;

export const recordPurchaseResultSchema = z.object({ outcome: z.enum(['applied', 'credited']) });
export type RecordPurchaseResult = z.infer<typeof recordPurchaseResultSchema>;

export const purchaseListSchema = z.object({
  purchases: z.array(
    z.object({ product: z.enum(PRODUCTS), calendarId: idSchema.nullable(), purchasedAt: instantSchema }),
  ),
  creditCounts: z.object({ send: z.int(), keep: z.int() }),
});
export type PurchaseList = z.infer<typeof purchaseListSchema>;

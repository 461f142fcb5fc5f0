import { z } from 'zod';
import { persistedStore } from './persisted-store';

const receiptsSchema = z.object({
  /** Oldest first. They outlast a sign-out, and wait for the account that paid. */
  unverified: z.array(
    z.object({ accountId: z.string(), receipt: z.string(), justBought: z.boolean() }),
  ),
});

export const useReceipts = persistedStore('receipts', receiptsSchema, { unverified: [] });

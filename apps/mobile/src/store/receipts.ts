import { persistedStore } from './persisted-store';

interface Receipts {
  /** Oldest first. They outlast a sign-out, and wait for the account that paid. */
  unverified: { accountId: string; receipt: string }[];
}

export const useReceipts = persistedStore<Receipts>('receipts', { unverified: [] });

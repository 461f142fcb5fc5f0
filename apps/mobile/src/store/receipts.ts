import { persistedStore } from './persisted-store';

interface Receipts {
  /** Oldest first. They outlast a sign-out, and wait for the account that paid. */
  unverified: { accountId: string; receipt: string; justBought: boolean }[];
}

export const useReceipts = persistedStore<Receipts>('receipts', { unverified: [] });

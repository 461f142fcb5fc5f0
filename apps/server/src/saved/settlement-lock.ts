import { sql } from 'drizzle-orm';
import type { Tx } from '../database/database.ts';

const KEY = sql`hashtext('settlement')`;

/** One batch is settled at a time, across all servers. */
export async function lockSettlement(tx: Tx): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${KEY})`);
}

/** For other work on many saved picks, which could otherwise deadlock with a batch. */
export async function waitOutSettlement(tx: Tx): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${KEY})`);
}

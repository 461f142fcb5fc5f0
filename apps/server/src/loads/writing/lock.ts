import { sql } from 'drizzle-orm';
import type { Tx } from '../../database/database.ts';

/** Whatever writes loaded data takes turns, whichever process it runs in. */
export async function takeTurn(tx: Tx): Promise<void> {
  // Compiling these short queries would take longer than running them.
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext('load')), set_config('jit', 'off', true)`,
  );
}

import { eq } from 'drizzle-orm';
import type { Tx } from '../database/database.ts';
import { users } from '../database/schema/accounts.ts';
import { ApiError } from '../http/api-error.ts';

export const notSignedIn = () => new ApiError('not_signed_in', 'Sign in to continue.');

/** Makes one account's writes take turns, on every server, so that its limits hold. */
export async function lockAccount(tx: Tx, userId: string) {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw notSignedIn();
  return user;
}

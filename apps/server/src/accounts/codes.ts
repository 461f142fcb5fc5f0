import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LENGTH } from '@overline/core/api/accounts';
import { MINUTE } from '@overline/core/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Db } from '../database/database.ts';
import { signInCodes } from '../database/schema/accounts.ts';

export const CODE_MINUTES = 10;
const MOST_TRIES = 5;

/** There are only a million codes, so a fast hash would hide nothing. */
async function hashCode(code: string, salt: string): Promise<string> {
  const key = await promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);
  return key.toString('base64url');
}

export function newCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Takes the place of the address's earlier code. */
export async function storeCode(db: Db, email: string, code: string): Promise<void> {
  const salt = randomBytes(16).toString('base64url');
  const codeHash = await hashCode(code, salt);
  const row = { email, salt, codeHash, tries: 0, expiresAt: Date.now() + CODE_MINUTES * MINUTE };
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
}

/** True once for the right code. A try counts before it is judged, so simultaneous ones gain nothing. */
export async function redeemCode(db: Db, email: string, code: string): Promise<boolean> {
  const { tries, expiresAt, salt, codeHash } = signInCodes;
  const own = eq(signInCodes.email, email);
  const [live] = await db
    .update(signInCodes)
    .set({ tries: sql`${tries} + 1` })
    .where(and(own, lt(tries, MOST_TRIES), gt(expiresAt, Date.now())))
    .returning({ salt });
  if (!live) return false;
  const given = await hashCode(code, live.salt);
  const { rowCount } = await db.delete(signInCodes).where(and(own, eq(codeHash, given)));
  return rowCount === 1;
}

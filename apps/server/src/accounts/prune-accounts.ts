import { DAY } from '@overline/core/time';
import { lt } from 'drizzle-orm';
import type { Db } from '../database/database.ts';
import { rateLimits, sessions, signInCodes } from '../database/schema/accounts.ts';
import { notices } from '../database/schema/saved.ts';

const NOTICE_LIFE = 30 * DAY;

/** Notices are dated in data time, and the rest in real time. */
export async function pruneAccounts(db: Db, dataTime: number): Promise<void> {
  const now = Date.now();
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now));
  await db.delete(notices).where(lt(notices.createdAt, dataTime - NOTICE_LIFE));
}

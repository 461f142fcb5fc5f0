import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { unlockedSports } from '@overline/core/accounts/plans';
import { DAY } from '@overline/core/time';
import { eq, sql } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { entitlements, sessions } from '../database/schema/accounts.ts';
import type { Caller } from '../http/route.ts';

const SESSION_LIFE = 180 * DAY;

@Injectable()
export class Sessions {
  private readonly lookUp;

  constructor(private readonly database: Database) {
    this.lookUp = database.db
      .select({
        userId: sessions.userId,
        held: { plan: entitlements.plan, endsAt: entitlements.endsAt },
      })
      .from(sessions)
      .leftJoin(entitlements, eq(entitlements.userId, sessions.userId))
      .where(
        sql`${sessions.tokenHash} = ${sql.placeholder('tokenHash')} and ${sessions.expiresAt} > now()`,
      )
      .prepare('caller');
  }

  /** Returns the new session's token, which is stored only as a hash. */
  async open(userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = Date.now() + SESSION_LIFE;
    await this.database.db
      .insert(sessions)
      .values({ tokenHash: hash('sha256', token), userId, expiresAt });
    return token;
  }

  async callerOf(token: string): Promise<Caller | null> {
    const tokenHash = hash('sha256', token);
    const rows = await this.lookUp.execute({ tokenHash });
    if (!rows[0]) return null;
    const plans = rows.flatMap(({ held }) => held ?? []);
    return { userId: rows[0].userId, tokenHash, unlocked: unlockedSports(plans, Date.now()) };
  }
}

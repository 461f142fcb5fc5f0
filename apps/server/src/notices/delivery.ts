import { Injectable } from '@nestjs/common';
import { eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { userLanguage } from '../accounts/accounts.ts';
import { Database, type Db } from '../database/database.ts';
import { sessions, users } from '../database/schema/accounts.ts';
import { deliveries, notices, savedPicks } from '../database/schema/saved.ts';
import { callOutside } from '../outside-call.ts';
import { Push } from '../services.ts';
import { showNotice } from './notices.ts';

const AT_ONCE = 100;
/** The wait doubles from half a minute, so the last try comes some 17 hours after the first. */
const MOST_TRIES = 12;

/** A row that is locked is being sent by another server, or deleted. */
function unlocked(db: Db, where: SQL) {
  return db
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(where)
    .orderBy(deliveries.dueAt)
    .limit(AT_ONCE)
    .for('update', { skipLocked: true });
}

/** Claims deliveries by setting their next try, so that one lost in a crash comes due again. */
async function claimDue(db: Db) {
  const claimed = await db
    .update(deliveries)
    .set({
      tries: sql`${deliveries.tries} + 1`,
      dueAt: sql`now() + interval '30 seconds' * 2 ^ ${deliveries.tries}`,
    })
    .where(sql`${deliveries.id} = any(array${unlocked(db, lte(deliveries.dueAt, sql`now()`))})`)
    .returning({ id: deliveries.id });
  if (!claimed.length) return [];
  const ids = claimed.map(({ id }) => id);
  return db
    .select({
      id: deliveries.id,
      tries: deliveries.tries,
      pushToken: sessions.pushToken,
      wanted: users.notifyResults,
      language: userLanguage,
      notice: notices,
      pick: savedPicks,
    })
    .from(deliveries)
    .innerJoin(sessions, eq(sessions.tokenHash, deliveries.tokenHash))
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(notices, eq(notices.id, deliveries.noticeId))
    .innerJoin(savedPicks, eq(savedPicks.id, notices.savedPickId))
    .where(inArray(deliveries.id, ids))
    .orderBy(notices.sequence);
}

type Claimed = Awaited<ReturnType<typeof claimDue>>[number];

/** Pushes notices to phones. Nothing here changes a saved pick. */
@Injectable()
export class Delivery {
  constructor(
    private readonly database: Database,
    private readonly push: Push,
  ) {}

  async run(): Promise<void> {
    const { db } = this.database;
    for (let due = await claimDue(db); due.length; due = await claimDue(db)) {
      const sent = await Promise.allSettled(due.map((delivery) => this.send(delivery)));
      const done = due
        .filter(({ tries }, index) => sent[index]?.status === 'fulfilled' || tries >= MOST_TRIES)
        .map(({ id }) => id);
      // With the service down, the rest can wait for the next run.
      if (!done.length) return;
      await db
        .delete(deliveries)
        .where(inArray(deliveries.id, unlocked(db, inArray(deliveries.id, done))));
    }
  }

  private async send({ pushToken, wanted, language, notice, pick }: Claimed): Promise<void> {
    // A late "miss" must not arrive after the "hit" that corrected it.
    if (!pushToken || !wanted || notice.state !== pick.state) return;
    await callOutside('Push', () =>
      this.push.send(pushToken, showNotice({ notice, pick }), language),
    );
  }
}

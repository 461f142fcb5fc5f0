import { Injectable } from '@nestjs/common';
import type { ResponseOf } from '@overline/core/api/call';
import { NOTICES_AT_ONCE, type getNotices, type Notice } from '@overline/core/api/notices';
import { isoMoment } from '@overline/core/time';
import { and, eq, inArray, not } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { notices, savedPicks } from '../database/schema/saved.ts';
import { Clock } from '../services.ts';

interface NoticeRow {
  notice: typeof notices.$inferSelect;
  pick: typeof savedPicks.$inferSelect;
}

/** The grade is the notice's own: the pick's may have changed again since. */
export function showNotice({ notice, pick }: NoticeRow): Notice {
  const { id, savedPickId, name, state, actual, voidReason } = notice;
  const { sport, gameId, subjectId, market, side, line } = pick;
  const outcome = { gameId, subjectId, market, side, line };
  const createdAt = isoMoment(notice.createdAt);
  return { id, savedPickId, sport, name, ...outcome, state, actual, voidReason, createdAt };
}

const unseenBy = (userId: string) => and(eq(notices.userId, userId), not(notices.seen));

/** The notices that an open app collects. */
@Injectable()
export class Notices {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async unseen(userId: string): Promise<ResponseOf<typeof getNotices>> {
    const rows = await this.database.db
      .select({ notice: notices, pick: savedPicks })
      .from(notices)
      .innerJoin(savedPicks, eq(savedPicks.id, notices.savedPickId))
      .where(unseenBy(userId))
      .orderBy(notices.sequence)
      .limit(NOTICES_AT_ONCE);
    return { updatedAt: isoMoment(this.clock.now()), notices: rows.map(showNotice) };
  }

  async markSeen(userId: string, ids: string[]): Promise<void> {
    await this.database.db
      .update(notices)
      .set({ seen: true })
      .where(and(unseenBy(userId), inArray(notices.id, ids)));
  }
}

import type { ResponseOf } from '@overline/core/api/call';
import type { getTrackRecord } from '@overline/core/api/picks';
import { groupBy } from '@overline/core/collections';
import type { League } from '@overline/core/league/league';
import { pickRecord } from '@overline/core/settlement/record';
import type { Sport } from '@overline/core/sports';
import { addDays, easternDay } from '@overline/core/time';
import { and, desc, eq, gte, isNotNull } from 'drizzle-orm';
import { picks } from '../database/schema/picks.ts';
import { readGrader } from '../league/read-grades.ts';
import type { Snapshot } from '../league/snapshots.ts';

/** `seasons` reaches the start of the latest season even when it ended long ago. */
export const PERIOD_DAYS = { week: 7, month: 30, seasons: 730 };

const firstDay = (at: number, days: number) => addDays(easternDay(at), 1 - days);

/** The frozen picks of the last so many days, today included, graded and newest first. */
export async function readFrozenPicks(snapshot: Snapshot, league: League, days: number) {
  const { schedule } = league;
  const since = `${schedule.sport}-${firstDay(snapshot.at, days)}`;
  const rows = await snapshot.tx
    .select()
    .from(picks)
    .where(
      and(eq(picks.sport, schedule.sport), gte(picks.gameId, since), isNotNull(picks.frozenOdds)),
    )
    .orderBy(desc(picks.gameId));
  const gradeOf = await readGrader(snapshot, league, rows);
  return rows.map((pick) => {
    const { day, season } = schedule.knownGame(pick.gameId);
    const { state } = gradeOf(pick);
    return { day, season, state, market: pick.market, odds: pick.frozenOdds ?? 0 };
  });
}

function periodView(frozen: Awaited<ReturnType<typeof readFrozenPicks>>) {
  const byMarket = [...groupBy(frozen, ({ market }) => market)];
  const byDay = [...groupBy(frozen, ({ day }) => day)];
  return {
    total: pickRecord(frozen),
    markets: byMarket
      .sort(([, a], [, b]) => b.length - a.length)
      .map(([market, own]) => ({ market, ...pickRecord(own) })),
    days: byDay.map(([day, own]) => ({ day, ...pickRecord(own) })),
  };
}

export async function trackRecordView(
  snapshot: Snapshot,
  sport: Sport,
): Promise<ResponseOf<typeof getTrackRecord>> {
  const frozen = await readFrozenPicks(snapshot, await snapshot.league(sport), PERIOD_DAYS.seasons);
  const within = (days: number) => {
    const since = firstDay(snapshot.at, days);
    return periodView(frozen.filter(({ day }) => day >= since));
  };
  return {
    updatedAt: snapshot.updatedAt(sport),
    week: within(PERIOD_DAYS.week),
    month: within(PERIOD_DAYS.month),
    season: periodView(frozen.filter(({ season }) => season === frozen[0]?.season)),
  };
}

import { freePicks } from '@overline/core/accounts/gating';
import type { QueryOf, ResponseOf } from '@overline/core/api/call';
import type { getPicks } from '@overline/core/api/picks';
import { pickRecord } from '@overline/core/settlement/record';
import { isoMoment } from '@overline/core/time';
import type { Snapshot } from '../league/snapshots.ts';
import { freeNow } from './pick-access.ts';
import { shownList } from './shown-picks.ts';
import { PERIOD_DAYS, readFrozenPicks } from './track-record.view.ts';

export async function picksView(
  snapshot: Snapshot,
  { sport, date }: QueryOf<typeof getPicks>,
  premium: boolean,
): Promise<ResponseOf<typeof getPicks>> {
  const league = await snapshot.league(sport);
  const { list, picks: all } = await shownList(snapshot, league, date);
  let picks = premium ? all : freePicks(all);
  if (date && !premium) {
    // A football pick can be free on one day's list and locked on the next.
    const present = await freeNow(snapshot, league);
    picks = picks.filter(({ id }) => present.get(id) ?? true);
  }
  const [nextGame] = league.schedule.upcoming;
  return {
    updatedAt: list ? isoMoment(list.publishedAt) : snapshot.updatedAt(sport),
    day: list?.day ?? null,
    picks,
    lockedCount: all.length - picks.length,
    open: all.some(({ game }) => game.state === 'scheduled'),
    nextGameAt: nextGame ? isoMoment(nextGame.startAt) : null,
    seasonOver: !league.schedule.weekAhead().length,
    monthRecord: pickRecord(await readFrozenPicks(snapshot, league, PERIOD_DAYS.month)),
  };
}

import { remember } from '@overline/core/collections';
import { rankDefenses, type DefenseRank } from '@overline/core/league/defense';
import type { Market } from '@overline/core/markets';
import type { Position } from '@overline/core/sports';
import { readTotals } from '../league/read-totals.ts';
import { sharedRead } from '../league/shared-read.ts';

/** Every defense's rank against any position and market, each worked out when first asked for. */
export const readDefenseTable = sharedRead('league', async ({ tx }, { schedule }) => {
  const { season, lastSeason } = schedule.averagesSeason();
  const games = schedule.games.filter((game) => game.season === season && schedule.result(game.id));
  const totals = await readTotals(tx, games);
  const ranked = new Map<string, DefenseRank[]>();
  const ranks = (position: Position, market: Market) =>
    remember(ranked, position + market, () =>
      rankDefenses(schedule, totals, { season, position, market }),
    );
  return { season, lastSeason, ranks };
});

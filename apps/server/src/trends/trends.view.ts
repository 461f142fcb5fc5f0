import { freeTrends } from '@overline/core/accounts/gating';
import type { ResponseOf } from '@overline/core/api/call';
import type { getTrends, TrendCard } from '@overline/core/api/trends';
import type { League } from '@overline/core/league/league';
import { bestPrice } from '@overline/core/odds/best-odds';
import { mainLine } from '@overline/core/odds/main-line';
import type { Sport } from '@overline/core/sports';
import { trendText } from '@overline/core/trends/sentences';
import { findTrends, type Trend } from '@overline/core/trends/trends';
import { readTeamOdds, type TeamOdds } from '../games/team-odds.ts';
import { gameRef } from '../league/refs.ts';
import type { Snapshot } from '../league/snapshots.ts';

function trendCard(league: League, odds: TeamOdds, trend: Trend): TrendCard {
  const { game, teamId, market, side, type } = trend;
  const quotes = odds.quotes(game, teamId, market);
  const line = mainLine(quotes);
  const price = line === null ? undefined : bestPrice(quotes, side, line);
  return {
    ...trend,
    id: `${teamId}-${type}`,
    text: trendText(trend),
    gameId: game.id,
    game: gameRef(league, game),
    line: price ? line : null,
    odds: price?.odds ?? null,
    book: price?.book ?? null,
    games: trend.games.map(({ season, teamId, usage, stats, ...shown }) => shown),
  };
}

export async function trendsView(
  snapshot: Snapshot,
  sport: Sport,
  premium: boolean,
): Promise<ResponseOf<typeof getTrends>> {
  const league = await snapshot.league(sport);
  const odds = await readTeamOdds(snapshot, league);
  const all = findTrends(league.schedule, (game) => odds.lines(game).homeSpread);
  const shown = premium ? all : freeTrends(all);
  return {
    updatedAt: snapshot.updatedAt(sport),
    trends: shown.map((trend) => trendCard(league, odds, trend)),
    lockedCount: all.length - shown.length,
    seasonOver: !league.schedule.weekAhead().length,
  };
}

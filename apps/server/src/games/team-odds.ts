import { groupBy } from '@overline/core/collections';
import { gameState, type Game } from '@overline/core/league/game';
import { TEAM_MARKETS, type Market } from '@overline/core/markets';
import { mainLine } from '@overline/core/odds/main-line';
import { quotesOn } from '@overline/core/odds/quotes';
import { and, between, inArray } from 'drizzle-orm';
import { oddsBoards } from '../database/schema/odds.ts';
import { readGameQuotes } from '../league/read-quotes.ts';
import { sharedRead } from '../league/shared-read.ts';

/** The moneylines, spreads and totals of the games to come. */
export const readTeamOdds = sharedRead('odds', async (snapshot, { schedule }) => {
  const since = `${schedule.sport}-${schedule.upcoming[0]?.day ?? 'none'}`;
  const everQuoted = await snapshot.tx
    .selectDistinct({ gameId: oddsBoards.gameId, market: oddsBoards.market })
    .from(oddsBoards)
    .where(
      and(
        between(oddsBoards.gameId, since, `${schedule.sport}-9`),
        inArray(oddsBoards.market, TEAM_MARKETS),
      ),
    );
  const marketsByGame = groupBy(everQuoted, ({ gameId }) => gameId);
  const games = schedule.upcoming.filter(({ id }) => marketsByGame.has(id));
  const standing = await readGameQuotes(snapshot, games, { markets: TEAM_MARKETS });

  const quotes = (game: Game, teamId: string, market: Market) =>
    quotesOn(standing.get(game.id), teamId, market);

  /** Before the start, a market that books have quoted shows their line or none, never an old one. */
  const line = (game: Game, market: Market, loaded: number | null) =>
    gameState(game, schedule.at) === 'scheduled' &&
    marketsByGame.get(game.id)?.some((quoted) => quoted.market === market)
      ? mainLine(quotes(game, game.homeId, market))
      : loaded;

  return {
    quotes,
    lines: (game: Game) => ({
      homeSpread: line(game, 'spread', game.homeSpread),
      total: line(game, 'total', game.total),
    }),
  };
});

export type TeamOdds = Awaited<ReturnType<typeof readTeamOdds>>;

import type { Team } from '@overline/core/teams/teams';
import type { Fixture } from '../league/fixtures.ts';
import { VENUES, type Box, type BoxLine, type Pair } from '../league/play.ts';

/** A game as its publisher knows it: announced, postponed or played. */
export interface GameNews {
  fixture: Fixture;
  season: number;
  week: number;
  postponed: boolean;
  result?: Pair<Box> & { homeSpread: number; total: number };
}

export interface PlayerGame extends BoxLine {
  game: GameNews;
  venue: (typeof VENUES)[number];
  team: Team;
  opponent: Team;
}

export function playerGames(games: GameNews[]): PlayerGame[] {
  return games.flatMap((game) =>
    VENUES.flatMap((venue) => {
      const team = game.fixture[venue];
      const opponent = game.fixture[venue === 'home' ? 'away' : 'home'];
      return (game.result?.[venue].lines ?? []).map(({ athlete, usage, stats }) => ({
        athlete,
        usage,
        stats,
        game,
        venue,
        team,
        opponent,
      }));
    }),
  );
}

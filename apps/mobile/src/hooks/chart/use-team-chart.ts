import type { ResponseOf } from '@overline/core/api/call';
import type { GameSide, getGame } from '@overline/core/api/games';
import { standingOffers } from '@overline/core/chart/lines';
import type { ChartSubject } from '@overline/core/chart/subject';
import { spreadFor } from '@overline/core/league/game';
import { TEAM_MARKETS } from '@overline/core/markets';
import { useMemo } from 'react';
import { useSavePick } from '../saved/use-save-pick';
import { useNow } from '../use-now';

/** Both teams of a game as the subjects of a chart, and the means to save one of their lines. */
export function useTeamChart({ game, home, away }: ResponseOf<typeof getGame>) {
  const now = useNow();
  const subjects = useMemo(() => {
    const subject = ({ teamId, games, offers }: GameSide): ChartSubject => ({
      sport: game.sport,
      season: game.season,
      log: games,
      markets: TEAM_MARKETS,
      telling: ['spread', 'total', 'moneyline'],
      teamId,
      teammates: [],
      game,
      offers: standingOffers(offers, game, now),
      closingLines: { spread: spreadFor(game, teamId, game.homeSpread), total: game.total },
    });
    return [subject(away), subject(home)] as const;
  }, [game, home, away, now]);
  return { game, subjects, saving: useSavePick() };
}

import type { GameRef } from '@overline/core/api/common';
import { involves, opponentOf, venueOf, type Venue } from '@overline/core/league/game';
import { teamById } from '@overline/core/teams/teams';
import type { Translate } from '../locales/translate';
import type { dateFormats } from './dates';

/** "@ NYK" on the road, "vs NYK" at home or at a neutral site. */
function opponent({ venue, opponentId }: { venue: Venue; opponentId: string }): string {
  return `${venue === 'away' ? '@' : 'vs'} ${teamById(opponentId).abbr}`;
}

/** "BOS @ NYK", or as one of the teams sees it, "@ NYK". */
function matchup(game: GameRef, teamId?: string | null): string {
  if (!teamId || !involves(game, teamId))
    return `${teamById(game.awayId).abbr} ${matchup(game, game.awayId)}`;
  return opponent({ venue: venueOf(game, teamId), opponentId: opponentOf(game, teamId) });
}

/** "BOS 110–104 NYK", once there is a score. */
function score({ awayId, awayScore, homeId, homeScore }: GameRef): string | null {
  if (awayScore === null || homeScore === null) return null;
  return `${teamById(awayId).abbr} ${awayScore}–${homeScore} ${teamById(homeId).abbr}`;
}

/** Joins the parts that are there: "G · BOS @ NYK". */
function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function gameFormats(t: Translate, dates: ReturnType<typeof dateFormats>) {
  const gameTime = ({ day, startAt, timeKnown }: GameRef) =>
    dates.onDay(day, timeKnown ? dates.time(startAt) : t('common.timeTbd'));
  return {
    opponent,
    matchup,
    score,
    dotted,
    /** "7:30 PM ET", "Sun 1:00 PM ET", "Sun Time TBD". */
    gameTime,
    /** "BOS @ NYK · 7:30 PM ET", or for one of the teams, "@ NYK · 7:30 PM ET". */
    game: (game: GameRef, teamId?: string | null) =>
      dotted(
        matchup(game, teamId),
        game.state === 'postponed' ? t('gameStates.postponed') : gameTime(game),
      ),
  };
}

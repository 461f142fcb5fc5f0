import type { Matchup } from '@overline/core/api/games';
import { spreadFor } from '@overline/core/league/game';
import { judge } from '@overline/core/samples/hit-rate';
import { teamById } from '@overline/core/teams/teams';
import type { Translate } from '../../locales/translate';
import { useFormat, type Format } from '../use-format';
import { useT } from '../use-t';
import { useShownState } from './use-shown-state';

/** "BUF −2.5", by the favorite. */
function spreadWords({ homeSpread, homeId, awayId }: Matchup, t: Translate, format: Format) {
  if (homeSpread === null) return null;
  if (homeSpread === 0) return t('games.even');
  const favorite = teamById(homeSpread < 0 ? homeId : awayId);
  return `${favorite.abbr} ${format.spread(-Math.abs(homeSpread))}`;
}

function coverWords(game: Matchup, homeMargin: number, t: Translate, format: Format) {
  if (game.homeSpread === null) return null;
  const verdict = judge(homeMargin, { market: 'spread', side: 'yes', line: game.homeSpread });
  if (verdict === 'push')
    return t('games.spreadPush', { line: spreadWords(game, t, format) ?? '' });
  const teamId = verdict === 'hit' ? game.homeId : game.awayId;
  const line = format.spread(spreadFor(game, teamId, game.homeSpread));
  return t('games.covered', { team: teamById(teamId).abbr, line });
}

function totalWords({ total: line }: Matchup, points: number, t: Translate) {
  if (line === null) return null;
  const verdict = judge(points, { market: 'total', side: 'over', line });
  if (verdict === 'push') return t('games.totalPush', { line });
  return t(verdict === 'hit' ? 'terms.over' : 'terms.under', { line });
}

/** A game's lines, or once it is final, how they ended. */
function linesWords(game: Matchup, t: Translate, format: Format): string {
  const { homeScore, awayScore, total } = game;
  const parts =
    homeScore === null || awayScore === null
      ? [spreadWords(game, t, format), total !== null && t('games.total', { line: total })]
      : [
          coverWords(game, homeScore - awayScore, t, format),
          totalWords(game, homeScore + awayScore, t),
        ];
  return format.dotted(...parts) || t('common.lineUnavailable');
}

function sideOf(game: Matchup, side: 'away' | 'home', format: Format) {
  const { wins, losses, ties } = game[`${side}Record`];
  const score = game[`${side}Score`];
  return {
    team: teamById(game[`${side}Id`]),
    record: format.record(wins, losses, ties),
    score,
    lost: score !== null && score < Math.max(game.homeScore ?? 0, game.awayScore ?? 0),
  };
}

export type TeamSide = ReturnType<typeof sideOf>;

const spoken = ({ team, score, record }: TeamSide) => `${team.name} ${score ?? `(${record})`}`;

/** All that a card or a header says of a game, as of this minute. */
export function useGameWords(game: Matchup) {
  const t = useT();
  const format = useFormat();
  const state = useShownState(game);
  const start = game.timeKnown ? format.time(game.startAt) : t('common.timeTbd');
  const away = sideOf(game, 'away', format);
  const home = sideOf(game, 'home', format);
  return {
    state,
    status: state === 'scheduled' ? start : t(`gameStates.${state}`),
    away,
    home,
    /** For screen readers. */
    teams: t(game.neutral ? 'games.versus' : 'games.at', {
      away: spoken(away),
      home: spoken(home),
    }),
    spread: spreadWords(game, t, format),
    lines: state === 'postponed' ? null : linesWords(game, t, format),
    venue: game.neutral ? t('venues.neutral') : null,
  };
}

import type { GameRef, PlayerRef } from '@overline/core/api/common';
import type { Outcome } from '@overline/core/markets';
import type { SampleWindow } from '@overline/core/samples/sample';
import { hrefs } from './hrefs';

type Charted = Outcome & { game: GameRef; player: PlayerRef | null };

/** A pick's chart. Once its game has started, only the games before it give the pick's figures. */
export function chartHref(pick: Charted, started: boolean, window?: SampleWindow): string {
  const { player, game, subjectId, market, side, line } = pick;
  const chart = { market, side, line, window };
  if (!player) return hrefs.game(game.id, { ...chart, team: subjectId });
  return hrefs.player(player.id, { ...chart, before: started ? game.day : undefined });
}

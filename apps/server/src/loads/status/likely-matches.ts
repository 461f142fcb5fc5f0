import { compareNames } from '@overline/core/names';
import { distance } from 'fastest-levenshtein';
import { nameForm } from '../matching/name-forms.ts';

export interface Candidate {
  name: string;
  teamId: string | null;
}

const MAX_SUGGESTIONS = 3;
/** The share of a name's letters that may differ. A teammate's may differ by `TEAMMATE` more. */
const NEAR = 0.2;
const TEAMMATE = 0.2;

/** The players whom a name may be a slip or a nickname for, the likeliest first. Only a hint. */
export function likelyMatches<Player extends Candidate>(
  name: string,
  teamIds: readonly (string | null)[],
  players: readonly Player[],
): Player[] {
  const form = nameForm(name);
  const gapTo = (player: Player) => {
    const own = nameForm(player.name);
    const edits =
      distance(form.joined, own.joined) / Math.max(form.joined.length, own.joined.length);
    if (!teamIds.includes(player.teamId)) return edits;
    return Math.min(edits - TEAMMATE, own.surname === (form.surname || form.joined) ? NEAR : 1);
  };
  return players
    .map((player) => ({ player, gap: gapTo(player) }))
    .filter(({ gap }) => gap <= NEAR)
    .sort((a, b) => a.gap - b.gap || compareNames(a.player.name, b.player.name))
    .slice(0, MAX_SUGGESTIONS)
    .map(({ player }) => player);
}

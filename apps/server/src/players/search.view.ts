import type { QueryOf, ResponseOf } from '@overline/core/api/call';
import type { searchPlayers } from '@overline/core/api/players';
import { recentUsage } from '@overline/core/league/depth';
import { matcherFor } from '@overline/core/league/search';
import { marketsFor } from '@overline/core/markets';
import { compareNames, foldName } from '@overline/core/names';
import { isPosition } from '@overline/core/sports';
import { teamById } from '@overline/core/teams/teams';
import { pricedPlayer } from '../league/offers.ts';
import { readGameQuotes } from '../league/read-quotes.ts';
import { currentGameRef, gameRef } from '../league/refs.ts';
import { sharedRead } from '../league/shared-read.ts';
import type { Snapshot } from '../league/snapshots.ts';

const MOST_RESULTS = 50;

/** Everyone with a game or a line, in the order in which a fan is likely to want them. */
const readDirectory = sharedRead('odds', async (snapshot, league) => {
  const slate = league.schedule.slate();
  const quotes = await readGameQuotes(snapshot, slate, { alternates: false });
  const entries = league.players.flatMap((player) => {
    const quotedIn = slate.find(({ id }) => quotes.get(id)?.has(player.id));
    const known = league.lastPlayedOn(player.id) ?? league.availability.listingsOf(player.id)[0];
    if (!quotedIn && !known) return [];
    const priced = pricedPlayer(league, player, quotedIn && quotes.get(quotedIn.id));
    const { teamId, sport, position, lines } = priced;
    const nextGame = quotedIn ? gameRef(league, quotedIn) : currentGameRef(league, teamId);
    const present = quotedIn ?? (teamId && league.squad(teamId).includes(player));
    const leadMarket = marketsFor(sport, position)[0];
    return {
      view: { ...priced, nextGame: present ? nextGame : null },
      name: foldName(player.name),
      team: teamId ? teamById(teamId) : undefined,
      /** Linemen, and those who have left the league, are found last. */
      obscurity: Number(!isPosition(sport, position) && !lines.length) * 2 + Number(!present),
      onSlate: slate.some(({ id }) => id === nextGame?.id),
      leadLine: lines.find(({ market }) => market === leadMarket)?.line ?? 0,
      usage: recentUsage(league, player.id),
    };
  });
  return entries.sort(
    (a, b) => b.leadLine - a.leadLine || b.usage - a.usage || compareNames(a.name, b.name),
  );
});

export async function searchView(
  snapshot: Snapshot,
  { sport, q }: QueryOf<typeof searchPlayers>,
): Promise<ResponseOf<typeof searchPlayers>> {
  const directory = await readDirectory(snapshot, await snapshot.league(sport));
  const match = matcherFor(q);
  const found = q.trim()
    ? directory
        .flatMap((entry) => {
          const distance = match(entry.name, entry.team);
          return distance === null ? [] : [{ ...entry, distance }];
        })
        .sort((a, b) => a.obscurity - b.obscurity || a.distance - b.distance)
    : directory.filter(({ onSlate, obscurity }) => onSlate && !obscurity);
  return {
    updatedAt: snapshot.updatedAt(sport),
    players: found.slice(0, MOST_RESULTS).map(({ view }) => view),
  };
}

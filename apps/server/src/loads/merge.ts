import type { Entry, GameFacts, GameRecord, PlayerFacts } from './records.ts';

// How a later row adds to an earlier one of the same source, within a file and between loads.

/** An empty cell changes nothing. */
export function overlay<T extends object>(earlier: T, later: Partial<T> | undefined): T {
  const merged = { ...earlier };
  for (const field in later) merged[field] = later[field] ?? merged[field];
  return merged;
}

/** The same facts, with this team at home. Sources disagree on that at neutral sites. */
function withHome(facts: GameFacts, homeId: string): GameFacts {
  if (facts.homeId === homeId) return facts;
  return {
    ...facts,
    homeId,
    awayId: facts.homeId,
    homeScore: facts.awayScore,
    awayScore: facts.homeScore,
    homeFirstHalf: facts.awayFirstHalf,
    homeSecondHalf: facts.awaySecondHalf,
    awayFirstHalf: facts.homeFirstHalf,
    awaySecondHalf: facts.homeSecondHalf,
    homeSpread: facts.homeSpread === undefined ? undefined : 0 - facts.homeSpread,
  };
}

export function overlayGame(earlier: GameFacts, later: GameFacts): GameFacts {
  return overlay(withHome(earlier, later.homeId), later);
}

/** Both scores, with no word on the state, mean that the game is over. */
export function stateIn({ state, homeScore, awayScore }: GameFacts): GameFacts['state'] {
  return state ?? (homeScore === undefined || awayScore === undefined ? undefined : 'final');
}

/** What is left of a game that turns out to be on another day. Picks may refer to it, so it stays. */
export function movedAway(record: GameRecord): GameRecord {
  return {
    ...record,
    publisherId: null,
    week: null,
    facts: { ...record.facts, state: 'postponed' },
  };
}

/** An older odds file never moves the start that a newer one gave. */
export function mergeGame(held: GameFacts, loaded: GameFacts): GameFacts {
  const isOlder = (loaded.quotedAt ?? 0) < (held.quotedAt ?? 0);
  return isOlder ? overlayGame(loaded, held) : overlayGame(held, loaded);
}

export function mergeEntry(earlier: Entry, later: Entry): Entry {
  const stats = earlier.stats ? overlay(earlier.stats, later.stats) : later.stats;
  return { ...overlay(earlier, later), stats };
}

const union = <T>(a: readonly T[] = [], b: readonly T[] = []) => [...new Set([...a, ...b])].sort();

export function lastSeason({ seasons }: PlayerFacts): number {
  return Math.max(0, ...Object.values(seasons).flat());
}

export function joinSeasons(a: PlayerFacts['seasons'], b: PlayerFacts['seasons']) {
  const teamIds = union(Object.keys(a), Object.keys(b));
  return Object.fromEntries(teamIds.map((id) => [id, union(a[id], b[id])]));
}

/** An older season's file never replaces the name or position that a newer one gave. */
export function mergePlayer(held: PlayerFacts, loaded: PlayerFacts): PlayerFacts {
  const isOlder = lastSeason(loaded) < lastSeason(held);
  return {
    ...(isOlder ? overlay(loaded, held) : overlay(held, loaded)),
    seasons: joinSeasons(held.seasons, loaded.seasons),
    days: (held.days ?? loaded.days) && union(held.days, loaded.days),
  };
}

import { gameId } from '@overline/core/league/game';
import { seasonOfDay, sportOfId, SPORTS, type Sport } from '@overline/core/sports';
import { BoardCollector } from './board-collector.ts';
import { mergeEntry, mergeGame, mergePlayer } from './merge.ts';
import { entryId, isTyped, isWeek, setId } from './records.ts';
import type {
  AliasRecord,
  Entry,
  GameFacts,
  GameRecord,
  GameSource,
  PlayerFacts,
  PlayerRecord,
  Records,
  SetKey,
} from './records.ts';

type Place = SetKey & { sport: Sport };

interface OpenSet {
  place: Place;
  season: number;
  entries: Map<string, Entry>;
}

const isSamePlace = (a: Place, b: Place) =>
  a.teamId === b.teamId && a.slot === b.slot && a.kind === b.kind && a.edition === b.edition;

export function seasonOfSlot(sport: Sport, slot: string): number {
  return isWeek(slot) ? parseInt(slot) : seasonOfDay(sport, slot);
}

/** Whether a game with this id has been loaded. */
export type HasGame = (id: string) => Promise<boolean>;

/** Gathers what a reader finds in one file. */
export class Collector {
  readonly boards = new BoardCollector();
  /** How many rows were left out, by reason. */
  readonly skipped: Record<string, number> = {};
  private readonly games = new Map<string, GameRecord>();
  private readonly players = new Map<string, PlayerRecord>();
  private readonly aliases = new Map<string, AliasRecord>();
  private readonly sets = new Map<string, OpenSet>();
  private lastSet?: OpenSet;

  constructor(readonly hasGame: HasGame) {}

  skip(reason: string, count = 1): void {
    if (count) this.skipped[reason] = (this.skipped[reason] ?? 0) + count;
  }

  /** Returns the game's id. */
  game(source: GameSource, facts: GameFacts, keys?: { publisherId: string; week?: string }) {
    const id = gameId(facts.sport, facts.day, [facts.homeId, facts.awayId]);
    const held = this.games.get(id);
    this.games.set(id, {
      gameId: id,
      source,
      publisherId: keys?.publisherId ?? null,
      week: keys?.week ?? null,
      facts: held ? mergeGame(held.facts, facts) : facts,
    });
    return id;
  }

  player(record: PlayerRecord): void {
    const held = this.players.get(record.key);
    if (held) held.facts = mergePlayer(held.facts, record.facts);
    else this.players.set(record.key, record);
  }

  alias(record: AliasRecord): void {
    this.aliases.set(`${record.sport}|${record.alias}|${record.teamId}`, record);
  }

  has(place: Place): boolean {
    return this.setAt(place) !== undefined;
  }

  /** A row about a player whom some other file must describe. */
  entry(place: Place, entry: Entry): void {
    const { entries } = this.open(place);
    const held = isTyped(place.kind) ? entries.get(entryId(entry)) : undefined;
    entries.set(entryId(entry), held ? mergeEntry(held, entry) : entry);
  }

  /** A row that also describes its player. */
  playerEntry(
    source: PlayerRecord['source'],
    place: Place,
    entry: Entry & { key: string },
    more?: Partial<PlayerFacts>,
  ): void {
    this.entry(place, entry);
    const { sport, teamId } = place;
    const { key, name, position } = entry;
    const { season } = this.open(place);
    const held = this.players.get(key)?.facts;
    const isKnown =
      held?.name === name && held.position === position && held.seasons[teamId]?.includes(season);
    if (isKnown && !more) return;
    const facts = { name, position, seasons: { [teamId]: [season] }, ...more };
    this.player({ sport, key, source, facts });
  }

  /** The records of each sport that the file speaks of. */
  finish(): Records[] {
    const boards = this.boards.finish();
    const sets = [...this.sets.values()].map(({ place, entries }) => ({
      ...place,
      entries: [...entries.values()],
    }));
    return SPORTS.flatMap((sport) => {
      const own = {
        games: [...this.games.values()].filter(({ facts }) => facts.sport === sport),
        players: [...this.players.values()].filter((player) => player.sport === sport),
        aliases: [...this.aliases.values()].filter((alias) => alias.sport === sport),
        sets: sets.filter((set) => set.sport === sport),
        boards: boards.filter((board) => sportOfId(board.gameId) === sport),
      };
      return Object.values(own).some((list) => list.length) ? [{ sport, ...own }] : [];
    });
  }

  /** A team's rows mostly come together, so the last set is tried first. */
  private setAt(place: Place): OpenSet | undefined {
    if (this.lastSet && isSamePlace(this.lastSet.place, place)) return this.lastSet;
    return (this.lastSet = this.sets.get(setId(place)));
  }

  private open(place: Place): OpenSet {
    const held = this.setAt(place);
    if (held) return held;
    const season = seasonOfSlot(place.sport, place.slot);
    const set = { place, season, entries: new Map<string, Entry>() };
    this.sets.set(setId(place), set);
    return set;
  }
}

import type { Player } from '@overline/core/league/player';
import type { Sport } from '@overline/core/sports';
import type { AliasRecord, Entry } from '../records.ts';
import { nameForm } from './name-forms.ts';
import type { Mention, NameIndex } from './name-index.ts';
import { findPeople, type Person, type PlayerRow } from './people.ts';
import { assignIds } from './player-ids.ts';

const isSnapKey = (key: string) => key.startsWith('pfr:');

/** Kept apart, since a snap row's name matters only for a player who has no id there. */
const inSnaps = (lookup: string) => `snaps:${lookup}`;

/** All that an entry's match depends on. A publisher's own id for a player always leads to him. */
export function lookupsOf({ key, name, replacement }: Entry): string[] {
  const named = replacement ? nameForm(replacement).lookups : [];
  if (!key) return nameForm(name).lookups;
  if (isSnapKey(key)) return [key, ...nameForm(name).lookups.map(inSnaps)];
  return key.startsWith('typed:') ? [key, ...named] : [];
}

/** Every player of a sport, by publisher's id and by name. */
export class Directory {
  private readonly index: NameIndex<Person>;
  private readonly byPerson = new Map<Person, Player>();
  private readonly byKey = new Map<string, Player>();

  constructor(
    sport: Sport,
    rows: readonly PlayerRow[],
    aliases: readonly AliasRecord[],
    usedIds: Iterable<string>,
  ) {
    const { people, index } = findPeople(sport, rows, aliases);
    this.index = index;
    for (const [person, id] of assignIds(sport, people, usedIds)) {
      const { names, position = null, listedTeamId = null, snapKey } = person;
      const player = { id, sport, name: names[0] ?? '', position, listedTeamId, mergedInto: null };
      this.byPerson.set(person, player);
      for (const { key } of person.rows) this.byKey.set(key, player);
      if (snapKey) this.byKey.set(snapKey, player);
    }
  }

  get players(): Player[] {
    return [...this.byPerson.values()];
  }

  withKey(key: string): Player | undefined {
    return this.byKey.get(key);
  }

  named(mention: Mention<Person>): Player | undefined {
    const [match, rival] = this.index.candidates(mention);
    return match && !rival ? this.byPerson.get(match) : undefined;
  }

  /** Snap counts fall back on the name, for a player whose id there no list gives yet. */
  ofEntry({ key, name }: Entry, teamId: string, season: number): Player | undefined {
    if (!key) return this.named({ name, teamIds: [teamId], season });
    const known = this.byKey.get(key);
    if (known || !isSnapKey(key)) return known;
    const allows = ({ snapKey, seasons, listedTeamId }: Person) =>
      !snapKey && (teamId in seasons || listedTeamId === teamId);
    return this.named({ name, teamIds: [teamId], season, allows });
  }

  /** The lookups that may lead elsewhere in the other directory, where these rows and aliases differ. */
  doubts(other: Directory, keys: ReadonlySet<string>, aliases: readonly string[]): string[] {
    const people = [...this.byPerson.keys()].filter(({ rows }) =>
      rows.some(({ key }) => keys.has(key)),
    );
    const leadingTo = (own: readonly Person[]) => {
      const names = [...aliases, ...own.flatMap((person) => person.names)];
      return [...this.index.withAliases(new Set(names.flatMap((name) => nameForm(name).lookups)))];
    };
    const rekeyed = [...this.byKey].filter(([key, { id, position }]) => {
      const there = other.withKey(key);
      return there?.id !== id || (!isSnapKey(key) && there.position !== position);
    });
    return [
      ...rekeyed.map(([key]) => key),
      ...leadingTo(people),
      ...leadingTo(people.filter(({ snapKey }) => !snapKey)).map(inSnaps),
    ];
  }
}

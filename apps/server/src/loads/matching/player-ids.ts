import { foldName } from '@overline/core/names';
import { isPosition, type Sport } from '@overline/core/sports';
import { isTeamId } from '@overline/core/teams/teams';
import type { Person } from './people.ts';

const MAX_SLUG = 80;

function freshId(sport: Sport, name: string, taken: ReadonlySet<string>): string {
  const plain = `${sport}-${foldName(name).replaceAll(' ', '-').slice(0, MAX_SLUG) || 'player'}`;
  let id = plain;
  for (let count = 2; taken.has(id) || isTeamId(id); count++) id = `${plain}-${count}`;
  return id;
}

/** Gives each person an id that one of his rows already had, or else one that was never used. */
export function assignIds(sport: Sport, people: readonly Person[], used: Iterable<string>) {
  const ids = new Map<Person, string>();
  const kept = new Set<string>();
  // A publisher's row has first claim, since a typed one may have been matched to him by mistake.
  for (const typed of [false, true]) {
    for (const person of people) {
      for (const { source, playerId } of person.rows) {
        if ((source === 'sheet') !== typed || !playerId) continue;
        if (ids.has(person) || kept.has(playerId)) continue;
        ids.set(person, playerId);
        kept.add(playerId);
      }
    }
  }
  const taken = new Set([...used, ...kept]);
  const hasProps = ({ position }: Person) => Number(isPosition(sport, position ?? null));
  const newcomers = people.filter((person) => !ids.has(person));
  for (const person of newcomers.sort((a, b) => hasProps(b) - hasProps(a))) {
    const id = freshId(sport, person.names[0] ?? '', taken);
    ids.set(person, id);
    taken.add(id);
  }
  return ids;
}

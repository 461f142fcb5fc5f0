import { compareKeys, groupBy } from '@overline/core/collections';
import { isPosition, type Sport } from '@overline/core/sports';
import { joinSeasons, lastSeason } from '../merge.ts';
import { PLAYER_SOURCES, type AliasRecord, type PlayerRecord } from '../records.ts';
import { LIKENESS } from './name-forms.ts';
import { NameIndex, type Mention, type Named } from './name-index.ts';

export type PlayerRow = PlayerRecord & { playerId: string | null };

/** One human being, with every source's row about him. */
export interface Person extends Named {
  rows: PlayerRow[];
  snapKey?: string;
}

function personOf(rows: PlayerRow[]): Person {
  const facts = rows
    .sort((a, b) => PLAYER_SOURCES.indexOf(a.source) - PLAYER_SOURCES.indexOf(b.source))
    .map((row) => row.facts);
  return {
    rows,
    names: [...new Set(facts.flatMap(({ name, otherNames = [] }) => [name, ...otherNames]))],
    position: facts.find(({ position }) => position)?.position,
    snapKey: facts.find(({ snapKey }) => snapKey)?.snapKey,
    listedTeamId: facts.find(({ listedTeamId }) => listedTeamId)?.listedTeamId,
    seasons: facts.map(({ seasons }) => seasons).reduce(joinSeasons),
  };
}

function mentionIn({ facts }: PlayerRow): Mention<Person> {
  return { name: facts.name, teamIds: Object.keys(facts.seasons), season: lastSeason(facts) };
}

/** Nobody has two box scores on one day, so such rows are namesakes. */
function sharesNoDay(person: Person, { facts }: PlayerRow): boolean {
  return !person.rows.some((own) => own.facts.days?.some((day) => facts.days?.includes(day)));
}

const MOST_SPELLS = 3;

/** Nor does a traded player keep coming back to a team, as rows on alternate days would have it. */
function couldBeTraded(person: Person, { facts }: PlayerRow): boolean {
  const here = new Set(facts.days);
  const days = [...here, ...person.rows.flatMap((own) => own.facts.days ?? [])].sort();
  const arrivals = days.filter((day, at) => here.has(day) && !here.has(days[at - 1] ?? ''));
  return arrivals.length <= MOST_SPELLS;
}

/** A football player who gets props and a defender or lineman are two men, whatever their names. */
function positionsClash({ position }: Person, { sport, facts }: PlayerRow): boolean {
  return (
    sport === 'nfl' &&
    position !== undefined &&
    facts.position !== undefined &&
    isPosition(sport, position) !== isPosition(sport, facts.position)
  );
}

/** Whether a typed row may be about this person, whose name is like its own. */
function mayBe(row: PlayerRow) {
  return (person: Person, alike: number): boolean => {
    const isTeammate = Object.keys(row.facts.seasons).some((teamId) => teamId in person.seasons);
    if (isTeammate && alike === LIKENESS.exact) return true;
    if (positionsClash(person, row)) return false;
    if (isTeammate) return alike === LIKENESS.reworded || sharesNoDay(person, row);
    const isPublished = person.rows.some(({ source }) => source !== 'sheet');
    if (!isPublished && alike !== LIKENESS.exact) return false;
    return sharesNoDay(person, row) && couldBeTraded(person, row);
  };
}

/** A sheet beats a publisher, and the newest typed position beats the others. */
function takeTypedFacts(person: Person): void {
  const typed = person.rows
    .filter(({ source }) => source === 'sheet')
    .sort((a, b) => compareKeys(a.facts.days?.at(-1) ?? '', b.facts.days?.at(-1) ?? ''));
  for (const { facts } of typed) {
    person.position = facts.position ?? person.position;
    person.seasons = joinSeasons(person.seasons, facts.seasons);
  }
}

/**
 * Sorts source rows into people, whatever order they were loaded in. A publisher's id is one
 * person. A typed row joins the one person it names, makes a new one if it names nobody, and is
 * left out if it could be several.
 */
export function findPeople(
  sport: Sport,
  rows: readonly PlayerRow[],
  aliases: readonly AliasRecord[],
) {
  const index = new NameIndex<Person>(sport, aliases);
  const ordered = [...rows].sort((a, b) => compareKeys(a.key, b.key));
  const published = ordered.filter(({ source }) => source !== 'sheet');
  const people = [...groupBy(published, ({ key }) => key).values()].map(personOf);
  for (const person of people) index.add(person);

  // Fuller names go first, so that they are the ones shown, and aliases last, to find their player.
  const rank = (row: PlayerRow) => (index.aliasFor(mentionIn(row)) ? 0 : row.facts.name.length);
  const typed = ordered.filter(({ source }) => source === 'sheet');
  for (const row of typed.sort((a, b) => rank(b) - rank(a))) {
    const [match, rival] = index.candidates({ ...mentionIn(row), allows: mayBe(row) });
    if (rival) continue;
    if (match) {
      match.rows.push(row);
      takeTypedFacts(match);
    } else {
      const name = index.aliasFor(mentionIn(row))?.player ?? row.facts.name;
      const person = { ...personOf([row]), names: [name] };
      people.push(person);
      index.add(person);
    }
  }
  return { people, index };
}

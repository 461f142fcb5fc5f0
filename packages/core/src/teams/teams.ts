import { groupBy } from '../collections.ts';
import { foldName } from '../names.ts';
import type { Sport } from '../sports.ts';
import { NBA_DIVISIONS } from './nba.ts';
import { NFL_DIVISIONS } from './nfl.ts';
import type { Divisions } from './team-row.ts';

export interface Team {
  /** The sport and the abbreviation: "nba-bos". */
  id: string;
  sport: Sport;
  abbr: string;
  /** "Detroit Lions". */
  name: string;
  place: string;
  nickname: string;
  /** "Detroit", or "LA Rams" where two teams share the place. */
  label: string;
  division: string;
  color: string;
  otherNames: readonly string[];
}

function teamsIn(sport: Sport, divisions: Divisions): Team[] {
  const byPlace = groupBy(Object.values(divisions).flat(), ([, place]) => place);
  return Object.entries(divisions).flatMap(([division, rows]) =>
    rows.map(([abbr, place, nickname, color, ...otherNames]) => ({
      id: `${sport}-${abbr.toLowerCase()}`,
      sport,
      abbr,
      name: `${place} ${nickname}`,
      place,
      nickname,
      label: byPlace.get(place)?.length === 1 ? place : `${abbr.slice(0, 2)} ${nickname}`,
      division,
      color,
      otherNames,
    })),
  );
}

export const TEAMS: Record<Sport, readonly Team[]> = {
  nfl: teamsIn('nfl', NFL_DIVISIONS),
  nba: teamsIn('nba', NBA_DIVISIONS),
};

/** Every folded name that a team goes by. */
export function teamNames({ abbr, name, place, nickname, otherNames }: Team): string[] {
  return [...new Set([abbr, name, place, nickname, ...otherNames].map(foldName))];
}

const ALL = [...TEAMS.nfl, ...TEAMS.nba];
const BY_ID = new Map(ALL.map((team) => [team.id, team]));
const BY_NAME = groupBy(
  ALL.flatMap((team) => teamNames(team).map((name) => ({ team, name }))),
  ({ team, name }) => `${team.sport} ${name}`,
);

export function isTeamId(id: string): boolean {
  return BY_ID.has(id);
}

export function teamById(id: string): Team {
  const team = BY_ID.get(id);
  if (!team) throw new Error(`No team has the id ${id}.`);
  return team;
}

/** The teams that go by this name or abbreviation: two for "Los Angeles", none for a stranger. */
export function teamsNamed(sport: Sport, name: string): Team[] {
  return (BY_NAME.get(`${sport} ${foldName(name)}`) ?? []).map(({ team }) => team);
}

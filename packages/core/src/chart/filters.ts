import type { Market } from '../markets.ts';
import { eligibleGames, type SampledGame } from '../samples/sample.ts';
import { sportOfId } from '../sports.ts';
import { isTeamId } from '../teams/teams.ts';
import type { ChartSubject } from './subject.ts';

/** The filters, named as in a chart's address. They all combine. */
export interface ChartFilters {
  venue?: 'home' | 'away';
  opponent?: string;
  /** Teammates' ids. */
  with?: string;
  without?: string;
  /** The least minutes or snaps. */
  min?: number;
  /** Only games before this day. */
  before?: string;
}

export const NO_FILTERS: Record<keyof ChartFilters, undefined> = {
  venue: undefined,
  opponent: undefined,
  with: undefined,
  without: undefined,
  min: undefined,
  before: undefined,
};

/** Drops what an old or mistyped link asks for and this subject does not have. */
export function knownFilters(subject: ChartSubject, filters: ChartFilters): ChartFilters {
  const { venue, opponent = '', min, before } = filters;
  const teammate = (id?: string) => subject.teammates.find((mate) => mate.id === id)?.id;
  return {
    venue,
    opponent: isTeamId(opponent) && sportOfId(opponent) === subject.sport ? opponent : undefined,
    with: teammate(filters.with),
    without: teammate(filters.without),
    min: hasUsage(subject) ? min : undefined,
    before,
  };
}

export function hasUsage({ log }: ChartSubject): boolean {
  return log.some(({ usage }) => usage !== null);
}

function lineupGames({ log, teammates }: ChartSubject, filters: ChartFilters) {
  const [first, second] = (['with', 'without'] as const).flatMap((presence) =>
    teammates.filter(({ id }) => id === filters[presence]).map((mate) => new Set(mate[presence])),
  );
  if (!first) return undefined;
  const games = log.filter((_, index) => first.has(index) && (second?.has(index) ?? true));
  return new Set(games.map(({ gameId }) => gameId));
}

/** The subject's games that pass the filters, newest first. */
export function filteredGames(
  subject: ChartSubject,
  market: Market,
  filters: ChartFilters,
): SampledGame[] {
  return eligibleGames(subject.log, market, {
    venue: filters.venue,
    opponentId: filters.opponent,
    minUsage: filters.min,
    before: filters.before,
    gameIds: lineupGames(subject, filters),
  });
}

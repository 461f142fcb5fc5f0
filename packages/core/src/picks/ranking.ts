import { compareKeys, firstOfEach } from '../collections.ts';
import { isTeamMarket, type Outcome } from '../markets.ts';
import { compareNames } from '../names.ts';
import { hitRate, hitShare } from '../samples/hit-rate.ts';
import { windowValues, WINDOWS, type SampleWindow } from '../samples/sample.ts';
import type { Candidate } from './candidates.ts';

export const LIST_SIZE = 25;
const LEAST_SAMPLE = 5;

export const PROP_SORTS = [...WINDOWS, 'odds'] as const;
export type PropSort = (typeof PROP_SORTS)[number];

interface Scored {
  candidate: Candidate;
  share: number;
  sample: number;
}

function score(candidates: readonly Candidate[], window: SampleWindow): Scored[] {
  return candidates.map((candidate) => {
    const rate = hitRate(windowValues(candidate.history, window), candidate);
    return { candidate, share: hitShare(rate) ?? -1, sample: rate.sample };
  });
}

function byOdds(a: Scored, b: Scored): number {
  return b.candidate.price.odds - a.candidate.price.odds;
}

function byHitRate(a: Scored, b: Scored): number {
  return (
    b.share - a.share ||
    byOdds(a, b) ||
    b.sample - a.sample ||
    compareNames(a.candidate.name, b.candidate.name) ||
    compareKeys(a.candidate.market, b.candidate.market) ||
    compareKeys(a.candidate.side, b.candidate.side)
  );
}

/** A list holds one pick for each player's market, and one for each of a game's team markets. */
function placeKey({ gameId, subjectId, market }: Outcome): string {
  return `${gameId} ${isTeamMarket(market) ? '' : subjectId} ${market}`;
}

/** The best 25, in order. */
export function rankPicks(candidates: readonly Candidate[]): Candidate[] {
  const ranked = score(candidates, 'l10')
    .filter(({ sample }) => sample >= LEAST_SAMPLE)
    .sort(byHitRate)
    .map(({ candidate }) => candidate);
  return firstOfEach(ranked, placeKey).slice(0, LIST_SIZE);
}

/** Every candidate in order. By hit rate, those with under five games go last: 1/1 is no lead. */
export function sortProps(candidates: readonly Candidate[], sort: PropSort): Candidate[] {
  const window = sort === 'odds' ? 'l10' : sort;
  const thin = ({ candidate }: Scored) =>
    Number(windowValues(candidate.history, window).length < LEAST_SAMPLE);
  return score(candidates, window)
    .sort((a, b) => (sort === 'odds' ? byOdds(a, b) : thin(a) - thin(b)) || byHitRate(a, b))
    .map(({ candidate }) => candidate);
}

/** Frozen picks keep their places, and fresh ones fill the others, which are null. */
export function fillPlaces<Pick>(places: readonly (Pick | null)[], fresh: readonly Pick[]): Pick[] {
  const waiting = [...fresh];
  const list = Array.from({ length: LIST_SIZE }, (_, index) => places[index] ?? waiting.shift());
  return list.filter((pick) => pick !== undefined);
}

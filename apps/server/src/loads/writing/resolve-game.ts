import type { Game } from '@overline/core/league/game';
import { seasonOfDay, type Sport } from '@overline/core/sports';
import { easternMoment } from '@overline/core/time';
import { overlayGame, stateIn } from '../merge.ts';
import { GAME_SOURCES, type GameFacts, type GameRecord } from '../records.ts';

const USUAL_START: Record<Sport, string> = { nfl: '13:00', nba: '19:00' };

/** "Scheduled" lifts a weaker source's postponement, but never hides a result. */
function endingOf(strongestFirst: readonly GameFacts[]): Game['ending'] {
  const states = strongestFirst.flatMap((facts) => stateIn(facts) ?? []);
  if (states[0] === 'postponed') return 'postponed';
  return states.includes('final') ? 'final' : null;
}

/** A game as all its sources together describe it, field by field. */
export function resolveGame(
  id: string,
  sources: readonly GameRecord[],
  held: Game | undefined,
  loadedAt: number,
): Game {
  const strongestFirst = [...sources]
    .sort((a, b) => GAME_SOURCES.indexOf(a.source) - GAME_SOURCES.indexOf(b.source))
    .map((record) => record.facts);
  const facts = strongestFirst.reduceRight(overlayGame);
  const { sport, day, homeId, awayId } = facts;
  const ending = endingOf(strongestFirst);
  const result: Partial<GameFacts> = ending === 'final' ? facts : {};
  return {
    id,
    sport,
    day,
    startAt: facts.startAt ?? easternMoment(day, USUAL_START[sport]),
    timeKnown: facts.startAt !== undefined,
    season: facts.season ?? seasonOfDay(sport, day),
    regularSeason: facts.regularSeason ?? true,
    homeId,
    awayId,
    neutral: facts.neutral ?? false,
    ending,
    endingLoadedAt: ending && (held?.ending === ending ? held.endingLoadedAt : loadedAt),
    homeScore: result.homeScore ?? null,
    awayScore: result.awayScore ?? null,
    homeFirstHalf: result.homeFirstHalf ?? null,
    homeSecondHalf: result.homeSecondHalf ?? null,
    awayFirstHalf: result.awayFirstHalf ?? null,
    awaySecondHalf: result.awaySecondHalf ?? null,
    homeSpread: facts.homeSpread ?? null,
    total: facts.total ?? null,
    fullBox: held?.fullBox ?? false,
  };
}

import type { League } from '@overline/core/league/league';
import { MINUTE } from '@overline/core/time';
import type { Snapshot } from './snapshots.ts';

type Read<T> = (snapshot: Snapshot, league: League) => Promise<T>;

/** Shares a costly read between replies: for as long as the league stands, or also its odds. */
export function sharedRead<T>(follows: 'league' | 'odds', read: Read<T>): Read<T> {
  const kept = new WeakMap<League, { stamp: string; reading: Promise<T> }>();
  return (snapshot, league) => {
    const { version } = snapshot.versions(league.schedule.sport, follows);
    // Odds also go stale by the clock.
    const stamp = `${version} ${follows === 'odds' ? Math.floor(snapshot.at / MINUTE) : ''}`;
    const held = kept.get(league);
    if (held?.stamp === stamp) return held.reading;
    const reading = read(snapshot, league);
    kept.set(league, { stamp, reading });
    reading.catch(() => kept.delete(league));
    return reading;
  };
}

import type { League } from '@overline/core/league/league';
import type { Sport } from '@overline/core/sports';
import type { Db } from '../database/database.ts';
import { readLeague } from './read-league.ts';

interface Wanted {
  sport: Sport;
  version: number;
  at: number;
}

interface Held extends Wanted {
  league: League;
  until: number;
}

/** Keeps each sport's newest league for as long as neither a load nor the clock changes it. */
export class LeagueCache {
  private readonly newest = new Map<Sport, Promise<Held | undefined>>();

  get(db: Db, wanted: Wanted): Promise<Held> {
    const { sport, version, at } = wanted;
    // Readers take turns, so that many who arrive together cause one read.
    const before = this.newest.get(sport) ?? Promise.resolve(undefined);
    const turn = before.then(async (held) => {
      const current = held?.version === version ? held : undefined;
      if (current && current.at <= at && at < current.until) return current;
      const league = await readLeague(db, sport, at, current?.league);
      return { ...wanted, league, until: league.schedule.changesAt() };
    });
    this.newest.set(
      sport,
      turn.catch(() => undefined),
    );
    return turn;
  }
}

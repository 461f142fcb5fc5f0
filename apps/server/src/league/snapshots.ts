import { Injectable } from '@nestjs/common';
import type { League } from '@overline/core/league/league';
import type { Sport } from '@overline/core/sports';
import { isoMoment, MINUTE } from '@overline/core/time';
import { readVersions, type Versions } from '../database/data-version.ts';
import { Database, type Tx } from '../database/database.ts';
import { Clock } from '../services.ts';
import { LeagueCache } from './league-cache.ts';

/** The data of one version, read at one moment. */
export class Snapshot {
  /** Until when an answer built from what was read holds good. */
  validUntil: number;

  constructor(
    readonly tx: Tx,
    readonly at: number,
    readonly versions: Versions,
    private readonly leagues: LeagueCache,
  ) {
    this.validUntil = at + MINUTE;
  }

  /** Costs no query while the league's version stands and no game has started or ended. */
  async league(sport: Sport): Promise<League> {
    const { version } = this.versions(sport, 'league');
    const { league, until } = await this.leagues.get(this.tx, { sport, version, at: this.at });
    this.validUntil = Math.min(this.validUntil, until);
    return league;
  }

  /** When a load last changed the sport's data. */
  updatedAt(sport?: Sport): string {
    const { changedAt } = this.versions(sport, 'league', 'odds');
    return isoMoment(Math.min(changedAt ?? this.at, this.at));
  }
}

@Injectable()
export class Snapshots {
  private readonly leagues = new LeagueCache();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  read<T>(work: (snapshot: Snapshot) => Promise<T>, at?: number): Promise<T> {
    return this.database.transaction(async (tx) => work(await this.within(tx, at)), 'snapshot');
  }

  /** For a job that writes what it works out. `tx` must be a `snapshot` transaction. */
  async within(tx: Tx, at?: number): Promise<Snapshot> {
    const versions = await readVersions(tx);
    return new Snapshot(tx, at ?? this.clock.now(), versions, this.leagues);
  }
}

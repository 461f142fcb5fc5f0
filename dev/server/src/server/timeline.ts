import { Injectable } from '@nestjs/common';
import type { BodyOf } from '@overline/core/api/call';
import { SPORTS, sportOfId, type Sport } from '@overline/core/sports';
import { HOUR } from '@overline/core/time';
import { logFailure } from '@overline/server/failures';
import { ApiError } from '@overline/server/http/api-error';
import { Snapshots } from '@overline/server/league/snapshots';
import { PickJob } from '@overline/server/picks/pick-job';
import { Settlement } from '@overline/server/saved/settlement';
import type { advanceClock } from '../api/calls.ts';
import { GAME_LENGTH } from '../sample/league/fixtures.ts';
import { DevClock } from '../stand-ins/dev-clock.ts';
import { DevData } from './dev-data.ts';
import { DevStore } from './dev-store.ts';
import { Feed } from './feed.ts';
import { noProgress, type Progress } from './progress.ts';

/** Keeps the data, the picks and settlement in step with the dev clock. */
@Injectable()
export class Timeline {
  private lastChange: Promise<unknown> = Promise.resolve();
  private nextHour?: NodeJS.Timeout;

  constructor(
    private readonly data: DevData,
    private readonly clock: DevClock,
    private readonly store: DevStore,
    private readonly feed: Feed,
    private readonly snapshots: Snapshots,
    private readonly pickJob: PickJob,
    private readonly settlement: Settlement,
  ) {}

  get isSample(): boolean {
    return !this.data.paths.length;
  }

  async start(progress: Progress): Promise<void> {
    this.clock.offset = (await this.store.read()).clockOffset;
    if (!this.isSample) {
      await this.feed.loadOperatorFiles(progress);
      for (const sport of SPORTS) {
        await this.feed.backFillFromSchedule(await this.schedule(sport), progress);
      }
    }
    await this.change(() => this.reach(this.clock.now(), progress));
    if (this.isSample && !this.clock.frozen) this.catchUpEachHour();
  }

  advance(past: BodyOf<typeof advanceClock>): Promise<void> {
    return this.change(async () => this.reach((await this.lastStart(past)) + GAME_LENGTH));
  }

  loadSheets(sheets: string[]): Promise<void> {
    const files = sheets.map((text, index) => ({ name: `sheet-${index + 1}.csv`, text }));
    return this.change(() => this.feed.loadTexts(files, this.clock.now()));
  }

  onModuleDestroy(): void {
    clearTimeout(this.nextHour);
  }

  /** Changes take turns, and each ends with the jobs that follow a load. */
  private change(work: () => Promise<void>): Promise<void> {
    const done = this.lastChange.then(async () => {
      await work();
      for (const sport of SPORTS) await this.pickJob.run(sport);
      await this.settlement.run();
    });
    this.lastChange = done.catch(() => undefined);
    return done;
  }

  private async reach(moment: number, progress = noProgress): Promise<void> {
    if (this.isSample) await this.feed.addSample(moment, progress);
    this.clock.advanceTo(moment);
    await this.store.keep({ clockOffset: this.clock.offset });
  }

  private catchUpEachHour(): void {
    this.nextHour = setTimeout(
      () => {
        this.catchUpEachHour();
        this.change(() => this.reach(this.clock.now())).catch((error: unknown) =>
          logFailure('Sample league', error),
        );
      },
      HOUR - (this.clock.now() % HOUR),
    );
  }

  /** The start of the game, or of the last one on the next day with games. */
  private async lastStart({ gameId, sport }: BodyOf<typeof advanceClock>): Promise<number> {
    const only = gameId ? sportOfId(gameId) : sport;
    const schedules = await Promise.all((only ? [only] : SPORTS).map((one) => this.schedule(one)));
    const games = schedules.flatMap(({ games, upcoming }) =>
      gameId
        ? games.filter(({ id }) => id === gameId)
        : upcoming.filter(({ day }) => day === upcoming[0]?.day),
    );
    if (!games.length) throw new ApiError('not_found', 'There is no such game to move past.');
    return Math.max(...games.map(({ startAt }) => startAt));
  }

  private schedule(sport: Sport) {
    return this.snapshots.read(async (snapshot) => (await snapshot.league(sport)).schedule);
  }
}

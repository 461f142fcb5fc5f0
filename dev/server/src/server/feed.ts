import { Injectable } from '@nestjs/common';
import { firstOfEach } from '@overline/core/collections';
import type { Schedule } from '@overline/core/league/schedule';
import { SPORTS, type Sport } from '@overline/core/sports';
import { easternDay, easternMoment, MINUTE } from '@overline/core/time';
import { ApiError } from '@overline/server/http/api-error';
import { Loader } from '@overline/server/loads/loader';
import { formatReport } from '@overline/server/loads/report';
import { PickJob } from '@overline/server/picks/pick-job';
import { oddsDays, within, type Span } from '../sample/calendar.ts';
import type { SampleFile } from '../sample/files/sample-file.ts';
import { withFiles } from '../sample/files/with-files.ts';
import { fixturesOn } from '../sample/league/fixtures.ts';
import { publish } from '../sample/publish.ts';
import { DevData } from './dev-data.ts';
import { DevStore } from './dev-store.ts';
import { noProgress, type Progress } from './progress.ts';

const SPORT_NAMES = { nfl: 'football', nba: 'basketball' };

/** Brings data in, always through the real loader and the real pick job. */
@Injectable()
export class Feed {
  constructor(
    private readonly data: DevData,
    private readonly store: DevStore,
    private readonly loader: Loader,
    private readonly pickJob: PickJob,
  ) {}

  async loadOperatorFiles(progress: Progress): Promise<void> {
    const report = await this.load(this.data.paths, 'Loading your files', progress);
    console.log(formatReport(report));
    if (report.files.every(({ failure }) => failure)) {
      throw new Error('No file under --data could be loaded.');
    }
  }

  /** Gives the operator's files a track record: a list just before each recent day's first game. */
  async backFillFromSchedule({ sport, games, at }: Schedule, progress: Progress): Promise<void> {
    const pastDays = oddsDays({ from: -Infinity, until: at }).slice(0, -1);
    const openers = firstOfEach(games, ({ day }) => day).filter(({ day }) =>
      pastDays.includes(day),
    );
    await this.runPicksAt(
      sport,
      openers.map(({ startAt }) => startAt - MINUTE),
      progress,
    );
  }

  async loadTexts(
    files: Iterable<SampleFile>,
    at: number,
    step = '',
    progress = noProgress,
  ): Promise<void> {
    await withFiles(files, async (paths) => {
      const report = await this.load(paths, step, progress, at);
      const bad = report.files.find(({ failure }) => failure);
      if (bad) throw new ApiError('bad_request', `${bad.path}: ${bad.failure}`);
    });
  }

  /** Adds what the sample league has published since the last time, and nothing later. */
  async addSample(until: number, progress: Progress): Promise<void> {
    const { firstDay = easternDay(until), loadedUntil = -Infinity } = await this.store.read();
    if (until <= loadedUntil) return;
    await this.store.keep({ firstDay });
    const edition = { seed: this.data.seed, scale: this.data.scale, firstDay };
    const span = { from: loadedUntil, until };
    for (const sport of SPORTS) {
      const step = `Loading sample ${SPORT_NAMES[sport]}`;
      progress(step, 0);
      await this.loadTexts(publish(edition, sport, span), until, step, progress);
      await this.backFillPicks(sport, span, progress);
    }
    await this.store.keep({ loadedUntil: until });
  }

  /** Only for past game days, so that a late start finds today's picks open and not frozen. */
  private async backFillPicks(sport: Sport, span: Span, progress: Progress): Promise<void> {
    const mornings = oddsDays(span)
      .slice(0, -1)
      .filter((day) => fixturesOn(this.data.seed, sport, day).length)
      .map((day) => easternMoment(day, '06:00'))
      .filter((moment) => within(span, moment));
    await this.runPicksAt(sport, mornings, progress);
  }

  private async runPicksAt(sport: Sport, moments: number[], progress: Progress): Promise<void> {
    for (const [index, moment] of moments.entries()) {
      await this.pickJob.run(sport, moment);
      progress(`Making past ${SPORT_NAMES[sport]} picks`, (index + 1) / moments.length);
    }
  }

  private async load(paths: string[], step: string, progress: Progress, loadedAt?: number) {
    const report = await this.loader.load(paths, {
      loadedAt,
      queueJobs: false,
      onProgress: ({ index, total }) => progress(step, index / (total + 1)),
    });
    progress(step, 1);
    return report;
  }
}

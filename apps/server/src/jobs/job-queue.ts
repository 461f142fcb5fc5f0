import { setTimeout } from 'node:timers/promises';
import type { BeforeApplicationShutdown } from '@nestjs/common';
import PgBoss from 'pg-boss';
import type { Database } from '../database/database.ts';
import { jobRuns } from '../database/schema/platform.ts';
import { describeFailure, logFailure } from '../failures.ts';

/** Every job, with its schedule in US Eastern time. Each is safe to repeat and to overlap. */
const SCHEDULES = {
  picks: '0 6 * * *',
  'pick-upkeep': '* * * * *',
  settle: '* * * * *',
  notices: '* * * * *',
  'drop-folder': '* * * * *',
  'prune-odds': '20 4 * * *',
  'prune-accounts': '40 4 * * *',
};
export type JobName = keyof typeof SCHEDULES;

export class JobQueue implements BeforeApplicationShutdown {
  private readonly handlers = new Map<JobName, () => Promise<unknown>>();
  private stopping = false;

  private constructor(
    private readonly boss: PgBoss,
    private readonly database: Database,
  ) {}

  /** A queue that is not `working` only takes jobs, for a server to run. */
  static async open(database: Database, working: boolean): Promise<JobQueue> {
    const boss = new PgBoss({
      db: { executeSql: (text, values) => database.pool.query(text, values) },
      supervise: working,
      schedule: working,
    });
    boss.on('error', (error) => logFailure('Jobs', error.message));
    await database.alone(async () => {
      await boss.start();
      // pg-boss drops a job sent to an unknown queue. `short` keeps at most one waiting.
      for (const name of Object.keys(SCHEDULES)) {
        await boss.createQueue(name, { name, policy: 'short', retryLimit: 3, retryDelay: 2 });
      }
    });
    return new JobQueue(boss, database);
  }

  /** Names a job's work. Call it while modules initialise. */
  handle(name: JobName, handler: () => Promise<unknown>): void {
    this.handlers.set(name, handler);
  }

  async send(name: JobName): Promise<void> {
    await this.boss.send(name, {});
  }

  /** Runs each job once at the start too, to catch up on whatever was missed. */
  async work(): Promise<void> {
    for (const [name, handler] of this.handlers) {
      await this.boss.schedule(name, SCHEDULES[name], {}, { tz: 'America/New_York' });
      await this.send(name);
      await this.boss.work(name, { pollingIntervalSeconds: 0.5 }, () => this.run(name, handler));
    }
  }

  beforeApplicationShutdown(): Promise<void> {
    this.stopping = true;
    return this.boss.stop();
  }

  private async run(name: JobName, handler: () => Promise<unknown>): Promise<void> {
    let failure: string | null = null;
    try {
      await handler();
    } catch (error) {
      logFailure(`Job ${name}`, error);
      failure = describeFailure(error);
    }
    const run = { name, finishedAt: Date.now(), failure };
    if (failure !== null) await this.waitOutOutage();
    await this.database.db
      .insert(jobRuns)
      .values(run)
      .onConflictDoUpdate({ target: jobRuns.name, set: run });
    if (failure !== null) throw new Error(failure);
  }

  /** pg-boss retries a job promptly only if it can record the failure. */
  private async waitOutOutage(): Promise<void> {
    const answer = () => this.database.pool.query('select 1').catch(() => null);
    while (!this.stopping && !(await answer())) await setTimeout(1000);
  }
}

import { Module, type DynamicModule, type ValueProvider } from '@nestjs/common';
import { Database } from './database/database.ts';
import { ResponseCache } from './http/response-cache.ts';
import { JobQueue } from './jobs/job-queue.ts';
import { Snapshots } from './league/snapshots.ts';

interface Platform {
  database: Database;
  /** Whether this process runs jobs, or only queues them. */
  working: boolean;
  /** The clock, and whatever else the entry point hands in. */
  handedIn: ValueProvider[];
}

/** What every module can inject, in the server and in `ops` alike. */
@Module({})
export class PlatformModule {
  static with({ database, working, handedIn }: Platform): DynamicModule {
    const providers = [
      { provide: Database, useValue: database },
      { provide: JobQueue, useFactory: () => JobQueue.open(database, working) },
      Snapshots,
      ResponseCache,
      ...handedIn,
    ];
    return { module: PlatformModule, global: true, providers, exports: providers };
  }
}

import { Inject, Module, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { JobQueue } from '../jobs/job-queue.ts';
import { Clock } from '../services.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { DropFolder } from './drop-folder.ts';
import { Loader } from './loader.ts';
import { pruneOdds } from './prune-odds.ts';

@Module({ providers: [Loader, DropFolder], exports: [Loader] })
export class LoadsModule implements OnModuleInit {
  constructor(
    private readonly jobs: JobQueue,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly dropFolder: DropFolder,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  onModuleInit(): void {
    const folder = this.settings.DROP_FOLDER;
    if (folder) this.jobs.handle('drop-folder', () => this.dropFolder.empty(folder));
    this.jobs.handle('prune-odds', () => pruneOdds(this.database, this.clock.now()));
  }
}

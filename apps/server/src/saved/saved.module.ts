import { Module } from '@nestjs/common';
import { JobQueue } from '../jobs/job-queue.ts';
import { FavoritesController } from './favorites.controller.ts';
import { Favorites } from './favorites.ts';
import { SavedPicksController } from './saved-picks.controller.ts';
import { SavedPicks } from './saved-picks.ts';
import { Settlement } from './settlement.ts';

@Module({
  controllers: [SavedPicksController, FavoritesController],
  providers: [SavedPicks, Favorites, Settlement],
  exports: [SavedPicks, Favorites, Settlement],
})
export class SavedModule {
  constructor(jobs: JobQueue, settlement: Settlement) {
    jobs.handle('settle', () => settlement.run());
  }
}

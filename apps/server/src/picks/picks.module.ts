import { Module } from '@nestjs/common';
import { PickIds } from './pick-ids.ts';
import { PickJob } from './pick-job.ts';
import { PicksController } from './picks.controller.ts';

@Module({ controllers: [PicksController], providers: [PickIds, PickJob], exports: [PickJob] })
export class PicksModule {}

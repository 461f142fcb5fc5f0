import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { JobQueue } from '../jobs/job-queue.ts';
import { Delivery } from './delivery.ts';
import { NoticesController } from './notices.controller.ts';
import { Notices } from './notices.ts';

@Module({
  imports: [AccountsModule],
  controllers: [NoticesController],
  providers: [Notices, Delivery],
})
export class NoticesModule {
  constructor(jobs: JobQueue, delivery: Delivery) {
    jobs.handle('notices', () => delivery.run());
  }
}

import { Command, CommandRunner } from 'nest-commander';
import { Database } from '../../database/database.ts';
import { Clock } from '../../services.ts';
import { describeStatus } from './describe-status.ts';

@Command({
  name: 'status',
  description: 'Show how fresh the data is, what it lacks, and how the jobs last ran.',
})
export class StatusCommand extends CommandRunner {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    super();
  }

  async run(): Promise<void> {
    const at = this.clock.now();
    console.log(await this.database.transaction((tx) => describeStatus(tx, at), 'snapshot'));
  }
}

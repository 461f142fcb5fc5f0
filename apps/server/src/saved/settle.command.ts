import { Command, CommandRunner } from 'nest-commander';
import { Settlement } from './settlement.ts';

@Command({ name: 'settle', description: 'Settle every saved pick that can be settled' })
export class SettleCommand extends CommandRunner {
  constructor(private readonly settlement: Settlement) {
    super();
  }

  async run(): Promise<void> {
    const changed = await this.settlement.run({ everything: true });
    console.log(
      `Saved picks: ${changed} changed state, ${await this.settlement.countPending()} pending.`,
    );
  }
}

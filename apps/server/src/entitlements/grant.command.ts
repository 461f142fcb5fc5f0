import { PLAN_IDS } from '@overline/core/accounts/plans';
import { emailSchema } from '@overline/core/api/accounts';
import { easternClock } from '@overline/core/time';
import { Command, CommandRunner, Option } from 'nest-commander';
import { Grants } from './grants.ts';

@Command({
  name: 'grant',
  arguments: '<email> <plan>',
  description: 'Give an account a plan',
  argsDescription: { email: 'It need not have signed in yet', plan: PLAN_IDS.join(', ') },
})
export class GrantCommand extends CommandRunner {
  constructor(private readonly grants: Grants) {
    super();
  }

  @Option({
    flags: '--days <count>',
    description: 'How long it lasts from now (default: the plan’s period); 0 ends an earlier grant',
  })
  parseDays(text: string): number {
    if (!/^\d{1,5}$/.test(text)) throw new Error('--days must be a whole number from 0 to 99999.');
    return Number(text);
  }

  async run([address, name]: string[], { days }: { days?: number }): Promise<void> {
    const email = emailSchema.safeParse(address).data;
    if (!email) throw new Error(`"${address}" is not an e-mail address.`);
    const plan = PLAN_IDS.find((id) => id === name);
    if (!plan) throw new Error(`"${name}" is not a plan. The plans are ${PLAN_IDS.join(', ')}.`);
    const until = easternClock(await this.grants.give(email, plan, days)).format(
      'YYYY-MM-DD HH:mm',
    );
    console.log(
      days === 0
        ? `${email} has no grant of ${plan} now.`
        : `${email} has ${plan} until ${until} ET.`,
    );
  }
}

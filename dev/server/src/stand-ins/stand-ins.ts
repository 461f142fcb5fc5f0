import type { Services } from '@overline/server/services';
import { readFakeReceipt } from '../api/fake-receipt.ts';
import { DevClock } from './dev-clock.ts';
import { PrintedMail } from './printed-mail.ts';
import { RecordedPush } from './recorded-push.ts';

export function standIns(frozenAt: number | undefined) {
  return {
    clock: new DevClock(frozenAt),
    mail: new PrintedMail(),
    push: new RecordedPush(),
    receipts: { verify: (receipt) => Promise.resolve(readFakeReceipt(receipt)) },
  } satisfies Services;
}

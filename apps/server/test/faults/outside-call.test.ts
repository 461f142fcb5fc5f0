import { Logger } from '@nestjs/common';
import { expect, onTestFinished, it, vi } from 'vitest';
import { callOutside } from '../../src/outside-call.ts';

it('answers 503 for a silent service before the app gives up', async () => {
  Logger.overrideLogger(false);
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const call = callOutside('Mail', () => new Promise(() => {}));
  vi.advanceTimersByTime(9000);
  await expect(call).rejects.toMatchObject({ body: { statusCode: 503 } });
});

import { onTestFinished, vi } from 'vitest';

/** Moves real time on for the rest of the test. */
export function letPass(milliseconds: number) {
  vi.setSystemTime(Date.now() + milliseconds);
  onTestFinished(() => void vi.useRealTimers());
}

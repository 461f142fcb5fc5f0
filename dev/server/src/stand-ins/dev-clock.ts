import type { Clock } from '@overline/server/services';

/** Real time, or a moment that stands still, plus however far it has been moved on. */
export class DevClock implements Clock {
  offset = 0;

  constructor(private readonly frozenAt: number | undefined) {}

  get frozen(): boolean {
    return this.frozenAt !== undefined;
  }

  now(): number {
    return (this.frozenAt ?? Date.now()) + this.offset;
  }

  advanceTo(moment: number): void {
    this.offset += Math.max(0, moment - this.now());
  }
}

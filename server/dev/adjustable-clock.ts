import { Clock } from '../src/time/clock.js';

/** Follows the system time until `setNow` fixes it. */
export class AdjustableClock extends Clock {
  private fixedNow?: Date;

  getNow(): Date {
    return this.fixedNow ?? new Date();
  }

  setNow(now: Date | string | undefined): void {
    this.fixedNow = now === undefined ? undefined : new Date(now);
  }

  advanceBy(durationMs: number): void {
    this.fixedNow = new Date(this.getNow().getTime() + durationMs);
  }
}

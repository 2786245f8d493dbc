import type { DateTime } from 'luxon';
import { toZonedDateTime } from '../../src/time/zoned-time.js';
import type { AdjustableClock } from '../adjustable-clock.js';

const DEMO_TIME_ZONE = 'America/New_York';

interface TimelineEvent {
  time: DateTime<true>;
  run: () => Promise<unknown>;
}

/** Collects API calls with their times, and replays them in order on the adjustable clock. */
export class Timeline {
  readonly now: DateTime<true>;
  private readonly events: TimelineEvent[] = [];

  constructor(private readonly clock: AdjustableClock) {
    this.now = toZonedDateTime(clock.getNow(), DEMO_TIME_ZONE);
  }

  /** Returns the wall-clock time `dayOffset` days from today. An `hour` of 13.5 is 13:30. */
  getLocalTime(dayOffset: number, hour = 12): DateTime<true> {
    return this.now
      .plus({ days: dayOffset })
      .startOf('day')
      .set({ hour: Math.floor(hour), minute: (hour % 1) * 60 });
  }

  /** Ignores an event after `now`, so that today's agenda is paid only up to the present. */
  addEvent(time: DateTime<true>, run: TimelineEvent['run']): void {
    if (time <= this.now) this.events.push({ time, run });
  }

  setClock(time: DateTime<true>): void {
    this.clock.setNow(time.toJSDate());
  }

  async runEvents(): Promise<void> {
    const events = this.events.toSorted(
      (first, second) => first.time.toMillis() - second.time.toMillis(),
    );
    for (const { time, run } of events) {
      this.setClock(time);
      await run();
    }
  }
}

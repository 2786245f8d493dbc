/** The only source of the current time for rules. SQL never calls `now()`. */
export abstract class Clock {
  abstract getNow(): Date;
}

export class SystemClock extends Clock {
  getNow(): Date {
    return new Date();
  }
}

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Follows the system's time until it is first set, then stands still between moves. */
export class SettableClock implements Clock {
  private moment: Date | null = null;

  now(): Date {
    return this.moment ?? systemClock.now();
  }

  set(moment: Date): void {
    this.moment = moment;
  }
}

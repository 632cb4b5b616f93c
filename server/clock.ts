import { dayMs } from "@store-stamp/contract/time/seoul";

/** The last time that the data saw, and what the machine's clock shows now. */
export interface ClockJump {
  seen: Date;
  shown: Date;
}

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

const mostAheadMs = 90 * dayMs;
const mostBehindMs = dayMs;

/**
 * Follows a clock except across a jump, which would expire points and end sign-ins. It then stands
 * at the last time seen, so that reads stay right, until the clock returns or its date is accepted.
 */
export class GuardedClock implements Clock {
  private seen: Date;

  constructor(private readonly source: Clock) {
    this.seen = source.now();
  }

  now(): Date {
    const shown = this.source.now();
    return this.believes(shown) ? shown : this.seen;
  }

  jump(): ClockJump | null {
    const shown = this.source.now();
    return this.believes(shown) ? null : { seen: this.seen, shown };
  }

  /** Judges the clock from this time on: the one that the data saw, or one that is accepted. */
  resumeFrom(seen: Date): void {
    this.seen = seen;
  }

  private believes(shown: Date): boolean {
    const aheadMs = shown.getTime() - this.seen.getTime();
    if (aheadMs > mostAheadMs || aheadMs < -mostBehindMs) return false;
    if (aheadMs > 0) this.seen = shown;
    return true;
  }
}

/** The demo's clock and the tests' go where they are put. */
export function jumpOf(clock: Clock): ClockJump | null {
  return clock instanceof GuardedClock ? clock.jump() : null;
}

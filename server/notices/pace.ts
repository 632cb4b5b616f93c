import type { SendResult } from "./relay";
import { type Priority, priorities } from "./tables";

const firstWidth = 16;
const widest = 256;

/** Sends that may start beyond the width, so that no backlog makes anything more urgent wait. */
const headroom: Record<Priority, number> = {
  [priorities.call]: 64,
  [priorities.status]: 8,
  [priorities.earn]: 4,
  [priorities.reminder]: 0,
};

/**
 * How many sends one server has under way on one channel. As in TCP, the width doubles each round
 * until the provider first says "not yet", then halves at each such round and grows by one.
 */
export class Pace {
  private width = firstWidth;
  private underWay = 0;
  private slowdowns = 0;

  roomFor(priority: Priority): number {
    return Math.floor(this.width) + headroom[priority] - this.underWay;
  }

  /** Starts a send, and gives the function that ends it. */
  begin(): (outcome?: SendResult["outcome"]) => void {
    this.underWay += 1;
    const round = this.slowdowns;
    const wasBusy = this.underWay * 2 > this.width;
    return (outcome) => {
      this.underWay -= 1;
      if (outcome === "sent" && wasBusy) {
        this.width = Math.min(widest, this.width + (this.slowdowns > 0 ? 2 / this.width : 2));
      } else if (outcome === "later" && round === this.slowdowns) {
        this.slowdowns += 1;
        this.width = Math.max(1, this.width / 2);
      }
    };
  }
}

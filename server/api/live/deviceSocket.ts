import { Refusal } from "@store-stamp/contract/http/refusal";
import type { Topic } from "@store-stamp/contract/http/topics";
import {
  type Interests,
  type News,
  closeCodes,
  heartbeatMs,
  interests,
} from "@store-stamp/contract/live/messages";
import type { RawData, WebSocket } from "ws";

import type { Context } from "../../context";
import type { Audience, Listener } from "./audience";
import type { Feed } from "./feed";
import { hearingOf } from "./hearing";
import type { Places } from "./places";

export interface Hub {
  context: Context;
  audience: Audience;
  feed: Feed;
  places: Places;
}

/** However busy the store, a screen loads again at most this often. */
const leastGapMs = 250;
const mostMessagesPerBeat = 50;
const beatsPerPing = 6;

function read(data: RawData): Interests | undefined {
  try {
    return interests.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** What a device could have missed before the server knew of its new interests. */
function missedBetween(before: Interests | null, now: Interests): News["changed"] {
  if (!before || now.tokens.some((token) => !before.tokens.includes(token))) return "all";
  const missed = now.stores.flatMap(({ id, topics }) => {
    const heard = before.stores.find((store) => store.id === id)?.topics ?? [];
    return topics.filter((topic) => !heard.includes(topic));
  });
  return [...new Set(missed)];
}

/** One device's socket. */
export class DeviceSocket implements Listener {
  private interests: Interests | null = null;
  /** Checks run one after another, and news waits for them, so none passes an ended token. */
  private checks = Promise.resolve();
  private readonly untold = new Set<Topic>();
  private telling: { at: number; timer: NodeJS.Timeout } | null = null;
  private toldAt = -Infinity;
  private messages = 0;
  private beats = 0;
  private answeredPing = true;

  constructor(
    private readonly hub: Hub,
    private readonly socket: WebSocket,
  ) {
    const heart = setInterval(() => this.beat(), heartbeatMs);
    socket.on("message", (data) => this.receive(data));
    socket.on("pong", () => (this.answeredPing = true));
    // The library has closed it already, as for a message that is too large.
    socket.on("error", () => {});
    socket.on("close", () => {
      clearInterval(heart);
      clearTimeout(this.telling?.timer);
      hub.audience.remove(this);
      hub.places.leave(this);
    });
    if (!hub.places.take(this, "not yet")) this.close(closeCodes.tryLater);
  }

  tell(topics: Topic[], withinMs: number): void {
    for (const topic of topics) this.untold.add(topic);
    const now = performance.now();
    const at = Math.max(now + withinMs, this.toldAt + leastGapMs);
    if (this.telling && this.telling.at <= at) return;
    clearTimeout(this.telling?.timer);
    this.telling = { at, timer: setTimeout(() => void this.sendUntold(), at - now) };
  }

  recheck({ thorough } = { thorough: true }): void {
    this.check(async () => void (this.interests && (await this.seat(this.interests, thorough))));
  }

  close(code: number): void {
    this.hub.audience.remove(this);
    this.socket.close(code);
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private send(changed: News["changed"]): void {
    if (this.isOpen) this.socket.send(JSON.stringify({ changed } satisfies News));
  }

  private async sendUntold(): Promise<void> {
    const changed = [...this.untold];
    this.untold.clear();
    this.telling = null;
    this.toldAt = performance.now();
    await this.checks;
    this.send(changed);
  }

  private check(work: () => Promise<void>): void {
    this.checks = this.checks
      .then(() => (this.isOpen ? work() : undefined))
      .catch((error: unknown) =>
        this.close(error instanceof Refusal ? closeCodes.tokenEnded : closeCodes.tryLater),
      );
  }

  private async seat(wanted: Interests, thorough: boolean): Promise<void> {
    const hearing = await hearingOf(this.hub.context, wanted, { thorough });
    await this.hub.feed.listen();
    if (this.isOpen) this.hub.audience.seat(this, hearing);
  }

  private receive(data: RawData): void {
    this.messages += 1;
    const wanted = this.messages <= mostMessagesPerBeat && read(data);
    if (!wanted) return this.close(closeCodes.badMessage);
    this.check(async () => {
      await this.seat(wanted, true);
      if (!this.isOpen || !this.hub.places.take(this, wanted.tokens))
        return this.close(closeCodes.tryLater);
      this.send(missedBetween(this.interests, wanted));
      this.interests = wanted;
    });
  }

  private beat(): void {
    if (!this.interests) return this.socket.terminate();
    this.messages = 0;
    this.recheck({ thorough: false });
    this.check(async () => this.send([]));
    this.beats += 1;
    if (this.beats % beatsPerPing !== 0) return;
    // A device that has vanished, or reads nothing, gives its place up.
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
  }
}

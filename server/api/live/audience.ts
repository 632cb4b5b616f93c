import type { Topic } from "@store-stamp/contract/http/topics";
import { closeCodes } from "@store-stamp/contract/live/messages";

export interface Listener {
  tell(topics: Topic[], withinMs: number): void;
  /** Checks that its sign-in and links still stand. */
  recheck(): void;
  close(code: number): void;
}

/** What one listener hears, by id: everything of what is its own, and some topics of a store. */
export type Hearing = Map<string, "own" | readonly Topic[]>;

/** A change to these may have ended a sign-in or a link, or taken a role away. */
const topicsOfAccess: string[] = ["account", "team", "devices"];

/** A whole line's phones would otherwise all ask in the same instant. */
const spreadMs = { perListener: 3, most: 600 };

/** This server's sockets, by the ids that they hear of. */
export class Audience {
  private readonly hearings = new Map<Listener, Hearing>();
  private readonly byId = new Map<string, Set<Listener>>();

  get size(): number {
    return this.hearings.size;
  }

  /** Replaces what it hears. */
  seat(listener: Listener, hearing: Hearing): void {
    this.remove(listener);
    this.hearings.set(listener, hearing);
    for (const id of hearing.keys())
      this.byId.set(id, (this.byId.get(id) ?? new Set()).add(listener));
  }

  remove(listener: Listener): void {
    for (const id of this.hearings.get(listener)?.keys() ?? []) {
      const listeners = this.byId.get(id);
      listeners?.delete(listener);
      if (listeners?.size === 0) this.byId.delete(id);
    }
    this.hearings.delete(listener);
  }

  tell(id: string, topics: Topic[]): void {
    const listeners = this.byId.get(id);
    if (!listeners) return;
    const spread = Math.min(listeners.size * spreadMs.perListener, spreadMs.most);
    const bearsOnAccess = topics.some((topic) => topicsOfAccess.includes(topic));
    for (const listener of listeners) {
      const heard = this.hearings.get(listener)?.get(id) ?? [];
      if (heard === "own") {
        if (bearsOnAccess) listener.recheck();
        listener.tell(topics, 0);
      } else {
        const wanted = topics.filter((topic) => heard.includes(topic));
        if (wanted.length > 0) listener.tell(wanted, Math.random() * spread);
      }
    }
  }

  dismiss(): void {
    for (const listener of [...this.hearings.keys()]) listener.close(closeCodes.tryLater);
  }
}

import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

import type { Topic } from "@store-stamp/contract/http/topics";
import { sql } from "drizzle-orm";

import type { Context } from "../../context";
import { type Change, committedChanges } from "../../db/changes";
import type { Audience } from "./audience";
import { type Tidings, tidingsOf } from "./owners";

const channel = "store_stamp_live";
/** NOTIFY takes a lock that all servers share, so a busy server sends few, and large ones. */
const gatherMs = 50;
/** PostgreSQL takes 8,000. */
const payloadBytes = 7_000;

/** The sender, and then a line for each id: the id and its topics. */
function toPayloads(sender: string, tidings: Tidings): string[] {
  const payloads = [];
  let payload = sender;
  for (const [id, topics] of tidings) {
    if (payload.length > payloadBytes) {
      payloads.push(payload);
      payload = sender;
    }
    payload += `\n${id} ${[...topics].join(" ")}`;
  }
  return [...payloads, payload];
}

/** Carries the changes that commit on any server to the sockets on this one. */
export class Feed {
  private readonly name = randomUUID();
  private gathered: Change[] = [];
  private publishing: Promise<void> | null = null;
  private listening: Promise<() => void> | null = null;

  constructor(
    private readonly context: Context,
    private readonly audience: Audience,
  ) {
    committedChanges(context).on("change", this.gather);
  }

  /** Resolves once other servers' changes reach this one. Only a server with sockets listens. */
  async listen(): Promise<void> {
    const { database, log } = this.context;
    if (!database.listen) return;
    this.listening ??= database.listen(channel, this.receive, (err) => {
      log.warn({ err }, "Lost the connection for live changes");
      this.listening = null;
      // Their devices poll meanwhile, and catch up when they connect again.
      this.audience.dismiss();
    });
    await this.listening.catch((error: unknown) => {
      this.listening = null;
      throw error;
    });
  }

  async close(): Promise<void> {
    committedChanges(this.context).off("change", this.gather);
    await this.publishing;
    (await this.listening?.catch(() => null))?.();
  }

  private readonly gather = (change: Change): void => {
    const isHeard = this.context.database.listen || this.audience.size > 0;
    if (!isHeard || change.topics.length === 0) return;
    this.gathered.push(change);
    this.publishing ??= this.publishAll();
  };

  private async publishAll(): Promise<void> {
    // The reply to the write goes first.
    await pause(1);
    while (this.gathered.length > 0) {
      await this.publish(this.gathered.splice(0)).catch((err: unknown) =>
        this.context.log.warn({ err }, "Could not publish changes"),
      );
      await pause(gatherMs);
    }
    this.publishing = null;
  }

  private async publish(changes: Change[]): Promise<void> {
    const { db, listen } = this.context.database;
    const tidings = await tidingsOf(db, changes);
    for (const [id, topics] of tidings) this.audience.tell(id, [...topics]);
    if (!listen || tidings.size === 0) return;
    const payloads = sql.param(toPayloads(this.name, tidings));
    await db.execute(
      sql`select count(pg_notify(${channel}, each)) from unnest(${payloads}::text[]) each`,
    );
  }

  private readonly receive = (payload: string): void => {
    if (payload.startsWith(this.name)) return;
    for (const line of payload.split("\n").slice(1)) {
      const [id = "", ...topics] = line.split(" ");
      this.audience.tell(id, topics as Topic[]);
    }
  };
}

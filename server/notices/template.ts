import type { Bilingual, Language } from "@store-stamp/contract/language";
import type { LinkKind } from "@store-stamp/contract/links";
import type { NoticeKind } from "@store-stamp/contract/notices/notice";
import { after } from "@store-stamp/contract/time/seoul";
import { type SQL, type SQLWrapper, and, between, eq, sql } from "drizzle-orm";

import type { Context, Scope } from "../context";
import { noteChange } from "../db/changes";
import { type Priority, notices, priorities } from "./tables";

/** Informational only, with `#{name}` for a variable. The store's name goes before it, the link after. */
export type Wording = Bilingual & {
  /** It may pass the 90 bytes of one SMS. A test holds every other wording to them. */
  long?: true;
};

export interface Worded {
  /** Which wording, if not the one with the template's own name. */
  wording?: string;
  /** Further variables, written as the text shows them. */
  values?: Record<string, string | number>;
}

export interface NoticeTemplate<Variables extends object> {
  /** Stored with each notice, so never renamed. */
  name: string;
  kind: NoticeKind;
  /** By default, news of a wait or an order goes before news of a card. */
  priority?: Priority;
  /** By the name that the provider is given. Messengers approve each, so a name is one wording. */
  wordings: Record<string, Wording>;
  word?(variables: Variables, language: Language): Worded;
  link?: { kind: LinkKind; lastsMs: number };
  /** A condition on the row of `notices`, tested before each send. If it fails, none is made. */
  stillTrue?(today: string | SQLWrapper): SQL;
}

export interface Addressee {
  userId: string;
  storeId: string;
  subjectId: string;
}

export function relayChannels({ relay }: Context) {
  return relay?.channels ?? [];
}

/** The SQL call that queues a notice, for a statement that queues many. */
export function queueing(
  scope: Scope,
  template: NoticeTemplate<never>,
  { userId, storeId, subjectId }: Record<keyof Addressee, string | SQL>,
  variables: SQL,
): SQL {
  const { name, kind, priority = kind === "earn" ? priorities.earn : priorities.status } = template;
  return sql`app.queue_notice(${userId}, ${storeId}, ${subjectId}, ${name}, ${variables},
                              ${sql.param(relayChannels(scope))}, ${scope.now}, ${priority})`;
}

/** Call it inside the transaction of what it reports. Variables must hold nothing personal. */
export async function queueNotice<Variables extends object>(
  scope: Scope,
  template: NoticeTemplate<Variables>,
  addressee: Addressee,
  variables: Variables,
): Promise<void> {
  const json = sql`${JSON.stringify(variables)}::text::jsonb`;
  await scope.db.execute(sql`select ${queueing(scope, template, addressee, json)}`);
  noteChange(scope, { topics: ["notices"], owners: [addressee.userId] });
}

export async function wasQueuedWithin(
  { db, now }: Scope,
  { name }: { name: string },
  { userId, subjectId }: Omit<Addressee, "storeId">,
  ms: number,
): Promise<boolean> {
  const isSame = and(
    eq(notices.userId, userId),
    eq(notices.subjectId, subjectId),
    eq(notices.template, name),
  );
  // On both sides, since a request that began later may have committed first.
  const isRecent = between(notices.createdAt, after(now, 1 - ms), after(now, ms));
  return (await db.$count(notices, and(isSame, isRecent))) > 0;
}

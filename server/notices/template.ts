import type { Bilingual } from "@store-stamp/contract/language";
import type { LinkKind } from "@store-stamp/contract/links";
import type { NoticeKind } from "@store-stamp/contract/notices/notice";
import { sql } from "drizzle-orm";

import type { Context, Scope } from "../context";

export interface NoticeTemplate<Variables extends object> {
  /** Stored with each notice, so never renamed. */
  name: string;
  kind: NoticeKind;
  /**
   * Informational only. The store's name is put before it and the link after it. Each wording has
   * its own name for the relay, since messengers approve templates one by one: `variant` gives it.
   */
  text(variables: Variables): Bilingual & { variant?: string };
  link?: { kind: LinkKind; lastsMs: number };
  /** Asked before each send. A notice that is no longer true is dropped. */
  isStillTrue?(scope: Scope, subjectId: string, variables: Variables): Promise<boolean>;
}

export interface Addressee {
  userId: string;
  storeId: string;
  subjectId: string;
}

export function relayChannels({ relay }: Context) {
  return relay?.channels ?? [];
}

/** Call it inside the transaction of what it reports. Variables must hold nothing personal. */
export async function queueNotice<Variables extends object>(
  scope: Scope,
  template: NoticeTemplate<Variables>,
  { userId, storeId, subjectId }: Addressee,
  variables: Variables,
): Promise<void> {
  await scope.db.execute(
    sql`select app.queue_notice(${userId}, ${storeId}, ${subjectId}, ${template.name},
          ${JSON.stringify(variables)}::text::jsonb, ${sql.param(relayChannels(scope))}, ${scope.now})`,
  );
}

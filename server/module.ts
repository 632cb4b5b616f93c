import type { NewStore } from "@store-stamp/contract/stores/endpoints";
import type { BackupStatus } from "@store-stamp/contract/owner/status";
import type { SQL } from "drizzle-orm";

import type { LinkHolder } from "./auth/caller";
import type { Scope } from "./context";
import type { Page } from "./http/page";
import type { Route } from "./http/route";
import type { NoticeTemplate } from "./notices/template";
import type { StoreRow } from "./stores/tables";
import type { WaitRow } from "./waitlist/tables";
import type { Chore } from "./work/chore";

/** Everything that one domain adds to the server. */
export interface Module {
  routes: Route[];
  pages?: Page[];
  /** `.sql` files under `server/` that define functions in the schema `app`. */
  routines?: string[];
  chores?: Chore[];
  notices?: NoticeTemplate<never>[];
  /** For the owner's status, from the module that makes backups by itself. */
  backupStatus?(scope: Scope): Promise<BackupStatus>;
  /** For the audit: each rule with a query for the `id` of every row that breaks it. */
  invariants?: Record<string, SQL>;
  /**
   * The domain's part of deleting an account, inside its transaction. The user's row is already
   * blank, so no notice reaches them. Pass `phone` to `maskQuotes` for each column of typed text.
   */
  erase?(scope: Scope, userId: string, phone: string): Promise<void>;

  // A folder imports only those below it, so these are how it calls upward, in its transaction.
  storeCreated?(scope: Scope, storeId: string, store: NewStore): Promise<unknown>;
  /** Its hours or days off. The store is locked. */
  hoursChanged?(scope: Scope, store: StoreRow): Promise<void>;
  /** It is as it was before the seating. */
  partySeated?(scope: Scope, wait: WaitRow): Promise<void>;
  /** The store is locked. */
  seatingGroupsChanged?(scope: Scope, store: StoreRow): Promise<void>;
  /** They are losing their numbers, by age or by a deletion. Whatever else tells of them must go. */
  waitsForgotten?(scope: Scope, waitIds: string[]): Promise<void>;
  /** Whom the short link in a text admits. It only reads, outside any transaction. */
  openShortLink?(scope: Scope, token: string): Promise<LinkHolder | null>;
}

import type { ServerStatus } from "@store-stamp/contract/owner/status";

import { jumpOf } from "../clock";
import type { Scope } from "../context";
import { megabyte, reserveBytes } from "../db/room";
import { messageStatus } from "../notices/status";
import { hasOneStore } from "../stores/onlyStore";

/** Early enough that backups and photos still work when the owner hears of it. */
const lowBytes = 500 * megabyte;

function diskState({ database }: Scope): ServerStatus["disk"] {
  if (database.kind !== "embedded") return null;
  if (!database.hasRoom()) return "full";
  return database.hasRoom(lowBytes - reserveBytes) ? "ok" : "low";
}

export async function readStatus(scope: Scope, storeId: string) {
  const backups = scope.modules.find((module) => module.backupStatus);
  return {
    isOnlyStore: await hasOneStore(scope),
    messages: await messageStatus(scope, storeId),
    backup: (await backups?.backupStatus?.(scope)) ?? null,
    disk: diskState(scope),
    clockJump: jumpOf(scope.clock),
  };
}

import { operatorRefusals } from "@store-stamp/contract/operator/refusals";

import type { Database } from "./database";

export const megabyte = 2 ** 20;

/** The engine dies if it cannot write its log, so writes stop while there is still room for that. */
export const reserveBytes = 64 * megabyte;

/** The log grows 16 MB at a time. Large work leaves one such step for itself and one for earning. */
const marginBytes = 32 * megabyte;

/** Whether a backup, an import or a photo may take `bytes` more. Ask again before each step. */
export function hasRoomFor({ database }: { database: Database }, bytes = 0): boolean {
  return database.hasRoom(marginBytes + bytes);
}

export function requireRoomFor(scope: { database: Database }, bytes = 0): void {
  if (hasRoomFor(scope, bytes)) return;
  throw operatorRefusals.disk_low(Math.ceil((reserveBytes + marginBytes + bytes) / megabyte));
}

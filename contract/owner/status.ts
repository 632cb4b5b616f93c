import { z } from "zod";

import { instant } from "../http/fields";
import { messageStatus } from "../notices/status";

export const backupStatus = z.object({
  /** When the newest daily backup was made. */
  lastAt: z.iso.datetime().nullable(),
  /** The latest try failed. */
  isFailing: z.boolean(),
});
export type BackupStatus = z.infer<typeof backupStatus>;

export const serverStatus = z.object({
  /** Its owner may then download a backup, and accept a new date. */
  isOnlyStore: z.boolean(),
  messages: messageStatus,
  /** Null on PostgreSQL, whose backups and disk are its operator's. */
  backup: backupStatus.nullable(),
  disk: z.enum(["ok", "low", "full"]).nullable(),
  /** Set while the server saves nothing because its clock has jumped. */
  clockJump: z.object({ seen: instant, shown: instant }).nullable(),
});
export type ServerStatus = z.output<typeof serverStatus>;

export type Trouble = "clock" | "diskFull" | "messagesDown" | "messageLimit" | "diskLow" | "backup";

/** What needs someone to act, the gravest first. */
export function troublesOf({ messages, backup, disk, clockJump }: ServerStatus): Trouble[] {
  const holds: Record<Trouble, unknown> = {
    clock: clockJump,
    diskFull: disk === "full",
    messagesDown: messages.state === "down",
    messageLimit: messages.limitReached,
    diskLow: disk === "low",
    backup: backup?.isFailing,
  };
  return (Object.keys(holds) as Trouble[]).filter((trouble) => holds[trouble]);
}

import { z } from "zod";

export const backupStatus = z.object({
  /** When the newest daily backup was made. */
  lastAt: z.iso.datetime().nullable(),
  /** The latest try failed. */
  isFailing: z.boolean(),
});
export type BackupStatus = z.infer<typeof backupStatus>;

import { createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";

import { syncPath } from "../db/syncPath";
import { checkBackup } from "./format";

/** The file appears only once it is whole, checked and on the disk, readable by its owner alone. */
export async function saveBackup(backup: AsyncIterable<Uint8Array>, file: string): Promise<void> {
  const draft = `${file}.partial`;
  await rm(draft, { force: true });
  try {
    await pipeline(backup, createWriteStream(draft, { flags: "wx", mode: 0o600, flush: true }));
    await checkBackup(draft);
    await rename(draft, file);
    syncPath(dirname(file));
  } finally {
    await rm(draft, { force: true });
  }
}

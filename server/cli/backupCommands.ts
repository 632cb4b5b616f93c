import { statSync } from "node:fs";

import { downloadBackup } from "@store-stamp/contract/operator/endpoints";
import type { Command } from "commander";

import { checkBackup } from "../backup/format";
import { saveBackup } from "../backup/save";
import { createLog } from "../log";
import { OperatorError } from "../operatorError";
import { readSettings } from "../settings";
import { fetchAsOperator } from "./operatorClient";

async function backUp(file: string): Promise<void> {
  if (statSync(file, { throwIfNoEntry: false })?.size) {
    await checkBackup(file).catch(() => {
      throw new OperatorError(`${file} exists and is not a backup, so it was left alone.`);
    });
  }
  const { body } = await fetchAsOperator(downloadBackup);
  await saveBackup(body ?? new Blob([]).stream(), file);
  console.log(`Saved ${file}`);
}

async function restore(file: string): Promise<void> {
  const settings = readSettings(process.env);
  // First, so that a damaged file does not even create a database.
  const header = await checkBackup(file);
  const { openDatabase } = await import("../openServer");
  const { restoreBackup } = await import("../backup/restore");
  const database = await openDatabase(settings, createLog());
  await restoreBackup(database, file, header).finally(() => database.close());
  console.log(`Restored the backup of ${header.createdAt}. You can start the server.`);
}

export function addBackupCommands(program: Command): void {
  program
    .command("backup")
    .description("save all of the running server's data, photos and keys to a file")
    .argument("<file>", "where to save it; an earlier backup there is replaced")
    .action(backUp);

  program
    .command("restore")
    .description("with no server running, load a backup into an empty DATA_DIR or DATABASE_URL")
    .argument("<file>", "a backup from either kind of database")
    .action(restore);
}

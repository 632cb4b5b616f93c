import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";

import splitLines from "split2";
import { z } from "zod";

import { OperatorError } from "../operatorError";

/**
 * A backup is gzipped lines of JSON: this header, then `["table", [rows…]]` for each batch of rows,
 * then the trailer. gzip's checksum shows damage, and the trailer that the writer finished.
 */
export const backupHeader = z.object({
  storeStampBackup: z.literal(1),
  createdAt: z.iso.datetime(),
  /** The hashes of the migrations that gave the rows their shape. */
  migrations: z.array(z.string()),
});
export type BackupHeader = z.infer<typeof backupHeader>;

/** Each chunk takes a turn of the event loop, which a busy keypad makes long. */
export const chunkSize = 512 * 1024;

export const trailer = '"end"';

export function batchLine(table: string, jsonRows: string): string {
  return `[${JSON.stringify(table)},[${jsonRows}]]\n`;
}

/** The rows stay text, so that the database alone reads their numbers and dates. */
export function readBatch(line: string): { table: string; jsonRows: string } {
  const comma = line.indexOf(",");
  return { table: JSON.parse(line.slice(1, comma)) as string, jsonRows: line.slice(comma + 1, -1) };
}

/** Unlike `readline`, it reads no further ahead than its reader, whatever the file's size. */
export function linesOf(file: string): AsyncIterable<string> {
  // The pipeline hands any failure on to its last stream, whose reader then throws it.
  return pipeline(
    createReadStream(file, { highWaterMark: chunkSize }),
    createGunzip({ chunkSize }),
    splitLines({ readableHighWaterMark: 1 }),
    () => {},
  );
}

/** For a file that was checked when it was saved. */
export async function readHeader(file: string): Promise<BackupHeader> {
  for await (const line of linesOf(file)) return backupHeader.parse(JSON.parse(line));
  throw new Error("The backup is empty");
}

/** Reads the whole file, and gives its header if all of it is there. */
export async function checkBackup(file: string): Promise<BackupHeader> {
  let header: BackupHeader | undefined;
  let last: string | undefined;
  try {
    for await (last of linesOf(file)) header ??= backupHeader.parse(JSON.parse(last));
  } catch (error) {
    if (error instanceof Error && "syscall" in error) throw error;
    header = undefined;
  }
  if (header && last === trailer) return header;
  throw new OperatorError(`${file} is damaged, or is not a Store Stamp backup.`);
}

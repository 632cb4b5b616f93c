import fs from "node:fs";

/** Flushes a file or a directory to the disk. Windows can do so for no directory. */
export function syncPath(path: string): void {
  if (process.platform === "win32" && fs.statSync(path).isDirectory()) return;
  const descriptor = fs.openSync(path, process.platform === "win32" ? "r+" : "r");
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

import { execFileSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { onTestFinished } from "vitest";

import { megabyte } from "../db/room";

function mountDisk() {
  const folder = fs.mkdtempSync(join(tmpdir(), "store-stamp-disk-"));
  const isMounted =
    spawnSync("mount", ["-t", "tmpfs", "-o", "size=400m", "tmpfs", folder]).status === 0;
  const remove = () => {
    if (isMounted) execFileSync("umount", ["--lazy", folder]);
    fs.rmdirSync(folder);
  };
  return { folder, isMounted, remove };
}

const trial = mountDisk();
trial.remove();
/** Mounting takes Linux and root. */
export const canMountDisk = trial.isMounted;

/** A file system of the test's own, which another file fills until only so much is free. */
export function smallDisk() {
  const { folder, remove } = mountDisk();
  onTestFinished(remove);
  const filler = join(folder, "filler");
  const freeBytes = () => {
    const { bavail, bsize } = fs.statfsSync(folder);
    return bavail * bsize;
  };
  return {
    folder,
    freeMegabytes: () => freeBytes() / megabyte,
    empty: () => fs.rmSync(filler, { force: true }),
    leaveFree(megabytes) {
      fs.rmSync(filler, { force: true });
      execFileSync("fallocate", ["--length", String(freeBytes() - megabytes * megabyte), filler]);
    },
  };
}

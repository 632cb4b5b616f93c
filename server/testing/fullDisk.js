// Loaded into a server with --import. A file named by FULL_DISK makes its disk act full:
// "nearly" leaves a megabyte free, and "suddenly" fails each write with no warning.
import fs from "node:fs";

const state = () => fs.readFileSync(process.env.FULL_DISK, "utf8");
const { statfsSync, writeSync } = fs;

fs.statfsSync = (path) => (state() === "nearly" ? { bavail: 256, bsize: 4096 } : statfsSync(path));

fs.writeSync = (descriptor, ...rest) => {
  if (descriptor <= 2 || state() !== "suddenly") return writeSync(descriptor, ...rest);
  throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
};

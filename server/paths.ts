import { fileURLToPath } from "node:url";

/** A file of the package. This module and the bundle in `dist/` both lie one folder below it. */
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../${relative}`, import.meta.url));
}

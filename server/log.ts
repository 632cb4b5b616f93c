import { inspect } from "node:util";

import { pino } from "pino";

import { rootCause } from "./db/errors";

// Runs of digits could be a number or a code, and long words a token.
const sensitive = /[\w-]{32,}|\d[\d\s.-]{2,}\d/g;

/** The embedded engine's file system throws plain objects that hold one of WASI's error numbers. */
const engineErrors: Record<number, string> = {
  2: "Permission denied",
  19: "Disk quota exceeded",
  29: "Input/output error",
  33: "Too many open files",
  44: "No such file or directory",
  48: "Out of memory",
  51: "No space left on device",
  63: "Operation not permitted",
  69: "Read-only file system",
};

/** Query errors quote their parameters, so only a masked message and the call stack are kept. */
export function describeError(error: unknown) {
  const cause = rootCause(error);
  const { name, code, errno, message, stack } = Object(cause) as Partial<NodeJS.ErrnoException>;
  const engineError = errno === undefined ? undefined : (engineErrors[errno] ?? `Error ${errno}`);
  return {
    type: name ?? typeof cause,
    code,
    message: (message || engineError || inspect(cause)).replace(sensitive, "…"),
    stack: stack?.split("\n").filter((line) => line.startsWith("    at ")),
  };
}

export function createLog(destination?: pino.DestinationStream) {
  return pino({ level: "warn", base: null, serializers: { err: describeError } }, destination);
}

export type Log = ReturnType<typeof createLog>;

import { pino } from "pino";

import { rootCause } from "./db/errors";

// Runs of digits could be a number or a code, and long words a token.
const sensitive = /[\w-]{32,}|\d[\d\s.-]{2,}\d/g;

/** Query errors quote their parameters, so only a masked message and the call stack are kept. */
function describeError(error: unknown) {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  return {
    type: cause.name,
    code: "code" in cause ? cause.code : undefined,
    message: cause.message.replace(sensitive, "…"),
    stack: cause.stack?.split("\n").filter((line) => line.startsWith("    at ")),
  };
}

export function createLog(destination?: pino.DestinationStream) {
  return pino({ level: "warn", base: null, serializers: { err: describeError } }, destination);
}

export type Log = ReturnType<typeof createLog>;

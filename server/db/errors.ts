/** drizzle wraps the driver's error in one that quotes the query's parameters. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

export function sqlState(error: unknown): unknown {
  const cause = rootCause(error);
  return cause instanceof Error && "code" in cause ? cause.code : undefined;
}

export const deadlockState = "40P01";

/** What `app.post_entry` raises for a balance past its limit. */
export const cardFullState = "SS409";

export function isDiskFull(error: unknown): boolean {
  return sqlState(error) === "53100";
}

// A connection that failed or broke, a server that is stopping or starting, or too many clients.
const unreachableStates = /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// pg gives these no code.
const unreachableMessages =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying/;

export function isUnreachable(error: unknown): boolean {
  return (
    unreachableStates.test(String(sqlState(error))) ||
    unreachableMessages.test(String((rootCause(error) as Error | undefined)?.message))
  );
}

/** drizzle wraps the driver's error in one that quotes the query's parameters. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

export function sqlState(error: unknown): unknown {
  const cause = rootCause(error);
  return cause instanceof Error && "code" in cause ? cause.code : undefined;
}

export const deadlockState = "40P01";
export const lockTimeoutState = "55P03";

/** What `app.post_entry` raises for a balance past its limit. */
export const cardFullState = "SS409";

export function isDiskFull(error: unknown): boolean {
  return sqlState(error) === "53100";
}

// A connection that failed or broke, a server that is stopping or starting, or too many clients.
const unreachableStates =
  /^(08...|57P0.|53300|ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these no code.
const unreachableMessages =
  /^Connection terminated|is not queryable$|^timeout (expired|exceeded when trying)/;

export function isUnreachable(error: unknown): boolean {
  const cause = rootCause(error) as NodeJS.ErrnoException | undefined;
  return (
    // A stopped database takes its Unix socket with it, which gives a plain ENOENT.
    cause?.syscall === "connect" ||
    unreachableStates.test(String(sqlState(error))) ||
    unreachableMessages.test(String(cause?.message))
  );
}

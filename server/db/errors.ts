/** drizzle wraps the driver's error in one that quotes the query's parameters. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

export function sqlState(error: unknown): unknown {
  const cause = rootCause(error);
  return cause instanceof Error && "code" in cause ? cause.code : undefined;
}

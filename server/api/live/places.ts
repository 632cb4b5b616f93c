/** Sockets on one server. A device that gets no place polls. */
export const mostSockets = {
  inAll: 15_000,
  /** Guests, and apart from them those that have yet to speak, leave room for the rest. */
  withoutToken: 3_000,
  /** A browser's tabs share a sign-in, and a party's phones a link. */
  perToken: 40,
};

/** Counts the sockets that hold each token. */
export class Places {
  private readonly held = new Map<object, string[]>();
  private readonly counts = new Map<string, number>();

  /** Gives up what the socket held, and says whether there is room for it with these tokens. */
  take(socket: object, tokens: string[] | "not yet"): boolean {
    this.leave(socket);
    const { inAll, withoutToken, perToken } = mostSockets;
    const hasToken = tokens !== "not yet" && tokens.length > 0;
    const [keys, most] = hasToken ? [tokens, perToken] : [[String(tokens)], withoutToken];
    const countOf = (key: string) => this.counts.get(key) ?? 0;
    if (this.held.size >= inAll || keys.some((key) => countOf(key) >= most)) return false;
    for (const key of keys) this.counts.set(key, countOf(key) + 1);
    this.held.set(socket, keys);
    return true;
  }

  leave(socket: object): void {
    for (const key of this.held.get(socket) ?? []) {
      const left = (this.counts.get(key) ?? 0) - 1;
      if (left > 0) this.counts.set(key, left);
      else this.counts.delete(key);
    }
    this.held.delete(socket);
  }
}

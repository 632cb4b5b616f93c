// What `boot/` has read while the app was loading. They are separate scripts, hence the global.
declare const globalThis: { earlyReplies?: Map<string, unknown> };

const replies = (globalThis.earlyReplies ??= new Map<string, unknown>());

const keyOf = (path: string, linkToken: string | null) => `${path} ${linkToken}`;

export function keepEarlyReply(path: string, linkToken: string | null, data: unknown): void {
  replies.set(keyOf(path, linkToken), data);
}

/** Each reply is given once. */
export function takeEarlyReply(path: string, linkToken: string | null): unknown {
  const data = replies.get(keyOf(path, linkToken));
  replies.delete(keyOf(path, linkToken));
  return data;
}

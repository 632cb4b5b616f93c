import type { IncomingHttpHeaders } from "node:http";

import { Agent, request } from "undici";

const timeoutMs = 10_000;
const longestReplyBytes = 65_536;

const dispatcher = new Agent();

export interface Reply {
  status: number;
  headers: IncomingHttpHeaders;
  /** As much of the body as came in time and fits. */
  text: string;
}

/** It rejects if no status comes in time, and follows no redirect. `fetch` costs far more CPU. */
export async function post(
  url: string,
  headers: Record<string, string>,
  body: string,
): Promise<Reply> {
  const giveUp = new AbortController();
  const timer = setTimeout(() => giveUp.abort(new Error("No answer in 10 s")), timeoutMs);
  try {
    const { signal } = giveUp;
    const reply = await request(url, { method: "POST", headers, body, signal, dispatcher });
    const text = await startOf(reply.body);
    return { status: reply.statusCode, headers: reply.headers, text };
  } finally {
    clearTimeout(timer);
  }
}

async function startOf(body: AsyncIterable<Buffer>): Promise<string> {
  const chunks = [];
  let bytes = 0;
  try {
    for await (const chunk of body) {
      chunks.push(chunk);
      if ((bytes += chunk.length) > longestReplyBytes) break;
    }
  } catch {
    // The status stands, even if the connection broke after it.
  }
  return Buffer.concat(chunks).toString();
}

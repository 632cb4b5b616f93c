import type { IncomingHttpHeaders } from "node:http";

import { Agent, type Dispatcher } from "undici";

const timeoutMs = 10_000;
const longestReplyBytes = 65_536;

const agent = new Agent();

export interface Reply {
  status: number;
  headers: IncomingHttpHeaders;
  /** As much of the body as came in time and fits. */
  text: string;
}

/**
 * It rejects if no status comes in time, and follows no redirect. Every notice passes here, so it
 * makes none of the streams and signals on which `fetch` and `request` spend most of their time.
 */
export function post(url: string, headers: Record<string, string>, body: string): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let bytes = 0;
    let head: Omit<Reply, "text"> | undefined;
    let exchange: Dispatcher.DispatchController | undefined;
    let failure: Error | undefined;

    // A status stands, whatever becomes of the connection after it.
    function finish(error?: Error) {
      clearTimeout(timer);
      if (head) resolve({ ...head, text: Buffer.concat(chunks).toString() });
      else reject(error);
    }

    function giveUp(reason: string) {
      finish((failure = new Error(reason)));
      exchange?.abort(failure);
    }

    const { origin, pathname, search } = new URL(url);
    const timer = setTimeout(giveUp, timeoutMs, "No answer in 10 s");
    agent.dispatch(
      { origin, path: pathname + search, method: "POST", headers, body },
      {
        onRequestStart(controller) {
          exchange = controller;
          if (failure) controller.abort(failure);
        },
        onResponseStart(_, status, replyHeaders) {
          if (status >= 200) head = { status, headers: replyHeaders };
        },
        onResponseData(_, chunk) {
          chunks.push(chunk);
          if ((bytes += chunk.length) > longestReplyBytes) giveUp("The reply is too long");
        },
        onResponseEnd: () => finish(),
        onResponseError: (_, error) => finish(error),
      },
    );
  });
}

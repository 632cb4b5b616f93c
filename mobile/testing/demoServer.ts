import { request } from "node:http";
import { text } from "node:stream/consumers";

import { act } from "expo-router/testing-library";

import { http } from "@/services/api/client";

import { shortLivedFlags, startServerProcess } from "../../scripts/serverProcess";
import { passTime } from "./openApp";

/** Starts the real demo server, and carries the app's calls to it in place of a phone's network. */
export async function startDemoServer() {
  const options = { repositoryRoot: "..", nodeFlags: shortLivedFlags };
  const server = await startServerProcess("demo", {}, options);
  const calls = [];

  async function carry(config) {
    const url = http.getUri({ ...config, baseURL: `${server.url}/api` });
    const options = { method: config.method, headers: config.headers.toJSON(), agent: false };
    const reply = await new Promise((resolve, reject) => {
      request(url, options, resolve).on("error", reject).end(config.data);
    });
    const [status, data] = [reply.statusCode, await text(reply)];
    return { status, data, headers: reply.headers, config };
  }

  http.defaults.adapter = (config) => {
    calls.push(carry(config));
    return calls.at(-1);
  };

  return {
    stop: server.stop,

    /**
     * Waits until the app has nothing more to ask, and lists the calls that were refused. The app's
     * clock stands still while a reply is on its way, so a slow machine changes nothing.
     */
    async answerAll() {
      const replies = [];
      while (calls.length > 0) {
        await act(async () => void replies.push(...(await Promise.all(calls.splice(0)))));
        await passTime();
        await passTime();
      }
      return replies
        .filter(({ status }) => status >= 400)
        .map(({ status, config }) => `${config.method} ${config.url}: ${status}`);
    },
  };
}

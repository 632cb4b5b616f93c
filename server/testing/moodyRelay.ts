import { setTimeout as pause } from "node:timers/promises";

import { signedPost } from "../http/signedPost";
import { startRelay } from "./standInRelay";

export const moods = ["slow", "rationed", "down", "hanging", "wrong after the fact"];

/**
 * A relay that goes wrong in the way that `mood` names. Only first tries fail, so that every notice
 * can get through. `arrived` holds, by id, what reached a phone. `serverUrl` is where it reports.
 */
export async function startMoodyRelay(serverUrl) {
  const [offered, lost, arrived, reports] = [new Set(), new Set(), new Map(), []];
  const met = new Set();
  let requests = 0;

  async function reportLost(id) {
    const report = () =>
      signedPost({ url: `${serverUrl()}/api/messages/reports`, secret: relay.secret }, id, {
        id,
        delivered: false,
      });
    while ((await report().catch(() => null))?.status !== 204) await pause(50);
  }

  const relay = await startRelay(async (message) => {
    const { id, channel } = message;
    const { mood } = relay;
    met.add(mood);
    if (mood === "rationed" && (requests += 1) % 3 > 0) return 429;
    const isFirstTry = !offered.has(id);
    offered.add(id);
    if (isFirstTry && mood === "down") return 500;
    if (isFirstTry && mood === "wrong after the fact" && channel === "messenger") {
      lost.add(id);
      reports.push(reportLost(id));
    }
    if (!lost.has(id)) arrived.set(id, message);
    if (mood === "slow") await pause(2_000);
    return isFirstTry && mood === "hanging" ? null : 200;
  });

  return Object.assign(relay, {
    ...{ mood: "well", arrived, met },
    async recover() {
      relay.mood = "well";
      await Promise.all(reports);
    },
  });
}

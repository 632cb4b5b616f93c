import {
  collectPushes,
  localPushTokenPrefix,
  pollMs,
} from "@store-stamp/contract/notices/endpoints";
import { focusManager } from "@tanstack/react-query";

import { callApi } from "@/services/api/client";
import { onLiveChange } from "@/services/live/reload";
import { userStorage } from "@/services/userStorage";
import { randomId } from "@/utils/randomId";

import type { Notifier } from "./notifier";

// Stored, because a browser's tabs share one sign-in and so must share its token.
async function ownToken(): Promise<string> {
  const stored = await userStorage.getItem("push-token");
  if (stored) return stored;
  const token = localPushTokenPrefix + randomId();
  await userStorage.setItem("push-token", token);
  return token;
}

/**
 * Needs no provider: it collects pushes from our own server while the app is in view. Once it
 * stops asking, the server falls back to the next channel.
 */
export const localNotifier: Notifier = {
  register: ownToken,

  onMessage(handler) {
    let listening = true;
    // A call comes again at each poll until it is answered.
    let handed: unknown[] = [];
    async function collect() {
      if (!focusManager.isFocused()) return;
      const body = { token: await ownToken() };
      // The next poll is the retry.
      const pushes = await callApi(collectPushes, { body }, { idempotencyKey: null }).catch(
        () => null,
      );
      if (!listening || !pushes) return;
      pushes.items.filter(({ id }) => !handed.includes(id)).forEach((notice) => handler(notice));
      handed = pushes.items.map(({ id }) => id);
    }
    void collect();
    const timer = setInterval(collect, pollMs);
    const stopHearing = onLiveChange("notices", collect);
    return () => {
      listening = false;
      stopHearing();
      clearInterval(timer);
    };
  },
};

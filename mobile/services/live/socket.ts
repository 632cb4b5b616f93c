import { getMe } from "@store-stamp/contract/auth/endpoints";
import { closeCodes, heartbeatMs, livePath, type News } from "@store-stamp/contract/live/messages";
import { focusManager, onlineManager } from "@tanstack/react-query";

import { callApi } from "@/services/api/client";
import { queryClient } from "@/services/api/queryClient";
import { serverAddress } from "@/services/api/serverAddress";
import { useSession } from "@/store/session";

import { currentInterests } from "./interests";
import { reloadFor } from "./reload";
import { useLive } from "./status";

/** A dropped Wi-Fi closes nothing, so silence is the only sign of it. */
const silenceMs = heartbeatMs + 4_000;
const retryMs = { first: 1_000, most: 60_000 };
/** A change of screen changes several queries, and the server needs only the outcome. */
const settleMs = 50;

type Timer = ReturnType<typeof setTimeout>;

/** Keeps one socket open while the app is in view and has something to hear. Returns a way to stop. */
export function keepLive(): () => void {
  let socket: WebSocket | null = null;
  let sent: string | null = null;
  let failures = 0;
  let silence: Timer | undefined;
  let settling: Timer | undefined;
  let resting: Timer | undefined;

  function hangUp(): void {
    clearTimeout(silence);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = sent = null;
    useLive.setState(false);
  }

  function retryLater(code?: number): void {
    const wasLive = useLive.getState();
    hangUp();
    // At random, so that a restarted server does not get every device at once.
    const waitMs = Math.min(retryMs.first * 2 ** failures, retryMs.most) * (0.5 + Math.random());
    failures += 1;
    resting = setTimeout(() => {
      resting = undefined;
      // The refusal of an ordinary call is what ends a sign-in here.
      if (code === closeCodes.tokenEnded && useSession.getState().token)
        callApi(getMe, {}).catch(() => {});
      follow();
    }, waitMs);
    if (wasLive && code === closeCodes.tokenEnded) reloadFor({ changed: "all" });
  }

  function expectNews(): void {
    clearTimeout(silence);
    silence = setTimeout(retryLater, silenceMs);
  }

  function dial(): void {
    try {
      socket = new WebSocket(`${serverAddress.replace(/^http/, "ws")}/api${livePath}`);
    } catch {
      // Safari before 15.4 takes it for a breach of the content security policy.
      return retryLater();
    }
    expectNews();
    socket.onopen = follow;
    socket.onclose = ({ code }) => retryLater(code);
    socket.onmessage = ({ data }) => {
      failures = 0;
      expectNews();
      useLive.setState(true);
      reloadFor(JSON.parse(data) as News);
    };
  }

  function follow(): void {
    const interests = focusManager.isFocused() && onlineManager.isOnline() && currentInterests();
    if (!interests) return hangUp();
    if (!socket) return resting ? undefined : dial();
    const message = JSON.stringify(interests);
    if (socket.readyState !== WebSocket.OPEN || message === sent) return;
    socket.send(message);
    sent = message;
  }

  function followSoon(): void {
    settling ??= setTimeout(() => {
      settling = undefined;
      follow();
    }, settleMs);
  }

  function startAfresh(): void {
    clearTimeout(resting);
    resting = undefined;
    followSoon();
  }

  const subscriptions = [
    queryClient.getQueryCache().subscribe(followSoon),
    useSession.subscribe((now, before) => now.token !== before.token && startAfresh()),
    focusManager.subscribe(startAfresh),
    onlineManager.subscribe(startAfresh),
  ];
  followSoon();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    [settling, resting].forEach(clearTimeout);
    hangUp();
  };
}

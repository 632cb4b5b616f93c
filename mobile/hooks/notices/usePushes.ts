import { registerPushToken } from "@store-stamp/contract/notices/endpoints";
import type { Notice } from "@store-stamp/contract/notices/notice";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useOnline } from "@/hooks/api/useOnline";
import { callApi } from "@/services/api/client";
import type { Notifier } from "@/services/notifier/notifier";
import { useUser } from "@/store/session";

/** Registers this device for the signed-in user's pushes, and hands each one to `onNotice`. */
export function usePushes(notifier: Notifier, onNotice: (notice: Notice) => void): void {
  const userId = useUser()?.id;
  const online = useOnline();

  // A query, so that a failure is tried again. It is never stale: once is enough.
  const { data: pushToken } = useQuery({
    queryKey: ["push registration", userId],
    enabled: userId !== undefined && online,
    retry: 3,
    staleTime: "static",
    async queryFn() {
      const token = await notifier.register();
      if (token) await callApi(registerPushToken, { body: { token } });
      return token;
    },
  });

  const receive = useEffectEvent(onNotice);
  useEffect(() => {
    if (pushToken && online) return notifier.onMessage((notice) => receive(notice));
  }, [notifier, pushToken, online]);
}

import * as api from "@store-stamp/contract/waitlist/endpoints";
import { seenOf } from "@store-stamp/contract/waitlist/seen";
import type { Wait } from "@store-stamp/contract/waitlist/wait";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSetApiData } from "@/hooks/api/useApiQuery";

const endpoints = { postpone: api.postponeWait, cancel: api.cancelWait, answer: api.sayOnMyWay };

/** Something that a party does to its own wait, as it saw it. The reply shows at once. */
export function useWaitAction(action: keyof typeof endpoints, waitId: string, onDone?: () => void) {
  const { t } = useTranslation();
  const params = { id: waitId };
  const showWait = useSetApiData(api.getWait, { params });
  const mutation = useApiMutation(endpoints[action], {
    evenOffline: action === "answer",
    onSuccess(wait) {
      showWait(wait);
      onDone?.();
    },
  });
  const name = t(action === "answer" ? "wait.call.onMyWay" : `wait.${action}.action`);
  const run = (wait: Wait) =>
    mutation.mutate(
      { params, body: { seen: seenOf(wait) } },
      { label: `${wait.storeName} ${t("wait.number", { number: wait.queueNo })} ${name}` },
    );
  return { ...mutation, run };
}

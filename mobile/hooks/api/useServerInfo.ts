import { getServerInfo } from "@store-stamp/contract/operator/endpoints";
import { minuteMs } from "@store-stamp/contract/time/seoul";

import { useApiQuery } from "./useApiQuery";

/** What this server is able to do. Undefined until it has said. */
export function useServerInfo() {
  return useApiQuery(getServerInfo, {}, { staleMs: 10 * minuteMs }).data;
}

/** No code can be texted, so a guest who is sent to sign in would find no way on. */
export function useHasNoTexts(): boolean {
  return useServerInfo()?.canSendMessages === false;
}

import { type cancelWait, getWait } from "@store-stamp/contract/waitlist/endpoints";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSetApiData } from "@/hooks/api/useApiQuery";

/** Something that a party does to its own wait. The reply shows at once. */
export function useWaitAction(action: typeof cancelWait, waitId: string, onDone?: () => void) {
  const input = { params: { id: waitId } };
  const showWait = useSetApiData(getWait, input);
  const mutation = useApiMutation(action, {
    onSuccess(wait) {
      showWait(wait);
      onDone?.();
    },
  });
  return { ...mutation, run: () => mutation.mutate(input) };
}

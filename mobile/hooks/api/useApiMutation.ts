import type { Endpoint } from "@store-stamp/contract/http/endpoint";
import { hashKey, useMutation, type UseMutationResult } from "@tanstack/react-query";
import { use, useEffect, useEffectEvent, useRef } from "react";

import { type ApiError, toApiError } from "@/services/api/apiError";
import {
  callApi,
  type CallOptions,
  type InputOf,
  type OutputOf,
  type RawInput,
  readReply,
} from "@/services/api/client";
import {
  acknowledgeWrite,
  type DurableWrite,
  isSameWrite,
  sendDurably,
  useDurableWrites,
} from "@/services/api/durableWrites";
import { LinkTokenContext } from "@/services/api/linkToken";
import { refresh } from "@/services/api/queryClient";
import { randomId } from "@/utils/randomId";

interface MutationOptions<E extends Endpoint> extends Pick<
  CallOptions,
  "timeoutMs" | "onUploadProgress"
> {
  /** The endpoints to load again afterwards. A refusal reloads them too: the screen was stale. */
  refreshes?: Endpoint[];
  onSuccess?: (reply: OutputOf<E>, input: InputOf<E>) => void;
  onError?: (error: ApiError, input: InputOf<E>) => void;
  /** For a write that must not be lost. It stays on the device until the server answers it. */
  durable?: {
    /** Its name in `UnsettledWrites`. */
    label: (input: InputOf<E>) => string;
    /** The last write had no answer at first and has now gone through. `onSuccess` is not called. */
    onSettledLater?: (reply: OutputOf<E>, input: InputOf<E>) => void;
  };
}

export type ApiMutation<E extends Endpoint> = UseMutationResult<OutputOf<E>, ApiError, InputOf<E>>;

/** Writes to an endpoint. The same input again, before an answer came, carries the same key. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  options: MutationOptions<E> = {},
): ApiMutation<E> {
  const { refreshes = [], durable, onSuccess, onError, ...callOptions } = options;
  const linkToken = use(LinkTokenContext);
  const unanswered = useRef<{ hash: string; file: unknown; key: string }>(null);

  async function write(input: InputOf<E>): Promise<OutputOf<E>> {
    if (durable) {
      return readReply(
        endpoint,
        await sendDurably(endpoint, input as RawInput, durable.label(input)),
      );
    }
    const { file, ...parts } = input as RawInput;
    const hash = hashKey([parts]);
    const last = unanswered.current;
    const key = last?.hash === hash && last.file === file ? last.key : randomId();
    unanswered.current = { hash, file, key };
    try {
      const reply = await callApi(endpoint, input, {
        ...callOptions,
        linkToken,
        idempotencyKey: key,
      });
      unanswered.current = null;
      return reply;
    } catch (error) {
      if (toApiError(error).isFinal) unanswered.current = null;
      throw error;
    }
  }

  const mutation = useMutation({
    mutationFn: write,
    onSuccess: (reply, input) => onSuccess?.(reply, input),
    onError: (error, input) => onError?.(error, input),
    onSettled: () => void refresh(...refreshes),
  });

  const waitingOn = mutation.error?.code === "unsettled" ? mutation.variables : undefined;
  const lastWrite = useDurableWrites(
    ({ writes }) => waitingOn && writes.findLast((one) => isSameWrite(one, endpoint, waitingOn)),
  );
  const finishLate = useEffectEvent(({ key, state, reply, input }: DurableWrite) => {
    mutation.reset();
    if (state !== "settled" || !durable?.onSettledLater) return;
    acknowledgeWrite(key);
    durable.onSettledLater(readReply(endpoint, reply), input as InputOf<E>);
  });
  useEffect(() => {
    if (lastWrite?.state === "settled" || lastWrite?.state === "refused") finishLate(lastWrite);
  }, [lastWrite]);

  return mutation;
}

import type { Endpoint } from "@store-stamp/contract/http/endpoint";
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { callApi, earlyReply, type InputOf, type OutputOf } from "@/services/api/client";

import { type QueryOptions, useQueryBasics } from "./useQueryBasics";

/** Reads an endpoint while the screen is in view. A null `input` waits. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  options: QueryOptions = {},
): UseQueryResult<OutputOf<E>> {
  const { linkToken, queryKey, settings } = useQueryBasics(endpoint, input, options);
  return useQuery({
    ...settings,
    queryKey,
    queryFn: ({ signal }) => callApi(endpoint, input as InputOf<E>, { linkToken, signal }),
    initialData: () => earlyReply(endpoint, input, { linkToken }),
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

/** Replaces what `useApiQuery` holds for this input, for a write whose reply is the new state. */
export function useSetApiData<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  const client = useQueryClient();
  const { queryKey } = useQueryBasics(endpoint, input, {});
  return (data: OutputOf<E>): void => {
    // A poll that set out before the write would bring the old state back.
    void client.cancelQueries({ queryKey, exact: true });
    client.setQueryData<unknown>(queryKey, data);
  };
}

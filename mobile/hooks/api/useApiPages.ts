import type { Endpoint } from "@store-stamp/contract/http/endpoint";
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { callApi, type InputOf, type OutputOf, type RawInput } from "@/services/api/client";

import { type QueryOptions, useQueryBasics } from "./useQueryBasics";

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type ItemOf<E extends Endpoint> = OutputOf<E> extends { items: (infer Item)[] } ? Item : never;

/** Its `data` is the items of every page loaded so far. */
export type PagesQuery<Item> = UseInfiniteQueryResult<Item[]> & {
  /** Changes with the search, the filter or the order. */
  inputHash: string;
};

function allItems<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads an endpoint that replies `{ items, nextCursor }`, a page at a time. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  options: QueryOptions = {},
): PagesQuery<ItemOf<E>> {
  const { linkToken, queryKey, settings } = useQueryBasics(endpoint, input, options);
  const part = endpoint.method === "GET" ? "query" : "body";

  const query = useInfiniteQuery({
    ...settings,
    queryKey: [...queryKey, "pages"],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const first = input as RawInput;
      const paged = {
        ...first,
        [part]: { ...(first[part] as object), cursor: cursor ?? undefined },
      };
      return (await callApi(endpoint, paged as InputOf<E>, {
        linkToken,
        signal,
      })) as Page<ItemOf<E>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<ItemOf<E>>,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  return { ...query, inputHash: hashKey([input]) };
}

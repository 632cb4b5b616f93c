import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

/** A query's latest reply, but nothing until it has loaded anew since the screen opened. */
export function useFresh<Data>({ data, isFetchedAfterMount, isSuccess }: UseQueryResult<Data>) {
  const [isFresh, setIsFresh] = useState(false);
  if (!isFresh && isFetchedAfterMount && isSuccess) setIsFresh(true);
  return isFresh ? data : undefined;
}

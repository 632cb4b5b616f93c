import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

/** The first reply since the screen opened: a form starts from it, and no later poll disturbs it. */
export function useFirstFresh<Data>({
  data,
  isFetchedAfterMount,
  isSuccess,
}: UseQueryResult<Data>) {
  const [first, setFirst] = useState<Data>();
  if (!first && isFetchedAfterMount && isSuccess) setFirst(data);
  return first;
}

import type { UseQueryResult } from "@tanstack/react-query";
import type { Href } from "expo-router";
import type { ReactNode } from "react";

import BackHeader from "@/components/ui/BackHeader";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";

interface FormLoaderProps<Data> {
  query: UseQueryResult<Data>;
  title: string;
  fallback: Href;
  /** The form, as a whole screen. */
  children: (data: Data) => ReactNode;
}

/** Starts a form from a fresh reply, since saving an old copy would undo someone else's change. */
export default function FormLoader<Data>({
  query,
  title,
  fallback,
  children,
}: FormLoaderProps<Data>) {
  if (query.isFetchedAfterMount && query.data !== undefined) return children(query.data);
  return (
    <Screen header={<BackHeader title={title} fallback={fallback} />}>
      <QueryState query={{ ...query, data: undefined }} />
    </Screen>
  );
}

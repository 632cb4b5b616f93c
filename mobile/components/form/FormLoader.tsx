import type { UseQueryResult } from "@tanstack/react-query";
import type { Href } from "expo-router";
import type { ReactNode } from "react";

import BackHeader from "@/components/ui/BackHeader";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useFresh } from "@/hooks/form/useFresh";

interface FormLoaderProps<Data> {
  query: UseQueryResult<Data>;
  title: string;
  fallback?: Href;
  /** The form, as a whole screen. */
  children: (data: Data) => ReactNode;
}

/** Opens a form only from a fresh reply, and goes on to give it each later one. */
export default function FormLoader<Data>({
  query,
  title,
  fallback,
  children,
}: FormLoaderProps<Data>) {
  const data = useFresh(query);
  if (data !== undefined) return children(data);
  return (
    <Screen header={<BackHeader title={title} fallback={fallback} />}>
      <QueryState query={{ ...query, data: undefined }} />
    </Screen>
  );
}

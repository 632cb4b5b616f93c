import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useOnline } from "@/hooks/api/useOnline";
import type { ApiError } from "@/services/api/apiError";
import { formatMoment } from "@/utils/format";

import Banner from "./Banner";
import Button from "./Button";
import EmptyState from "./EmptyState";
import Spinner from "./Spinner";

interface Loaded<Data> {
  data: Data | undefined;
  error: ApiError | null;
  dataUpdatedAt: number;
  refetch: () => unknown;
}

/** A reply that may be shown. One that the server has since refused to give again may not. */
export function usableData<Data>({ data, error }: Loaded<Data>): Data | undefined {
  return error?.isFinal ? undefined : data;
}

interface QueryStateProps<Data> {
  query: Loaded<Data>;
  /** For one section among several: a failure is a banner, and an old copy gets no label. */
  compact?: boolean;
  children?: (data: Data) => ReactNode;
}

/** A spinner, then the reply or why there is none. An old reply is labelled as such. */
export default function QueryState<Data>({ query, compact, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const { error } = query;
  const offline = !useOnline() || error?.code === "unreachable";
  const data = usableData(query);
  const retry = { label: t("common.retry"), onPress: () => void query.refetch() };
  const failureBanner = (
    <Banner
      tone="warn"
      message={error?.message}
      action={<Button variant="ghost" size="small" {...retry} />}
    />
  );

  if (data === undefined) {
    if (!error) return <Spinner />;
    if (compact) return failureBanner;
    return (
      <EmptyState
        tone="warn"
        icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
        title={t(offline ? "common.offline" : "common.loadFailed")}
        message={error.message}
      >
        {error.code !== "not_found" && <Button variant="secondary" size="medium" {...retry} />}
      </EmptyState>
    );
  }

  const offlineLabel = offline && (
    <Banner
      tone="warn"
      icon="cloud-offline-outline"
      message={t("common.offlineCopy", { moment: formatMoment(query.dataUpdatedAt) })}
    />
  );
  return (
    <>
      {!compact && (offlineLabel || (error && failureBanner))}
      {children?.(data)}
    </>
  );
}

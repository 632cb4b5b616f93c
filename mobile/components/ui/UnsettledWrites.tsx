import type { Endpoint } from "@store-stamp/contract/http/endpoint";
import { useTranslation } from "react-i18next";

import { useUnsettledWrites } from "@/hooks/api/useUnsettledWrites";
import { forgetWrite } from "@/services/api/durableWrites";

import Banner from "./Banner";

const looks = {
  unsettled: { tone: "warn", icon: "sync-outline" },
  settled: { tone: "brand", icon: "checkmark-circle-outline" },
  refused: { tone: "danger", icon: "alert-circle-outline" },
} as const;

interface UnsettledWritesProps {
  endpoints: Endpoint[];
}

/** A banner for each durable write that awaits its answer, or that got it late. */
export default function UnsettledWrites({ endpoints }: UnsettledWritesProps) {
  const { t } = useTranslation();
  return useUnsettledWrites(...endpoints).map(({ key, state, label, error }) => {
    if (state === "sending") return null;
    // One that the server itself keeps failing on may be given up. One it never answered may not.
    const canDismiss = state !== "unsettled" || Boolean(error?.status);
    return (
      <Banner
        key={key}
        {...looks[state]}
        message={t(`common.writes.${state}`, { label, reason: error?.message })}
        onDismiss={canDismiss ? () => void forgetWrite(key) : undefined}
      />
    );
  });
}

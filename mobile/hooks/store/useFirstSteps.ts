import { getFirstSteps } from "@store-stamp/contract/owner/endpoints";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useServerInfo } from "@/hooks/api/useServerInfo";
import { usePreferences } from "@/store/preferences";
import { useOwnStoreId } from "@/store/session";

import { useOwnStore } from "./useOwnStore";

const allSteps = [
  { name: "recoveryKey", icon: "key-outline", href: "/staff/recovery" },
  { name: "device", icon: "tablet-landscape-outline", href: "/staff/devices" },
  { name: "staff", icon: "people-outline", href: "/staff/team" },
  { name: "hours", icon: "time-outline", href: "/staff/hours" },
  { name: "customers", icon: "cloud-upload-outline", href: "/staff/import" },
  { name: "menu", icon: "restaurant-outline", href: "/staff/menu" },
  { name: "poster", icon: "print-outline", href: "/staff/qr" },
] as const;

/** The owner's checklist, without the steps that this store or this server has no use for. */
export function useFirstSteps() {
  const query = useApiQuery(getFirstSteps, { params: { storeId: useOwnStoreId() } });
  const givesStamps = useOwnStore().data?.services.stamps !== false;
  const hasLinks = useServerInfo()?.publicUrl !== null;
  const poster = usePreferences(({ hasOpenedPoster }) => hasOpenedPoster);

  const applies: Record<string, boolean> = {
    customers: givesStamps,
    device: hasLinks,
    poster: hasLinks,
  };
  const done = query.data && { ...query.data, poster };
  const steps = allSteps
    .filter(({ name }) => applies[name] ?? true)
    .map((step) => ({ ...step, isDone: done?.[step.name] ?? false }));
  return {
    query,
    steps,
    progress: { all: steps.length, done: steps.filter(({ isDone }) => isDone).length },
  };
}

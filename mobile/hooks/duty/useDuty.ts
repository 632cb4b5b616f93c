import { usePathname } from "expo-router";
import { useEffect } from "react";

import { isDutyPath } from "@/constants/navigation";
import { keepAwake } from "@/services/keepAwake";
import { followReleases } from "@/services/release";
import { allWrites, awaitsAnswer } from "@/services/writes/write";
import { useOwnStoreId } from "@/store/session";

const unfinished = new Set<() => boolean>();

/** Puts off the reload for a new release while `isUnfinished`, which must keep its identity, says so. */
export function useHoldRelease(isUnfinished: () => boolean): void {
  useEffect(() => {
    unfinished.add(isUnfinished);
    return () => void unfinished.delete(isUnfinished);
  }, [isUnfinished]);
}

const mayReload = () =>
  !allWrites().some(awaitsAnswer) && !Array.from(unfinished).some((holds) => holds());

/** A store's device stays lit and up to date on the screens that it is left on all day. */
export function useDuty(): void {
  const path = usePathname();
  const isOnDuty = useOwnStoreId() !== "" && isDutyPath(path);
  useEffect(() => (isOnDuty ? keepAwake() : undefined), [isOnDuty]);
  useEffect(() => (isOnDuty ? followReleases(mayReload) : undefined), [isOnDuty]);
}

import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { useSession } from "@/store/session";

interface LockGuardProps {
  /** The name of the root stack's route. */
  routeName: string;
  children: ReactNode;
}

/** A locked tablet draws only the routes under `/locked`, and nobody else draws those. */
export default function LockGuard({ routeName, children }: LockGuardProps) {
  const isLocked = useSession((session) => session.lockedStoreId !== null);
  const lockedHome = useSession((session) => session.lockedHome);
  const isLockedRoute = routeName.split("/")[0] === "locked";
  if (isLocked === isLockedRoute) return children;
  return <Redirect href={isLocked ? lockedHome : "/staff"} />;
}

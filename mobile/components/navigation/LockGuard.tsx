import { Redirect } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { BackHandler, Platform } from "react-native";

import { isLockedRoute } from "@/constants/navigation";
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

  // Back would end a customer's turn, and then leave the app for the tablet's home screen.
  useEffect(() => {
    if (!isLocked || Platform.OS !== "android") return;
    const hold = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => hold.remove();
  }, [isLocked]);

  if (isLocked === isLockedRoute(routeName)) return children;
  return <Redirect href={isLocked ? lockedHome : "/staff"} />;
}

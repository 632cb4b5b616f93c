import { Redirect } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { BackHandler, Platform } from "react-native";

import { isLockedRoute } from "@/constants/navigation";
import { homeOf, useSession } from "@/store/session";

interface LockGuardProps {
  /** The name of the root stack's route. */
  routeName: string;
  children: ReactNode;
}

/** The routes of paired devices that face the public. */
const deviceRoutes = ["locked/counter", "locked/display"];

function mayDraw(session: ReturnType<typeof useSession.getState>, routeName: string): boolean {
  const { device, wasPaired, lockedStoreId } = session;
  if (device && device.kind !== "staff") return routeName === `locked/${device.kind}`;
  if (lockedStoreId) return isLockedRoute(routeName) && !deviceRoutes.includes(routeName);
  // A staff device is nobody's, so of the customer's screens it has only a store's own pages.
  if (device) return /^(staff|store)\b/.test(routeName);
  return !isLockedRoute(routeName) && !(wasPaired && routeName === "staff");
}

/** Keeps a locked tablet and a paired device to their own routes, and everyone else out of `/locked`. */
export default function LockGuard({ routeName, children }: LockGuardProps) {
  const isLocked = useSession((session) => session.lockedStoreId !== null);
  const elsewhere = useSession((session) => (mayDraw(session, routeName) ? null : homeOf(session)));

  // Back would end a customer's turn, and then leave the app for the tablet's home screen.
  useEffect(() => {
    if (!isLocked || Platform.OS !== "android") return;
    const hold = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => hold.remove();
  }, [isLocked]);

  return elsewhere ? <Redirect href={elsewhere} /> : children;
}

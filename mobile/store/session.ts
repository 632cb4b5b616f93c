import type { User } from "@store-stamp/contract/auth/user";
import type { Device } from "@store-stamp/contract/devices/device";
import type { Href } from "expo-router";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { onChangedElsewhere, secureStorage } from "@/services/secureStorage";

interface Session {
  token: string | null;
  /** Null for a guest, on a paired device and on a locked tablet. */
  user: User | null;
  /** Set on a store's paired device, locked or not. */
  device: Device | null;
  /** The sign-in that ended last was a paired device's. */
  wasPaired: boolean;
  /** The store whose tablet this is, while it faces the public: locked, or paired to do so. */
  lockedStoreId: string | null;
  /** The screen that a locked tablet always comes back to. */
  lockedHome: Href;
}

const storageName = "session";
const guest: Session = {
  token: null,
  user: null,
  device: null,
  wasPaired: false,
  lockedStoreId: null,
  lockedHome: "/locked",
};

export const useSession = create<Session>()(
  persist(() => guest, { name: storageName, storage: createJSONStorage(() => secureStorage) }),
);

// Locking or signing out in one tab must reach the tabs that are already open.
onChangedElsewhere(storageName, () => void useSession.persist.rehydrate());

export function startSession({ token, user }: { token: string; user: User }): void {
  useSession.setState({ ...guest, token, user });
}

export function startPairedSession({
  token,
  user,
  device,
}: Pick<Session, "token" | "user" | "device">): void {
  const facingThePublic: Partial<Session> =
    device && device.kind !== "staff"
      ? { lockedStoreId: device.storeId, lockedHome: `/locked/${device.kind}` }
      : {};
  useSession.setState({ ...guest, token, user, device, ...facingThePublic });
}

export function startLockedSession(
  { token, storeId }: { token: string; storeId: string },
  lockedHome = guest.lockedHome,
): void {
  useSession.setState({ token, user: null, lockedStoreId: storeId, lockedHome });
}

export function unlockSession({ token, user }: Pick<Session, "token" | "user">): void {
  useSession.setState({ token, user, lockedStoreId: null });
}

export function endSession(): void {
  useSession.setState(({ device, wasPaired }) => ({ ...guest, wasPaired: wasPaired || !!device }));
}

/** Takes the server's latest word on the signed-in user. */
export function refreshSessionUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

/** Calls back whenever a sign-in ends: at sign-out, on a 401, and on locking or unlocking. */
export function onSessionEnd(listener: () => unknown): void {
  useSession.subscribe((now, before) => {
    if (before.token !== null && now.token !== before.token) listener();
  });
}

/** Whose data the device may hold: the user, a locked tablet's store, itself, or null for a guest. */
export function callerOf(
  { user, lockedStoreId, device }: Session = useSession.getState(),
): string | null {
  return user?.id ?? lockedStoreId ?? device?.id ?? null;
}

/** Where this sign-in does its work. */
export function homeOf({ user, device, wasPaired, lockedStoreId, lockedHome }: Session): Href {
  if (lockedStoreId) return lockedHome;
  if (wasPaired) return "/pair";
  return user && !user.storeId ? "/" : "/staff";
}

export function useDevice(): Device | null {
  return useSession((session) => session.device);
}

export function useUser(): User | null {
  return useSession((session) => session.user);
}

/** The caller's own store, on screens under `/staff` and `/locked`. Elsewhere it is empty. */
export function useOwnStoreId(): string {
  return useSession(
    ({ user, device, lockedStoreId }) => (user ?? device)?.storeId ?? lockedStoreId ?? "",
  );
}

import type { User } from "@store-stamp/contract/auth/user";
import type { Href } from "expo-router";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { onChangedElsewhere, secureStorage } from "@/services/secureStorage";

interface Session {
  token: string | null;
  /** Null for a guest and on a locked tablet. */
  user: User | null;
  /** The store whose tablet this is, while it is locked to face customers. */
  lockedStoreId: string | null;
  /** The screen that a locked tablet always comes back to. */
  lockedHome: Href;
}

const storageName = "session";
const guest: Session = { token: null, user: null, lockedStoreId: null, lockedHome: "/locked" };

export const useSession = create<Session>()(
  persist(() => guest, { name: storageName, storage: createJSONStorage(() => secureStorage) }),
);

// Locking or signing out in one tab must reach the tabs that are already open.
onChangedElsewhere(storageName, () => void useSession.persist.rehydrate());

export function startSession({ token, user }: { token: string; user: User }): void {
  useSession.setState({ ...guest, token, user });
}

export function startLockedSession(
  { token, storeId }: { token: string; storeId: string },
  lockedHome = guest.lockedHome,
): void {
  useSession.setState({ ...guest, token, lockedStoreId: storeId, lockedHome });
}

export function endSession(): void {
  useSession.setState(guest);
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

/** Whose data the device may hold: the user's id, a locked tablet's store, or null for a guest. */
export function callerOf({ user, lockedStoreId }: Session = useSession.getState()): string | null {
  return user?.id ?? lockedStoreId;
}

export function useUser(): User | null {
  return useSession((session) => session.user);
}

/** The caller's own store, on screens under `/staff` and `/locked`. Elsewhere it is empty. */
export function useOwnStoreId(): string {
  return useSession((session) => session.user?.storeId ?? session.lockedStoreId ?? "");
}

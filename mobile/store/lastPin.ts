import { onSessionEnd } from "./session";

// In memory only, and only while the sign-in that it unlocked lasts.
let pin: string | null = null;

onSessionEnd(() => (pin = null));

/** Lets staff who unlocked the tablet for one job lock it again in one tap. */
export function rememberPin(unlockedWith: string): void {
  pin = unlockedWith;
}

export function lastPin(): string | null {
  return pin;
}

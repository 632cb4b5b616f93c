import { getRandomValues } from "expo-crypto";

/** 128 random bits. Not `randomUUID`, which browsers withhold on a shop's plain HTTP network. */
export function randomId(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

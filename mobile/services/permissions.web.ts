import type { Permission } from "./permissions";

/** A browser's file picker needs no permission, which leaves only the location. */
export async function readPermissions(): Promise<Permission[]> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return [{ name: "location", state: state === "prompt" ? "undetermined" : state }];
}

export const openSystemSettings = null;

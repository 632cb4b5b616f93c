import { useGlobalSearchParams } from "expo-router";
import { useState } from "react";

/** The token after `#` in the address. It is remembered once the address has moved on. */
export function useFragmentToken(): string | null {
  const inAddress = useGlobalSearchParams<{ "#"?: string }>()["#"];
  const [token, setToken] = useState(inAddress);
  if (inAddress && inAddress !== token) setToken(inAddress);
  return token || null;
}

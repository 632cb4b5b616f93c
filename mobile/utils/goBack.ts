import { type Href, router } from "expo-router";

/** Goes back, or to `fallback` from a screen that was opened by its address. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

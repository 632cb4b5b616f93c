import { type Href, router, useUnstableGlobalHref } from "expo-router";

/** The address of the sign-in screen that leads back to the present screen. */
export function useSignInHref(): Href {
  const [next] = useUnstableGlobalHref().split("#");
  return { pathname: "/sign-in", params: { next } };
}

/** Opens the sign-in screen, which leads back here. */
export function useSignIn(): () => void {
  const href = useSignInHref();
  return () => router.push(href);
}

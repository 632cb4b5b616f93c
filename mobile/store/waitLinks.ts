import { linkKindOf, linkSubjectId } from "@store-stamp/contract/links";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { onChangedElsewhere, secureStorage } from "@/services/secureStorage";

const storageName = "wait-links";
const mostKept = 10;

/**
 * The links opened on this device, so that a wait's screens reload with no token in the address.
 * They outlast a sign-in, which may turn out to have lapsed just as a link is opened.
 */
const useWaitLinks = create<{ tokens: string[] }>()(
  persist(() => ({ tokens: [] as string[] }), {
    name: storageName,
    storage: createJSONStorage(() => secureStorage),
  }),
);

onChangedElsewhere(storageName, () => void useWaitLinks.persist.rehydrate());

const opens = (waitId: string | null) => (token: string) => linkSubjectId(token) === waitId;

export function keepWaitLink(token: string): void {
  useWaitLinks.setState(({ tokens }) => ({
    tokens: [token, ...tokens.filter((kept) => kept !== token)].slice(0, mostKept),
  }));
}

export function dropWaitLink(token: string): void {
  useWaitLinks.setState(({ tokens }) => ({ tokens: tokens.filter((kept) => kept !== token) }));
}

/** For someone who leaves on purpose, since the next to hold the device could cancel their wait. */
export function dropAllWaitLinks(): void {
  useWaitLinks.setState({ tokens: [] });
}

/** The link last opened for a wait. A party that tries its companions' link keeps its own. */
export function useWaitLink(waitId: string): string | null {
  return useWaitLinks(({ tokens }) => {
    const held = tokens.filter(opens(waitId));
    return held.find((token) => linkKindOf(token) === "waitLink") ?? held[0] ?? null;
  });
}

export function useLinkedWaitIds(): string[] {
  const tokens = useWaitLinks((links) => links.tokens);
  return [...new Set(tokens.flatMap((token) => linkSubjectId(token) ?? []))];
}

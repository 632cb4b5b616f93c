import { createContext, use } from "react";

import { useNow } from "@/hooks/ui/useNow";
import type { HostActions } from "@/hooks/waitlist/useHostActions";

interface Host {
  actions: HostActions;
  /** The server's time at the board's last reply, and how far that was ahead of this device's. */
  now: string;
  clockOffsetMs: number;
}

export const HostContext = createContext<Host | null>(null);

export function useHost(): Host {
  const host = use(HostContext);
  if (!host) throw new Error("This belongs on the staff board");
  return host;
}

/** Ticks by the server's clock, which decides no-shows whatever the tablet's says. */
export function useServerNow(): number {
  return useNow() + useHost().clockOffsetMs;
}

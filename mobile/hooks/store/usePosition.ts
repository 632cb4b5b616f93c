import { minuteMs } from "@store-stamp/contract/time/seoul";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { locate, type Whereabouts } from "@/services/location";

const queryKey = ["position"];

/** The device's position, shared by all screens. It asks for permission only through `ask`. */
export function usePosition() {
  const client = useQueryClient();
  const known = useQuery({
    queryKey,
    queryFn: () => locate(),
    enabled: useIsFocused(),
    networkMode: "always",
    // Without one, look again on coming back: the user may have just allowed it in Settings.
    staleTime: ({ state }) => (state.data?.position ? 2 * minuteMs : 0),
  });
  const asking = useMutation({
    mutationFn: () => locate({ ask: true }),
    networkMode: "always",
    onSuccess: (answer) => client.setQueryData<Whereabouts>(queryKey, answer),
  });
  return {
    position: known.data?.position ?? null,
    state: asking.isPending || !known.data ? ("locating" as const) : known.data.state,
    /** The user has pressed this screen's button for it. */
    asked: !asking.isIdle,
    ask: () => asking.mutate(),
  };
}

export type DevicePosition = ReturnType<typeof usePosition>;

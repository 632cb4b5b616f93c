import { act, renderRouter } from "expo-router/testing-library";

import { queryClient } from "@/services/api/queryClient";
import { endSession, startSession } from "@/store/session";

/** Lets timers run for a while, and every reply that they bring arrive. */
export const passTime = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Renders the whole app at an address, on fake timers. Call `stubServer` first. */
export async function openApp(initialUrl, user?, routes = "./app") {
  if (user) startSession({ token: "token", user });
  const app = renderRouter(routes, { initialUrl });
  // A screen's calls may each wait for the one before to be drawn.
  for (let round = 0; round < 4; round++) await passTime();
  return app;
}

afterEach(async () => {
  await act(async () => endSession());
  queryClient.clear();
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { persistQueryClientSubscribe } from "@tanstack/react-query-persist-client";

import { endSession, startSession } from "@/store/session";
import { customer } from "@/testing/samples";

import { offlineCopyOptions, queryClient } from "./queryClient";

test("nothing of a user is saved again once they have signed out", async () => {
  jest.useFakeTimers();
  const saved = () => AsyncStorage.setItem.mock.calls.join();
  persistQueryClientSubscribe({ queryClient, ...offlineCopyOptions });
  startSession({ token: "token", user: customer });
  for (const name of ["cards", "coupons"]) {
    const queryKey = [name, {}, customer.id];
    await queryClient.fetchQuery({ queryKey, queryFn: () => name, meta: { offlineCopy: true } });
  }
  await jest.advanceTimersByTimeAsync(1_000);
  expect(saved()).toContain("coupons");

  AsyncStorage.setItem.mockClear();
  endSession();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(saved()).not.toContain(customer.id);
});

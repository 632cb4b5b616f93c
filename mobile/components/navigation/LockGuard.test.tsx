import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { BackHandler, DeviceEventEmitter, Text } from "react-native";

import RootLayout from "@/app/_layout";
import { secureStorage } from "@/services/secureStorage";
import {
  endSession,
  startLockedSession,
  startPairedSession,
  startSession,
  useSession,
} from "@/store/session";
import { openApp, passTime } from "@/testing/openApp";
import { owner, storeId } from "@/testing/samples";
import { stubServer } from "@/testing/stubServer";

const drawStaffScreen = jest.fn(() => <Text>customers</Text>);
const routes = {
  _layout: RootLayout,
  "+not-found": drawStaffScreen,
  index: drawStaffScreen,
  "staff/index": drawStaffScreen,
  "locked/index": () => <Text>keypad</Text>,
  "locked/counter": () => <Text>counter</Text>,
  "locked/door": () => <Text>door</Text>,
  pair: () => <Text>pair</Text>,
};
const lock = () => startLockedSession({ token: "locked", storeId });

beforeEach(() => {
  stubServer();
  drawStaffScreen.mockClear();
});

test.each(["/", "/staff", "/lockedness"])("a locked tablet never draws %s", async (address) => {
  lock();
  await openApp(address, undefined, routes);
  expect(screen.getByText("keypad")).toBeOnTheScreen();
  expect(drawStaffScreen).not.toHaveBeenCalled();
});

test("a lock that 0.1.0 stored still holds", async () => {
  const state = { token: "locked", user: null, lockedStoreId: storeId, lockedHome: "/locked/door" };
  await secureStorage.setItem("session", JSON.stringify({ state, version: 0 }));
  await useSession.persist.rehydrate();
  expect((await openApp("/staff", undefined, routes)).getPathname()).toBe("/locked/door");
});

test.each(["/staff", "/locked", "/locked/door", "/pair"])(
  "a counter tablet never draws %s, and asks for a code once it is ended",
  async (address) => {
    const device = { id: storeId, storeId, name: "계산대", kind: "counter" } as const;
    startPairedSession({ token: "paired", user: null, device });
    const app = await openApp(address, undefined, routes);
    expect(app.getPathname()).toBe("/locked/counter");

    act(endSession);
    await passTime();
    expect(app.getPathname()).toBe("/pair");
    expect(drawStaffScreen).not.toHaveBeenCalled();
  },
);

test("locking and unlocking move the tablet by themselves", async () => {
  const app = await openApp("/staff", owner, routes);
  act(lock);
  await passTime();
  expect(app.getPathname()).toBe("/locked");

  act(() => startSession({ token: "unlocked", user: owner }));
  await passTime();
  expect(app.getPathname()).toBe("/staff");
});

test("Back leaves neither a locked tablet's screen nor the app", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp");
  await openApp("/", owner, routes);
  act(() => router.push("/staff"));
  act(lock);
  await passTime();
  const keypad = screen.getByText("keypad");

  for (let press = 0; press < 2; press++) {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await passTime();
  }

  expect(keypad).toBeOnTheScreen();
  expect(exitApp).not.toHaveBeenCalled();
});

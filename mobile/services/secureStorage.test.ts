import { Platform } from "react-native";

import { owner } from "@/testing/samples";

let keychain;
let userDefaults;

/** Loads the app's modules afresh over what the device holds. */
function launch() {
  jest.resetModules();
  Object.assign(jest.requireMock("expo-secure-store"), {
    getItem: (name) => keychain.get(name) ?? null,
    setItem: (name, value) => keychain.set(name, value),
  });
  Object.assign(jest.requireMock("react-native/Libraries/Settings/NativeSettingsManager").default, {
    getConstants: () => ({ settings: { ...userDefaults } }),
    setValues: (values) => Object.assign(userDefaults, values),
  });
  return jest.requireActual("@/store/session");
}

function uninstall() {
  userDefaults = {};
  if (Platform.OS === "android") keychain.clear();
}

const tokenAtLaunch = () => launch().useSession.getState().token;

beforeEach(() => {
  keychain = new Map();
  userDefaults = {};
});

test("a sign-in outlasts a restart, but not a reinstall", () => {
  launch().startSession({ token: "first", user: owner });
  expect(tokenAtLaunch()).toBe("first");

  uninstall();
  expect([tokenAtLaunch(), tokenAtLaunch()]).toEqual([null, null]);
  expect([...keychain.values()].join()).not.toContain("first");

  launch().startSession({ token: "second", user: owner });
  expect(tokenAtLaunch()).toBe("second");
});

test("an update from 0.1.0, which marked no install, signs nobody out", () => {
  keychain.set("session", JSON.stringify({ state: { token: "kept", user: owner }, version: 0 }));
  expect([tokenAtLaunch(), tokenAtLaunch()]).toEqual(["kept", "kept"]);
});

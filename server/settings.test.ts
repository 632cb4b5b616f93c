import { expect, test } from "vitest";

import { readSettings } from "./settings";

const relay = {
  RELAY_URL: "https://relay.example/send",
  RELAY_SECRET: `whsec_${"A".repeat(32)}`,
  PUBLIC_URL: "https://shop.example/",
};

test("with nothing set, the server is private to its machine and trusts no proxy", () => {
  expect(readSettings({ PORT: "" })).toEqual({
    PORT: 4000,
    PAYMENT_METHODS: ["card", "vaccount", "mobile"],
    HOST: "127.0.0.1",
    DATA_DIR: "./data",
    DAILY_MESSAGES: 5_000,
    TRUST_PROXY: false,
    RELAY_CHANNELS: ["messenger", "sms"],
  });
});

test("lists and addresses are read as people write them", () => {
  expect(
    readSettings({ ...relay, RELAY_CHANNELS: "sms, push", TRUST_PROXY: "127.0.0.1, ::1" }),
  ).toMatchObject({
    PUBLIC_URL: "https://shop.example",
    RELAY_CHANNELS: ["sms", "push"],
    TRUST_PROXY: ["127.0.0.1", "::1"],
  });
});

test.each([
  ["PORT", "70000"],
  ["HOST", "not a host"],
  ["DATABASE_URL", "mysql://db"],
  ["PUBLIC_URL", "shop.example"],
  ["PUBLIC_URL", "https://shop.example/app"],
  ["PUBLIC_URL", ""],
  ["TRUST_PROXY", "sometimes"],
  ["RELAY_SECRET", "hunter2"],
  ["RELAY_SECRET", ""],
  ["RELAY_CHANNELS", "sms,fax"],
  ["SENDER_FILE", "sender.json"],
  ["DAILY_MESSAGES", "0"],
  ["DAILY_MESSAGES", "5,000"],
  ["PAYMENT_URL", "ftp://pay.example"],
  ["PAYMENT_METHODS", "card,cash"],
  ["IOS_APP_ID", "example.shop"],
  ["ANDROID_APP_ID", "shop"],
  ["ANDROID_FINGERPRINTS", Array(20).fill("AB").join(":")],
])("%s=%j is refused by name", (name, value) => {
  expect(() => readSettings({ ...relay, [name]: value })).toThrow(new RegExp(`^${name} must`));
});

test.each([
  [{ ANDROID_APP_ID: "example.shop" }, "ANDROID_FINGERPRINTS"],
  [{ ANDROID_FINGERPRINTS: Array(32).fill("AB").join(":") }, "ANDROID_APP_ID"],
  [{ IOS_APP_ID: "ABCDE12345.example.shop", PUBLIC_URL: "http://shop.example" }, "PUBLIC_URL"],
])("links cannot open an app with %j, for want of %s", (given, name) => {
  expect(() => readSettings({ ...relay, ...given })).toThrow(new RegExp(`^${name} must`));
});

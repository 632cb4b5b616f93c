import { readdirSync } from "node:fs";

import { getMockContext, screen } from "expo-router/testing-library";

import { startLockedSession } from "@/store/session";

import { openApp } from "./openApp";
import { customer, editor, owner, sampleId, storeId } from "./samples";
import { stubServer } from "./stubServer";

const addresses = readdirSync("app", { recursive: true })
  .map((file) => `/${String(file).replaceAll("\\", "/")}`)
  .filter((file) => /\/[^_+/][^/]*\.tsx$/.test(file))
  .map(
    (file) =>
      file.replace(/\/\([^)]+\)|(\/index)?\.tsx$/g, "").replace(/\[[^\]]+\]/g, sampleId) || "/",
  );

// Compiling every screen takes longer than any one test should.
const routeFiles = getMockContext("./app");
routeFiles.keys().forEach(routeFiles);

beforeEach(() => void stubServer());

function userFor(address) {
  if (address.startsWith("/locked")) return startLockedSession({ token: "locked", storeId });
  if (address === "/sign-in") return undefined;
  return address.startsWith("/editor") ? editor : owner;
}

test.each(addresses)("%s draws on a phone", async (address) => {
  const errors = jest.spyOn(console, "error").mockClear();
  await openApp(address, userFor(address));

  expect(screen.queryByText("화면을 열지 못했어요")).toBeNull();
  expect(screen.queryByText("페이지를 찾을 수 없어요")).toBeNull();
  expect(screen.queryByText("볼 수 없는 화면이에요")).toBeNull();
  expect(screen.getAllByText(/\S/).length).toBeGreaterThan(0);
  expect(errors).not.toHaveBeenCalled();
});

test("an unknown address says so", async () => {
  await openApp("/no-such-screen");
  expect(screen.getByText("페이지를 찾을 수 없어요")).toBeOnTheScreen();
});

test("a guest is sent to sign in, with the way back", async () => {
  const app = await openApp("/staff/orders");
  expect(app.getPathname()).toBe("/sign-in");
  expect(app.getSearchParams()).toEqual({ next: "/staff/orders" });
});

test("a customer is kept out of staff mode", async () => {
  await openApp("/staff", customer);
  expect(screen.getByText("매장 직원만 쓸 수 있어요.")).toBeOnTheScreen();
});

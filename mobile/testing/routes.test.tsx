import { readdirSync } from "node:fs";

import { indexMenu, pickLine, priceLine } from "@store-stamp/contract/menu/pricing";
import { callParty } from "@store-stamp/contract/waitlist/endpoints";
import { getMockContext, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { i18n } from "@/services/i18n";
import { changeDraft, clearDraft } from "@/store/carts";
import { startLockedSession, startPairedSession, startSession } from "@/store/session";

import { callAs, setScene } from "./demoScene";
import { startDemoServer } from "./demoServer";
import { openApp } from "./openApp";
import { visits } from "./visits";

const routes = readdirSync("app", { recursive: true })
  .map((file) => String(file).replaceAll("\\", "/"))
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => file.replace(".tsx", ""));

const windows = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };
const laidOutForTablets = /^(locked\/.*|staff\/(index|waitlist|orders|report))$/;

// Compiling every screen takes longer than any one test should.
const routeFiles = getMockContext("./app");
routeFiles.keys().forEach(routeFiles);

let server, scene;
beforeAll(async () => {
  jest.useFakeTimers();
  server = await startDemoServer();
  scene = await setScene();
  await server.answerAll();
});
afterAll(() => server.stop());
// A guest has no sign-in whose end would empty the cart.
beforeEach(() => clearDraft(scene.storeId));

/** Each string on screen, with the kind of view that holds it. */
function stringsIn(node, holder) {
  if (typeof node === "string") return [{ holder, text: node }];
  if (Array.isArray(node)) return node.flatMap((child) => stringsIn(child, holder));
  if (node?.type === "TextInput") return [{ holder: "Text", text: node.props.value ?? "" }];
  return node ? stringsIn(node.children, node.type) : [];
}

function addressOf(route, ids = []) {
  return `/${route}`.replace(/\/\(\w+\)|\/index$/g, "").replace(/\[\w+\]/g, () => ids.shift());
}

test("every route has a visit", () => {
  expect(Object.keys(visits).sort()).toEqual([...routes].sort());
});

test.each([
  ...routes.map((route) => [route, "phone"]),
  ...routes.filter((route) => laidOutForTablets.test(route)).map((route) => [route, "tablet"]),
])("%s shows the server's data on a %s", async (route, device) => {
  const { as, ids, at, withDraft, shows } = visits[route](scene);
  const errors = jest.spyOn(console, "error").mockClear();
  Dimensions.set({ window: { ...windows[device], scale: 2, fontScale: 1 } });
  if (as?.device) startPairedSession(as);
  else if (as) (as.user ? startSession : startLockedSession)(as);
  if (withDraft) {
    const { storeId, item } = scene;
    const line = priceLine(pickLine(item, { qty: 1, options: [] }), item);
    changeDraft(storeId, indexMenu([item]), [{ kind: "add", line }]);
  }

  await openApp(at ?? (addressOf(route, ids) || "/"));
  const refused = await server.answerAll();

  const strings = stringsIn(screen.toJSON());
  expect(refused).toEqual([]);
  expect(strings.map(({ text }) => text).join(" ")).toContain(shows);
  expect(strings.filter(({ holder }) => holder !== "Text")).toEqual([]);
  expect(screen.queryByLabelText("불러오는 중")).toBeNull();
  expect(errors).not.toHaveBeenCalled();
});

test("a link's holder is shown their call", async () => {
  await callAs(scene.owner, callParty, { params: { id: scene.wait.id } });
  await openApp(scene.waitLink);
  await server.answerAll();
  expect(screen.getByRole("heading", { name: i18n.t("wait.call.title") })).toBeOnTheScreen();
});

test("a guest is sent to sign in, with the way back", async () => {
  const app = await openApp("/staff/orders");
  await server.answerAll();
  expect(app.getPathname()).toBe("/sign-in");
  expect(app.getSearchParams()).toEqual({ next: "/staff/orders" });
});

test("a customer is kept out of staff mode", async () => {
  startSession(scene.customer);
  await openApp("/staff");
  await server.answerAll();
  expect(screen.getByText("매장 직원만 쓸 수 있어요.")).toBeOnTheScreen();
});

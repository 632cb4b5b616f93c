import { endpoint } from "@store-stamp/contract/http/endpoint";
import { expect, test } from "vitest";

import { route } from "../http/route";
import { everyRoute, sharedStore, storeWithEverything } from "../testing/everyRoute";
import { useServer } from "../testing/useServer";
import { buildApp } from "./app";

const server = useServer();
const store = sharedStore(server);
let elsewhere;

/** The audiences that each caller belongs to, beside its own name. */
const alsoIs = {
  staff: ["customer"],
  owner: ["customer", "staff"],
  editor: ["customer"],
  staffDevice: ["staff"],
};

const isAdmitted = (role, { access }) =>
  [role, "guest", ...(alsoIs[role] ?? [])].some((audience) => access.includes(audience));

/** Routes that name a store's thing and are meant for anyone who is signed in, or any editor. */
const forAnyone = [
  "POST /stores/:storeId/scan",
  "GET /stores/:storeId/last-picks",
  "GET /stores/:storeId/coupons",
  "GET /stores/:storeId/review-chance",
  "POST /coupons/:id/claim",
  "PATCH /editor-picks/:id",
  "DELETE /editor-picks/:id",
];

test.each(everyRoute)("%s admits only those it names", async (name, definition) => {
  const { callers, requestFor } = await store.get();
  const { path, body } = await requestFor(definition);
  const call = (client) => client[definition.method.toLowerCase()](path, body);

  for (const [role, client] of Object.entries(callers)) {
    if (!isAdmitted(role, definition))
      expect((await call(client)).status, role).toBe(role === "guest" ? 401 : 403);
  }

  if (definition.params && !definition.access.includes("guest") && !forAnyone.includes(name)) {
    elsewhere ??= await storeWithEverything(server);
    for (const [role, client] of Object.entries(elsewhere.callers)) {
      if (role === "operator" || !isAdmitted(role, definition)) continue;
      expect((await call(client)).status, `another store's ${role}`).toBe(404);
    }
  }

  // The same request gets through for the first whom it names, so the refusals above were earned.
  const { status, body: reply } = await call(callers[definition.access[0]]);
  store.usedBy(definition);
  expect({ status, code: reply.code }).not.toEqual({
    status,
    code: expect.stringMatching(/^(not_found|forbidden|link_expired|server_error)$/),
  });
});

test("a guest can write only to sign in, to set up and to make a signed report", () => {
  const open = everyRoute.filter(
    ([, { method, access }]) => method !== "GET" && access.includes("guest"),
  );
  expect(open.map(([name]) => name).sort()).toEqual([
    "POST /auth/code",
    "POST /auth/pair",
    "POST /auth/recover",
    "POST /auth/verify",
    "POST /messages/reports",
    "POST /payments/changes",
    "POST /payments/deposits",
    "POST /payments/reversals",
    "POST /setup",
  ]);
});

test("every route under /admin is the operator's alone", () => {
  const admin = everyRoute.filter(([, { path }]) => path.startsWith("/admin/"));
  expect(new Set(admin.flatMap(([, { access }]) => access))).toEqual(new Set(["operator"]));
});

test("a route that declares no access rule stops the server from starting", async () => {
  const careless = route(
    endpoint({ method: "GET", path: "/careless", summary: "Open", access: [] }),
    async () => {},
  );
  const separate = { ...server.scope(), keyring: { ...server.scope().keyring } };
  await expect(buildApp({ ...separate, modules: [{ routes: [careless] }] })).rejects.toThrow(
    "/api/careless declares no access rule",
  );
});

import { pathOf } from "@store-stamp/contract/http/endpoint";
import fc from "fast-check";
import { expect, test } from "vitest";

import { everyRoute, sharedStore } from "../testing/everyRoute";
import { useServer } from "../testing/useServer";

const server = useServer();
const store = sharedStore(server);

const placeholder = "<raw>";
const deep = `${"[".repeat(30_000)}${"]".repeat(30_000)}`;
const awkwardText = [
  "",
  "a\0b",
  "\ud800",
  "'\"\\%_",
  "가".repeat(3_000),
  "0000-00-00",
  "2027-02-30",
  "-1",
  "1e400",
  "9".repeat(25),
  "2147483648",
  "1_x_y",
];
/** As JSON text, since some of it has no JavaScript value. */
const awkwardJson = [
  ...[...awkwardText, null, true, 0.5, -1, 2 ** 31, 2 ** 53 - 1, [], [null], {}].map((value) =>
    JSON.stringify(value),
  ),
  ...["1e400", deep, '{"__proto__": {"a": 1}}'],
];

function placesIn(value, place = []) {
  const inner = value && typeof value === "object" ? Object.entries(value) : [];
  return [place, ...inner.flatMap(([key, part]) => placesIn(part, [...place, key]))];
}

function replaced(value, [key, ...rest]) {
  if (key === undefined) return placeholder;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value?.[key], rest),
  });
}

// Written by hand, because encodeURIComponent refuses half a surrogate pair.
const inAddress = (text) => (text === "\ud800" ? "%ED%A0%80" : encodeURIComponent(text));

/** Each differs from a valid request in one place. */
function malformedRequests({ query, body: schema, ...definition }, { path, params, body }) {
  const kinds = [
    fc
      .tuple(
        fc.constantFrom("idempotency-key", "accept-language", "content-type", "authorization"),
        fc.constantFrom("", "\xff\xfe;q=", "x".repeat(5_000), "Bearer l.x.y"),
      )
      .map(([name, value]) => ({ path, body, headers: { [name]: value } })),
  ];
  const text = fc.constantFrom(...awkwardText).map(inAddress);
  for (const name of Object.keys(definition.params?.shape ?? {})) {
    kinds.push(
      text.map((value) => ({
        path: pathOf(definition, { ...params, [name]: "RAW" }).replace("RAW", value),
        body,
      })),
    );
  }
  const inQuery = Object.keys(query?.shape ?? {}).flatMap((name) =>
    [...awkwardText.map(inAddress), `1&${name}=2`].map((value) => ({
      path: `${path}?${name}=${value}`,
      body,
    })),
  );
  const places = schema
    ? [...placesIn(body), ...Object.keys(schema.shape ?? {}).map((name) => [name])]
    : [];
  const withJson = (place, json) => ({
    path,
    body: JSON.stringify(replaced(body, place)).replace(`"${placeholder}"`, () => json),
  });
  if (schema) {
    const anyJson = fc.oneof(fc.constantFrom(...awkwardJson), fc.json({ stringUnit: "binary" }));
    kinds.push({
      weight: 5,
      arbitrary: fc.tuple(fc.constantFrom(...places), anyJson).map((choice) => withJson(...choice)),
    });
  }
  if (definition.upload) {
    const headers = { "content-type": "multipart/form-data; boundary=b" };
    const broken = [
      "",
      "--b\r\nbroken",
      '--b\r\nContent-Disposition: form-data; name="file"; filename="\0"\r\n\r\n\0\r\n--b--',
    ];
    kinds.push(fc.constantFrom(...broken).map((form) => ({ path, body: form, headers })));
  }
  // What the database cannot store is tried in every place, not left to chance.
  const unstorable = places.flatMap((place) =>
    ['"a\\u0000b"', '"\\ud800"', "2147483648"].map((json) => withJson(place, json)),
  );
  return [
    ...inQuery,
    ...unstorable,
    ...fc.sample(fc.oneof(...kinds), { seed: 1, numRuns: schema ? 40 : 10 }),
  ];
}

test.each(everyRoute)("%s answers malformed requests without a fault", async (_, definition) => {
  const { callers, requestFor } = await store.get();
  const send = callers[definition.access[0]][definition.method.toLowerCase()];
  store.usedBy(definition);
  for (const { path, body, headers } of malformedRequests(
    definition,
    await requestFor(definition),
  )) {
    const reply = await send(path, body, headers);
    const request = JSON.stringify({ path, body, headers }).slice(0, 300);
    expect(reply.status, request).toBeLessThan(500);
    if (reply.status >= 400)
      expect(reply.body, request).toEqual({
        code: expect.any(String),
        message: expect.stringMatching(/./),
      });
  }
});

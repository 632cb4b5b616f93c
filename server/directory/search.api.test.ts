import { sql } from "drizzle-orm";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";

import { isWithin, metersFrom } from "../stores/distance";
import { refused } from "../testing/client";
import { newPhone, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

const cityHall = { lat: 37.5663, lng: 126.9779 };
const samples = [
  { name: "느린오후 커피", region: "서울", lat: 37.5623, lng: 126.9245 },
  { name: "연탄마당", region: "서울", lat: 37.57, lng: 126.98, services: { waitlist: true } },
  {
    name: "골목 국수",
    region: "부산",
    lat: 35.1012,
    lng: 129.0306,
    services: { waitlist: true, stamps: false },
  },
  { name: "Blue Moon 100%", region: "제주", lat: 33.5102, lng: 126.5219 },
  { name: "피커 트럭" },
  { name: "소담 카페 강남점", category: "디저트", address: "테헤란로 12" },
  ...Array.from({ length: 5 }, () => ({
    name: "푸드코트",
    region: "대전",
    lat: 36.35,
    lng: 127.38,
  })),
];

beforeAll(async () => {
  for (const store of samples) {
    await server.operator.ok.post("/admin/stores", {
      ...store,
      ownerPhone: newPhone(),
      rule: stampRule,
    });
  }
});

const list = (query) => server.guest.get(`/stores?${new URLSearchParams(query)}`);
const names = async (query) => (await list(query)).body.items.map((store) => store.name);

test.each([
  ["커", ["느린오후 커피", "피커 트럭"]],
  ["커피", ["느린오후 커피"]],
  ["커피".normalize("NFD"), ["느린오후 커피"]],
  ["골목국수", ["골목 국수"]],
  [" 연탄 마당 ", ["연탄마당"]],
  ["blue MOON", ["Blue Moon 100%"]],
  ["강남 소담", ["소담 카페 강남점"]],
  ["소담\u00a0카페\u3000강\u2060남", ["소담 카페 강남점"]],
  ["테헤란 디저트 소담", ["소담 카페 강남점"]],
  ["소담 국수", []],
  ["점디", []],
  ["%", ["Blue Moon 100%"]],
  ["_", []],
  ["'\\", []],
])("searching for %j", async (q, expected) => {
  expect(await names({ q })).toEqual(expected);
});

test("a name that was stored with a no-break space is found across it", async () => {
  await server.query(sql`update stores set name = ${"피커\u00a0트럭"} where name = '피커 트럭'`);
  expect(await names({ q: "커트" })).toEqual(["피커\u00a0트럭"]);
  await server.query(sql`update stores set name = '피커 트럭' where name like '피커%'`);
});

test("every part of a name finds it", async () => {
  const name = "느린오후 커피";
  for (let start = 0; start < name.length; start += 1) {
    for (let end = start + 1; end <= name.length; end += 1) {
      expect(await names({ q: name.slice(start, end) })).toContain(name);
    }
  }
});

test("regions and services narrow the list, and blank values do not", async () => {
  expect(await names({ region: "서울" })).toEqual(["느린오후 커피", "연탄마당"]);
  expect(await names({ services: "waitlist" })).toEqual(["골목 국수", "연탄마당"]);
  expect(await names({ services: "waitlist,stamps" })).toEqual(["연탄마당"]);
  expect(await names({ services: "waitlist", region: "부산", q: "국", ...cityHall })).toEqual([
    "골목 국수",
  ]);
  expect(await names({ q: "", lat: "", lng: "", region: "", services: "" })).toHaveLength(11);
});

test("with a position the nearest come first, and stores without one last", async () => {
  const { items } = (await list(cityHall)).body;
  expect([...new Set(items.map((store) => store.name))]).toEqual([
    ...["연탄마당", "느린오후 커피", "푸드코트", "골목 국수", "Blue Moon 100%"],
    ...["소담 카페 강남점", "피커 트럭"],
  ]);
  expect(await names({ q: "트럭", ...cityHall })).toEqual(["피커 트럭"]);
  expect(items.slice(0, 2).map((store) => store.distanceMeters)).toEqual([451, 4728]);
  for (const far of [
    { lat: -36, lng: -52 },
    { lat: -37.57, lng: -53.02 },
    { lat: 90, lng: 0 },
  ]) {
    expect(await names(far)).toHaveLength(11);
  }
});

test.each([[{}], [cityHall]])("pages of %j neither skip nor repeat equal stores", async (query) => {
  const paged = [];
  let cursor;
  do {
    const { body } = await list({ ...query, limit: 2, ...(cursor && { cursor }) });
    paged.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  expect(paged).toEqual((await list(query)).body.items);
});

test("a bad query is refused", async () => {
  expect(await list({ lat: 37 })).toMatchObject(refused(400, "position_incomplete"));
  for (const query of [
    { lat: 91, lng: 0 },
    { lat: "north", lng: 0 },
    { services: "parking" },
    { q: "\0" },
    { cursor: "1" },
    { limit: 101 },
  ]) {
    expect(await list(query)).toMatchObject(refused(400, "bad_input"));
  }
});

test("the regions are those that stores have", async () => {
  const first = await server.guest.ok.get("/regions?limit=3");
  expect(first.items).toEqual(["대전", "부산", "서울"]);
  expect(
    await server.guest.ok.get(`/regions?cursor=${encodeURIComponent(first.nextCursor)}`),
  ).toEqual({
    items: ["제주"],
    nextCursor: null,
  });
});

test("the index's circle leaves out nothing that is within the distance", async () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  const places = fc.record({ lat: degrees(-20, 70), lng: degrees(-179, 179) });
  for (const origin of [cityHall, ...fc.sample(places, { seed: 5, numRuns: 20 })]) {
    const [counts] = await server.query(
      sql`select count(*) filter (where ${isWithin(origin, 3_000)}) as found,
                 count(*) filter (where ${metersFrom(origin)} <= 3000) as expected
          from (select ${origin.lat}::float8 + y / 500.0 as lat, ${origin.lng}::float8 + x / 500.0 as lng
                from generate_series(-20, 20) x, generate_series(-20, 20) y) grid`,
    );
    expect(counts.expected).toBeGreaterThan(400);
    expect(counts.found).toBe(counts.expected);
  }
});

test("only the last QR link that a customer opened is kept, until they are erased", async () => {
  const customer = await server.signIn();
  const [first, second] = (await list({})).body.items;
  for (const store of [first, second]) await customer.ok.post(`/stores/${store.id}/scan`);
  const scans = () => server.query(sql`select store_id from store_scans`);
  expect(await scans()).toEqual([{ store_id: second.id }]);
  expect((await customer.post(`/stores/${customer.id}/scan`)).status).toBe(404);
  await customer.ok.delete("/me");
  expect(await scans()).toEqual([]);
});

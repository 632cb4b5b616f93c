import { describe, expect, test } from "vitest";

import { uploadPhoto } from "../testing/pictures";
import { useServer } from "../testing/useServer";

const open = (server, url, language = "ko") =>
  server.app.inject({ url, headers: { "accept-language": language } });

describe("with a public address", () => {
  const server = useServer();

  test("the page has the store, its link preview and a way into the app", async () => {
    const store = await server.openStore({
      ...{
        category: "카페",
        address: "서울 마포구 느린길 12",
        datesOff: ["2027-01-01", "2027-02-06"],
      },
      hours: { fri: { open: "11:00", close: "02:00", break: { start: "15:00", end: "17:00" } } },
    });
    const photo = await uploadPhoto(store.owner);
    await store.owner.ok.patch(`/stores/${store.id}`, { photos: [photo] });
    await store.owner.ok.post(`/stores/${store.id}/menu`, {
      category: "커피",
      name: "라테",
      price: 5500,
    });

    const { body, headers } = await open(server, `/s/${store.id}`);
    expect(headers["content-type"]).toBe("text/html; charset=utf-8");
    expect(headers["content-security-policy"]).toContain("default-src 'self'");
    for (const part of [
      '<meta property="og:title" content="느린오후 커피">',
      '<meta property="og:description" content="카페 · 서울 마포구 느린길 12">',
      `<meta property="og:url" content="https://shop.example/s/${store.id}">`,
      `<meta property="og:image" content="https://shop.example/api/photos/${photo}/full">`,
      `href="/store/${store.id}"`,
      ...[
        "영업 중",
        "11:00–다음 날 02:00",
        "브레이크 타임 15:00–17:00",
        "임시 휴무: 2027-02-06",
        "5,500원",
      ],
    ]) {
      expect(body).toContain(part);
    }
    expect((await open(server, `/s/${store.id}`, "en")).body).toContain("11:00–02:00 next day");
  });

  test("the poster promises coupons only where a guest who scans it is shown some", async () => {
    const store = await server.openStore();
    const poster = async () => (await open(server, `/s/${store.id}/qr`, "en")).body;
    expect(await poster()).toContain("See our menu and news.");

    await store.owner.ok.patch(`/stores/${store.id}`, { services: { coupons: true } });
    const terms = { discountType: "amount", value: 2_000, validTo: "2099-12-31", quota: 100 };
    await store.owner.ok.post(`/stores/${store.id}/coupons`, { ...terms, title: "환영" });
    expect(await poster()).toContain("See our menu, news and coupons.");
    const { items } = await server.guest.ok.get(`/stores/${store.id}/coupons`);
    expect(items).toMatchObject([{ title: "환영", held: false }]);
  });

  test("markup in anything that people typed stays text", async () => {
    const markup = (where) => `"><i>${where}</i>`;
    const marked = (...fields) => Object.fromEntries(fields.map((field) => [field, markup(field)]));
    const store = await server.openStore(marked("name", "category", "address", "region"));
    const customer = await server.signIn();
    await store.earn(customer.phone);
    await customer.ok.post("/reviews", { storeId: store.id, rating: 4, ...marked("text") });
    await store.owner.ok.post(`/stores/${store.id}/posts`, marked("title", "body"));
    await store.owner.ok.post(`/stores/${store.id}/menu`, {
      price: 1,
      ...marked("category", "name", "description"),
    });

    const { body } = await open(server, `/s/${store.id}`);
    for (const field of [
      "name",
      "category",
      "address",
      "region",
      "text",
      "title",
      "body",
      "description",
    ]) {
      expect(body).toContain(`&quot;&gt;&lt;i&gt;${field}&lt;/i&gt;`);
    }
    const poster = await open(server, `/s/${store.id}/qr`);
    expect(poster.statusCode).toBe(200);
    expect(body + poster.body).not.toContain("<i>");
  });

  test.each(["00000000-0000-4000-8000-000000000000", "nothing"])(
    "/s/%s is a page that says it is not found",
    async (id) => {
      const { statusCode, body } = await open(server, `/s/${id}`);
      expect(statusCode).toBe(404);
      expect(body).toContain("<h1>페이지를 찾을 수 없어요</h1>");
    },
  );
});

describe("without one", () => {
  const server = useServer({ publicUrl: null });

  test("the page names no address of its own, and there is no QR code", async () => {
    const store = await server.openStore();
    const { statusCode, body } = await open(server, `/s/${store.id}`);
    expect(statusCode).toBe(200);
    expect(body).not.toMatch(/og:url|canonical|null|undefined/);
    expect((await open(server, `/s/${store.id}/qr`)).statusCode).toBe(404);
  });
});

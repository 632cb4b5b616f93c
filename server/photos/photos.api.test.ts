import { randomUUID } from "node:crypto";

import { dayMs, hourMs } from "@store-stamp/contract/time/seoul";
import sharp from "sharp";
import { expect, test } from "vitest";

import { refused, times, withKey } from "../testing/client";
import { blankPicture, fileForm, uploadPhoto } from "../testing/pictures";
import { useServer } from "../testing/useServer";
import { attachPhotos } from "./photos";

const server = useServer();

const statusOf = async (id) => (await server.guest.get(`/photos/${id}/thumbnail`)).status;
const show = (staff, store, photos) => staff.patch(`/stores/${store.id}`, { photos });

test("a photo is turned upright, shrunk, stripped of its location and served for good", async () => {
  const original = await blankPicture(3200, 2400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "37/1 33/1 0/1" } })
    .jpeg()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const { id } = await (await server.signIn()).ok.post("/photos", fileForm(original));

  for (const [size, width, height] of [
    ["full", 1200, 1600],
    ["thumbnail", 360, 480],
  ]) {
    const { headers, body } = await server.guest.get(`/photos/${id}/${size}`);
    expect(headers["content-type"]).toBe("image/jpeg");
    expect(headers["cache-control"]).toContain("immutable");
    const served = await sharp(body).metadata();
    expect(served).toMatchObject({ format: "jpeg", width, height });
    expect(served.exif ?? served.xmp).toBeUndefined();
  }
});

test.each(["png", "webp", "gif", "avif"])("%s is taken too", async (format) => {
  const file = fileForm(await blankPicture().toFormat(format).toBuffer());
  expect((await (await server.signIn()).post("/photos", file)).status).toBe(200);
});

test("what is no picture, or too large, is refused with the reason", async () => {
  const customer = await server.signIn();
  const upload = (bytes) => customer.post("/photos", fileForm(bytes));
  const jpeg = await blankPicture(800, 600).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ["", "메뉴판", svg, jpeg.subarray(0, jpeg.length / 2)]) {
    expect(await upload(bytes)).toMatchObject(refused(400, "not_a_picture"));
  }
  expect(await upload(Buffer.alloc(15 * 2 ** 20 + 1))).toMatchObject(refused(413, "too_large"));
  const vast = await blankPicture(10_000, 6_001).jpeg({ optimiseCoding: false }).toBuffer();
  expect(await upload(vast)).toMatchObject(refused(413, "photo_too_large"));
  expect((await server.guest.post("/photos", fileForm(jpeg))).status).toBe(401);
});

test("a retry gives the same photo, and a customer's fifty-first of a day is refused", async () => {
  const customer = await server.signIn();
  const jpeg = await blankPicture().jpeg().toBuffer();
  const upload = (headers) => customer.post("/photos", fileForm(jpeg), headers);
  const first = await upload(withKey("one"));
  expect((await upload(withKey("one"))).body).toEqual(first.body);

  for (let sent = 1; sent < 50; sent += 1) await uploadPhoto(customer);
  expect(await upload()).toMatchObject(refused(429, "too_many_photos_today"));
  server.advance(dayMs);
  expect((await upload()).status).toBe(200);
});

test("a store shows only its own people's photos, and never an address", async () => {
  const [store, other] = [await server.openStore(), await server.openStore()];
  const [own, foreign] = [await uploadPhoto(store.owner), await uploadPhoto(other.owner)];
  await show(other.owner, other, [foreign]);
  for (const id of [foreign, randomUUID()]) {
    expect(await show(store.owner, store, [own, id])).toMatchObject(refused(400, "photo_unknown"));
  }
  expect((await show(store.owner, store, ["https://example.com/a.jpg"])).status).toBe(400);
  expect((await server.guest.ok.get(`/stores/${store.id}`)).photos).toEqual([]);

  expect((await show(store.owner, store, [own, own])).body.photos).toEqual([own]);
  await show(store.owner, store, []);
  expect((await show(await server.hire(store), store, [own])).body.photos).toEqual([own]);
});

test("a photo that nothing has shown for a day is removed", async () => {
  const store = await server.openStore();
  const [kept, dropped, unused] = await times(3, () => uploadPhoto(store.owner));
  await show(store.owner, store, [kept, dropped]);
  server.advance(hourMs);
  await show(store.owner, store, [kept]);

  const statuses = async () => {
    await server.work();
    return Promise.all([kept, dropped, unused].map(statusOf));
  };
  server.advance(dayMs - hourMs);
  expect(await statuses()).toEqual([200, 200, 404]);
  server.advance(hourMs);
  expect(await statuses()).toEqual([200, 404, 404]);
});

test("erasing a user takes their photos, except those that their store shows", async () => {
  const store = await server.openStore();
  const employee = await server.hire(store);
  const [storefront, ofReview, unused] = await times(3, () => uploadPhoto(employee));
  await show(employee, store, [storefront]);
  const author = { userId: employee.id, storeId: store.id };
  await attachPhotos(server.scope(), author, { kind: "review", id: randomUUID() }, [ofReview]);

  await employee.ok.delete("/me");
  expect(await Promise.all([storefront, ofReview, unused].map(statusOf))).toEqual([200, 404, 404]);
});

import { pairingDigits } from "@store-stamp/contract/devices/pairing";
import { pathOf } from "@store-stamp/contract/http/endpoint";
import { invitationDigits } from "@store-stamp/contract/team/endpoints";
import { after, dayMs } from "@store-stamp/contract/time/seoul";

import { linkToken } from "../auth/links";
import { modules } from "../modules";
import { pairDevice } from "./devices";
import { openCafe } from "./ordering";
import { everyDay, newPhone, pointRule } from "./people";
import { blankPicture, fileForm, uploadPhoto } from "./pictures";

/** The route table, as `[name, endpoint]`. */
export const everyRoute = modules.flatMap(({ routes }) =>
  routes.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

const pin = "1234";
const couponFields = {
  title: "쿠폰",
  discountType: "percent",
  value: 10,
  validTo: "2027-12-31",
  quota: 9,
};
const article = { title: "제목", body: "본문입니다" };
const reviewFields = { rating: 5, text: "열 글자가 넘는 리뷰입니다" };
const promotion = { title: "행사", multiplier: 2, from: "2027-12-01", to: "2027-12-31" };
const customerList = () => fileForm(`phone,balance\n${newPhone()},3\n`);

/** A store with one of everything that a route can name, and someone in each role around it. */
export async function storeWithEverything(server) {
  const cafe = await openCafe(server, { services: { order: true, waitlist: true, coupons: true } });
  const { id: storeId, owner, customer } = cafe;
  const at = `/stores/${storeId}`;
  const [staff, editor, locker] = [
    await server.hire(cafe),
    await server.signIn(),
    await server.signIn(owner.phone),
  ];
  await server.operator.ok.post("/admin/editors", { phone: editor.phone });

  const { cardId, entryId } = await cafe.earn(customer.phone, 10);
  await cafe.earn(customer.phone, 10);
  const coupon = await owner.ok.post(`${at}/coupons`, couponFields);
  const post = await owner.ok.post(`${at}/posts`, article);
  const [staffDevice, counterDevice, doorDevice, displayDevice] = [
    await pairDevice(server, cafe, "staff"),
    await pairDevice(server, cafe, "counter"),
    await pairDevice(server, cafe, "door"),
    await pairDevice(server, cafe, "display"),
  ];
  const ids = {
    devices: counterDevice.id,
    customers: customer.id,
    asks: (await owner.ok.post(`/devices/${counterDevice.id}/asks`, { amount: 1 })).id,
    "pairing-codes": (await customer.ok.post("/me/pairing-codes")).id,
    cards: cardId,
    ledger: entryId,
    vouchers: (await customer.ok.post(`/cards/${cardId}/redeem`)).entryId,
    waitlist: (await customer.ok.post("/waitlist", { storeId, partySize: 2 })).id,
    menu: cafe.latte.id,
    posts: post.id,
    content: post.id,
    orders: (await cafe.order()).id,
    coupons: coupon.id,
    "user-coupons": (await customer.ok.post(`/coupons/${coupon.id}/claim`)).id,
    reviews: (await customer.ok.post("/reviews", { storeId, ...reviewFields })).id,
    photos: await uploadPhoto(owner),
    "editor-picks": (await editor.ok.post("/editor-picks", { ...article, published: true })).id,
    imports: (await owner.ok.post(`${at}/imports?commit=true`, customerList())).importId,
    promotions: (await owner.ok.post(`${at}/promotions`, promotion)).id,
    stores: storeId,
    staff: staff.id,
  };

  const link = (kind, id) =>
    server.clientFor(linkToken(server.scope(), kind, id, after(server.clock.now(), dayMs)));
  const callers = {
    ...{ guest: server.guest, customer, staff, owner, editor, operator: server.operator },
    ...{ staffDevice, counterDevice, doorDevice, displayDevice },
    lockedTablet: server.clientFor((await locker.ok.post("/tablet/lock", { pin })).token),
    cardLink: link("cardLink", cardId),
    waitLink: link("waitLink", ids.waitlist),
    companionLink: link("companionLink", ids.waitlist),
  };

  const { phone } = customer;
  const items = [{ menuItemId: cafe.latte.id, qty: 1, options: [] }];
  const fields = {
    ...{ ...couponFields, ...article, ...reviewFields, storeId, phone, pin, items },
    ...{
      name: "이름",
      category: "커피",
      price: 1_000,
      from: "커피",
      to: "음료",
      hours: everyDay("00:00", "00:00"),
      datesOff: ["2027-12-25"],
    },
    ...{
      ownerPhone: newPhone(),
      rule: pointRule,
      setupToken: "x",
      key: "0".repeat(20),
      code: "123456",
      token: "local:1",
      throughId: "1",
      lastFour: "5678",
    },
    ...{
      amount: 1,
      delta: 1,
      reason: "사유",
      partySize: 2,
      paused: false,
      version: 0,
      method: "card",
      state: "cancelled",
    },
    ...{
      orderId: ids.orders,
      depositRef: "1",
      bank: "국민은행",
      accountNumber: "1234567890",
      holder: "김하나",
      id: "notice_1_1_sms",
      delivered: true,
      purchaseAmount: 1_000,
      isOwner: false,
      table: "7",
      employeeId: staff.id,
      storeIds: [storeId],
      lat: 37.5,
      lng: 127,
    },
    options: [{ name: "맵기", min: 0, max: 1, choices: [{ name: "맵게", priceDelta: 0 }] }],
  };
  fields.ownerPhoneAgain = fields.ownerPhone;

  return {
    callers,
    /** A valid request for this store's things. A body takes whichever sample fields it declares. */
    async requestFor(endpoint) {
      const named = [...endpoint.path.matchAll(/([\w-]+)\/:(\w+)/g)].map(([, kind, name]) => [
        name,
        ids[kind],
      ]);
      const params = { ...Object.fromEntries(named), size: "full" };
      endpoint.params?.parse(params);
      const request = { params, path: pathOf(endpoint, params) };
      if (endpoint.upload) {
        return {
          ...request,
          body:
            endpoint.path === "/photos"
              ? fileForm(await blankPicture().png().toBuffer())
              : customerList(),
        };
      }
      if (!endpoint.body) return request;
      const declared = Object.entries(fields).filter(
        ([name]) => name in (endpoint.body.shape ?? {}),
      );
      let body = Object.fromEntries(declared);
      if (/\/rule(\/preview)?$/.test(endpoint.path)) body = { ...pointRule, pointsPerStamp: 100 };
      if (endpoint.path.includes("/promotions")) body = promotion;
      if (endpoint.path === "/me/store") body.code = "0".repeat(invitationDigits);
      if (endpoint.path === "/auth/pair") body.code = "0".repeat(pairingDigits);
      if (endpoint.path === "/stores/:storeId/pairing-codes") body.kind = "door";
      endpoint.body.parse(body);
      return { ...request, body };
    },
  };
}

/** Gives the same store until a route may have removed one of its things or people. */
export function sharedStore(server) {
  let current;
  return {
    get: async () => (current ??= await storeWithEverything(server)),
    usedBy({ method, path }) {
      if (method === "DELETE" || (method !== "GET" && /sign-out|tablet|staff|\/editors/.test(path)))
        current = undefined;
    },
  };
}

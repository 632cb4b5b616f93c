import { lockTablet } from "@store-stamp/contract/auth/lockedTablet";
import { listIssuedCoupons } from "@store-stamp/contract/coupons/endpoints";
import { listDemoMessages, setDemoClock, signInToDemo } from "@store-stamp/contract/demo/endpoints";
import { issuePairingCode, pair } from "@store-stamp/contract/devices/pairing";
import { listEditorPicks } from "@store-stamp/contract/editor-picks/endpoints";
import { redeem } from "@store-stamp/contract/loyalty/cardEndpoints";
import { earn, lookUpCustomer } from "@store-stamp/contract/loyalty/counterEndpoints";
import { saveCart } from "@store-stamp/contract/menu/cartEndpoints";
import { getMenu, listPosts } from "@store-stamp/contract/menu/menuEndpoints";
import { placeOrder } from "@store-stamp/contract/orders/endpoints";
import { writeReview } from "@store-stamp/contract/reviews/endpoints";
import { updateStore } from "@store-stamp/contract/stores/endpoints";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { joinWaitlist } from "@store-stamp/contract/waitlist/endpoints";

import { callApi } from "@/services/api/client";
import { endSession, startSession } from "@/store/session";

export function callAs(signedIn, endpoint, input = {}) {
  startSession(signedIn);
  return callApi(endpoint, input).finally(endSession);
}

const signIn = (role, store) => callApi(signInToDemo, { body: { role, store } });
const firstOf = async (page) => (await page).items[0];

/** Adds to the demo's samples until every screen has something to show. The grill never closes. */
export async function setScene() {
  const customer = await signIn("customer");
  const owner = await signIn("owner", "grill");
  const cafeOwner = await signIn("owner", "cafe");
  const host = await signIn("staff", "grill");
  const { storeId } = owner.user;
  const { phone } = customer.user;
  const params = { storeId };

  const services = { stamps: true, waitlist: true, order: true, coupons: true };
  await callAs(owner, updateStore, { params, body: { services } });
  const { cardId } = await callAs(owner, earn, { body: { phone, amount: 40_000 } });
  const { voucher } = await callAs(customer, redeem, {
    params: { id: cardId },
    body: { points: 1_234 },
  });

  const menu = await callApi(getMenu, { params });
  const item = menu.items.find(({ name }) => name === "양념 갈비");
  const items = [{ menuItemId: item.id, qty: 2, options: [] }];
  const wait = await callAs(customer, joinWaitlist, { body: { storeId, partySize: 3 } });
  await callAs(customer, saveCart, { params: { id: wait.id }, body: { version: 0, items } });

  // Setting the clock waits for the notices that hold the links.
  await callApi(setDemoClock, {
    body: { now: after(new Date(wait.now), 5 * minuteMs).toISOString() },
  });
  const messages = await callApi(listDemoMessages, { query: { phone } });
  const linkTo = (route) =>
    messages.items.map(({ body }) => new RegExp(`${route}#\\S+`).exec(body)?.[0]).find(Boolean);

  async function paired(kind) {
    const body = { name: `${kind} tablet`, kind };
    const { code } = await callAs(owner, issuePairingCode, { params, body });
    return callApi(pair, { body: { code } });
  }

  return {
    displayTablet: await paired("display"),
    counterTablet: await paired("counter"),
    ...{ customer, owner, cafeOwner, storeId, cardId, voucher, item, wait },
    editor: await signIn("editor"),
    tablet: await callAs(host, lockTablet, { body: { pin: "2580" } }),
    cardLink: linkTo("/c"),
    waitLink: linkTo("/w"),
    regular: await callAs(owner, lookUpCustomer, { body: { phone } }),
    order: await callAs(customer, placeOrder, { body: { storeId, items, method: "card" } }),
    review: await callAs(customer, writeReview, {
      body: { storeId, rating: 5, text: "갈비가 부드러워요." },
    }),
    pick: await firstOf(callApi(listEditorPicks, {})),
    post: await firstOf(callAs(owner, listPosts, { params })),
    coupon: await firstOf(
      callAs(cafeOwner, listIssuedCoupons, { params: { storeId: cafeOwner.user.storeId } }),
    ),
  };
}

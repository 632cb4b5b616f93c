export const couponFields = {
  title: "첫 방문 쿠폰",
  discountType: "percent",
  value: 10,
  minSpend: 0,
  validFrom: "2027-01-01",
  validTo: "2027-01-31",
  quota: 10,
};

/** A store with coupons on. `issue` gives a new coupon of its own. */
export async function openCouponStore(server, fields = {}) {
  const store = await server.openStore({ services: { coupons: true }, ...fields });
  const issue = (more) =>
    store.owner.ok.post(`/stores/${store.id}/coupons`, { ...couponFields, ...more });
  return { ...store, issue };
}

export function reviewOf(store, more = {}) {
  return { storeId: store.id, rating: 5, text: "커피가 맛있고 조용해서 좋았어요.", ...more };
}

/** The customer joins the store's line and is seated. */
export async function seat(store, customer) {
  const wait = await customer.ok.post("/waitlist", { storeId: store.id, partySize: 2 });
  await store.owner.ok.post(`/waitlist/${wait.id}/seat`);
  return wait;
}

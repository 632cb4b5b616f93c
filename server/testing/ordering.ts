import { paymentMethods } from "@store-stamp/contract/orders/order";
import { afterAll, afterEach, beforeAll } from "vitest";

import { createLog } from "../log";
import { httpGateway } from "../orders/httpGateway";
import { StandInGateway } from "./standInGateway";
import { useServer } from "./useServer";

/** A store that takes orders, with a customer who orders two lattes (9,000 won) by default. */
export async function openCafe({ openStore, signIn }, fields = {}) {
  const store = await openStore({ services: { order: true, waitlist: true }, ...fields });
  const addItem = (item) =>
    store.owner.ok.post(`/stores/${store.id}/menu`, { category: "커피", ...item });
  const latte = await addItem({ name: "라테", price: 4_500 });
  const customer = await signIn();
  const request = (more = {}) => ({
    storeId: store.id,
    items: [{ menuItemId: latte.id, qty: 2 }],
    method: "card",
    ...more,
  });
  return {
    ...{ ...store, addItem, latte, customer, request },
    order: (more) => customer.ok.post("/orders", request(more)),
    read: (order) => store.owner.ok.get(`/orders/${order.id}`),
    move: (order, state, by = store.owner) => by.post(`/orders/${order.id}/state`, { state }),
  };
}

/** `useServer` with the real HTTP gateway, talking to the stand-in. */
export function useServerWithGateway(methods = paymentMethods) {
  const standIn = new StandInGateway(() => server.clock.now());
  const service = { url: "", secret: standIn.secret };
  const server = useServer({ gateway: httpGateway(service, methods, createLog({ write() {} })) });
  beforeAll(async () => {
    service.url = (await standIn.start()).url;
  });
  afterEach(() => standIn.recover());
  afterAll(() => standIn.stop());

  function deposit(order, amount = order.total, depositRef) {
    const { body, headers } = standIn.deposit(order.id, amount, depositRef);
    return server.guest.post("/payments/deposits", body, headers);
  }
  const callsFor = (order) => standIn.calls.filter(({ orderId }) => orderId === order.id);
  return { server, standIn, deposit, callsFor };
}

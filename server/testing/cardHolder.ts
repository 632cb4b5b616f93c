import { stampRule } from "./people";

/** A store with this rule, and a signed-in customer who has earned these amounts there. */
export async function cardHolder(server, amounts, rule = stampRule, storeFields = {}) {
  const [store, customer] = [
    await server.openStore({ rule, ...storeFields }),
    await server.signIn(),
  ];
  const at = `/stores/${store.id}`;
  const earns = [];
  for (const amount of amounts) earns.push(await store.earn(customer.phone, amount));
  const cardId = earns[0]?.cardId;
  const redeem = (body, headers) => customer.post(`/cards/${cardId}/redeem`, body, headers);
  return {
    ...{ store, at, customer, cardId, earns, redeem },
    owner: store.owner,
    earn: (amount) => store.earn(customer.phone, amount),
    card: () => customer.ok.get(`/cards/${cardId}`),
    ledger: async (id = cardId) => (await customer.ok.get(`/cards/${id}/ledger`)).items,
    changeRule: (change) => store.owner.ok.put(`${at}/rule`, { ...rule, ...change }),
    undoRule: () => store.owner.ok.post(`${at}/rule/undo`),

    /** Each of the customer's balances, by type. */
    async balances() {
      const { items } = await customer.ok.get("/cards");
      return Object.fromEntries(items.map(({ type, balance }) => [type, balance]));
    },

    /** Redeems until refused, and gives the stamps that each reward took. */
    async redeemAll() {
      const { body } = await redeem();
      return body.voucher ? [body.voucher.amount, ...(await this.redeemAll())] : [];
    },
  };
}

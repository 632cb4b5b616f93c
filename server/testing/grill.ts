import { holderOf, openLine } from "./lines";

const choices = (prices) =>
  Object.entries(prices).map(([id, priceDelta]) => ({ id, name: id, priceDelta }));

export const stewOptions = [
  { name: "맵기", min: 1, max: 1, choices: choices({ mild: 0, hot: 0 }) },
  { name: "추가", min: 0, max: 2, choices: choices({ brisket: 2_000, tofu: 1_000, egg: 500 }) },
];

export function lineOf(item, qty = 1, ...options) {
  return { menuItemId: item.id, qty, options };
}

/** A wait's cart as one client sees it. `put` and `save` write on the latest version. */
export function cartAt(client, wait) {
  const path = `/waitlist/${wait.id}/cart`;
  const read = () => client.ok.get(path);
  const write = (put) => async (items, more) =>
    put(path, { version: (await read()).version, items, ...more });
  return { path, client, read, put: write(client.put), save: write(client.ok.put) };
}

/** A store with a line and three dishes. */
export async function openGrill(server, fields) {
  const line = await openLine(server, fields);
  const { id, owner } = line;
  const addItem = (item) =>
    owner.ok.post(`/stores/${id}/menu`, { category: "고기", name: "메뉴", price: 1_000, ...item });
  return {
    ...{ ...line, addItem },
    belly: await addItem({ name: "생삼겹살", price: 17_000, minQty: 2 }),
    neck: await addItem({ name: "목살", price: 18_000 }),
    stew: await addItem({ category: "식사", name: "된장찌개", price: 7_000, options: stewOptions }),
    editItem: (item, change) => owner.ok.patch(`/menu/${item.id}`, change),
    removeItem: (item) => owner.ok.delete(`/menu/${item.id}`),
    menu: (since) => server.guest.ok.get(`/stores/${id}/menu${since ? `?since=${since}` : ""}`),

    /** Adds a party, which reaches its cart by its wait link. */
    async addParty(phone, partySize) {
      const wait = await line.add(phone, partySize);
      return { ...wait, ...cartAt(holderOf(server, wait.link), wait) };
    },
    async companionOf(party) {
      const { link } = await party.client.ok.get(`/waitlist/${party.id}/companion-link`);
      return cartAt(holderOf(server, link), party);
    },
  };
}

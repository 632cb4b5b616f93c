import { newPhone } from "./people";

/** A store with its waitlist on, open round the clock unless `fields` gives it hours. */
export async function openLine(server, fields = {}) {
  const store = await server.openStore({ services: { waitlist: true }, ...fields });
  const { id: storeId, owner } = store;

  /** A null phone is a guest with none. */
  const joining = (phone, partySize) => ({
    storeId,
    partySize,
    ...(phone ? { phone } : { noPhone: true }),
  });
  const tryToAdd = (phone = newPhone(), partySize = 2) =>
    owner.post("/waitlist", joining(phone, partySize));
  const add = async (phone = newPhone(), partySize = 2) => ({
    ...(await owner.ok.post("/waitlist", joining(phone, partySize))),
    phone,
  });

  return {
    ...{ ...store, add, tryToAdd },
    async addMany(count) {
      const added = [];
      while (added.length < count) added.push(await add());
      return added;
    },
    attempt: (action, wait) => owner.post(`/waitlist/${wait.id}/${action}`),
    act: (action, wait) => owner.ok.post(`/waitlist/${wait.id}/${action}`),
    status: (wait) => owner.ok.get(`/waitlist/${wait.id}`),
    board: () => owner.ok.get(`/stores/${storeId}/waitlist`),
    pause: (paused) => owner.ok.put(`/stores/${storeId}/waitlist/pause`, { paused }),
    change: (details) => owner.ok.patch(`/stores/${storeId}`, details),
  };
}

/** A client that holds this link. */
export function holderOf(server, link) {
  return server.clientFor(link.split("#").at(-1));
}

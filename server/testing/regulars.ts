/** A store with what its staff do to find and describe a customer. */
export function counterOf(store) {
  const { owner, id } = store;
  const lookUp = (phone) => owner.ok.post("/counter/look-up", { phone });
  return {
    ...store,
    lookUp,
    lastFour: (phone) => owner.ok.post("/counter/last-four", { lastFour: phone.slice(-4) }),
    list: async (body = {}) => (await owner.ok.post(`/stores/${id}/customers/search`, body)).items,
    /** Gives the whole reply. */
    note: async (phone, body) =>
      owner.patch(`/stores/${id}/customers/${(await lookUp(phone)).customerId}`, body),
  };
}

/** Pairs a device with a store, and gives its client. */
export async function pairDevice(server, store, kind, name = `${kind} tablet`) {
  const { code } = await store.owner.ok.post(`/stores/${store.id}/pairing-codes`, { name, kind });
  const { token, deviceId } = await server.guest.ok.post("/auth/pair", { code });
  return { ...server.clientFor(token), id: deviceId };
}

import { addMenuItem, changeMenuItem } from "../../contract/menu/menuEndpoints";
import { weekdays } from "../../contract/stores/hours";
import { joinWaitlist } from "../../contract/waitlist/endpoints";
import { newPhone } from "./api";

const hours = Object.fromEntries(weekdays.map((day) => [day, { open: "00:00", close: "00:00" }]));

const stewOptions = [
  { name: "맵기", min: 1, max: 1, choices: [{ name: "보통" }, { name: "맵게" }] },
  { name: "추가", max: 2, choices: [{ name: "차돌", priceDelta: 2_000 }] },
];

/** An open store with a line and three dishes. */
export async function openGrill(api, fields = {}) {
  const store = await api.createStore({
    name: "숯불 마당",
    hours,
    services: { waitlist: true },
    ...fields,
  });
  const { id: storeId, owner } = store;
  const addItem = (body) => api.call(addMenuItem, { params: { storeId }, body }, owner);
  return {
    ...{ ...store, addItem },
    belly: await addItem({ category: "고기", name: "생삼겹살", price: 17_000, minQty: 2 }),
    neck: await addItem({ category: "고기", name: "목살", price: 18_000 }),
    stew: await addItem({ category: "식사", name: "된장찌개", price: 7_000, options: stewOptions }),
    editItem: ({ id }, body) => api.call(changeMenuItem, { params: { id }, body }, owner),
    addParty: (phone = newPhone()) =>
      api.call(joinWaitlist, { body: { storeId, partySize: 4, phone } }, owner),
  };
}

import { addMenuItem } from "../../contract/menu/menuEndpoints";
import { joinWaitlist } from "../../contract/waitlist/endpoints";
import { type Api, newPhone } from "../support/api";
import { everyDay, threeGroups } from "../support/line";
import type { Dice } from "./dice";
import type { Person } from "./person";

export async function openShop(api: Api) {
  const store = await api.createStore({
    name: "금요일 식당",
    hours: everyDay("00:00", "00:00"),
    services: { stamps: true, waitlist: true },
    seatingGroups: threeGroups,
  });
  const { id: storeId, owner } = store;
  return {
    ...{ api, storeId, owner },
    addDish: (name: string) =>
      api.call(
        addMenuItem,
        { params: { storeId }, body: { category: "식사", name, price: 9_000 } },
        owner,
      ),
    addParty(partySize = 2, hasPhone = true) {
      const who = hasPhone ? { phone: newPhone() } : { noPhone: true };
      return api.call(joinWaitlist, { body: { storeId, partySize, ...who } }, owner);
    },
  };
}

export interface Rush {
  shop: Awaited<ReturnType<typeof openShop>>;
  dice: Dice;
  /** A tablet and a phone. */
  staff: [Person, Person];
  /** Opens one more device at this address, as a guest or signed in. */
  openPhone: (name: string, path: string, as?: object) => Promise<Person>;
  /** How many failures have been shown to anyone, with this in their text. */
  timesShown: (text: string | RegExp) => number;
}

/** One part of the shop: what people do there, and the record of what they meant. */
export interface Area {
  /** What either member of staff may do, while the other does something else. */
  staffActions?: Record<string, (person: Person) => Promise<void>>;
  /** What takes both of them, or the whole store. */
  jointActions?: Record<string, () => Promise<void>>;
  /** What this area's guests do during each round. */
  guestsAct?: () => Promise<void>;
  /** Compares what the server holds with what was meant. */
  check: () => Promise<void>;
}

import * as api from "@store-stamp/contract/loyalty/cardEndpoints";
import {
  adjustCard as adjustEndpoint,
  moveCard as moveEndpoint,
} from "@store-stamp/contract/loyalty/correctionEndpoints";
import { maskPhone } from "@store-stamp/contract/phone";

import { toPage } from "../http/paging";
import { route } from "../http/route";
import { adjustCard } from "./adjust";
import { cardSeenBy, ownCards, readCard } from "./cards";
import { readLedger } from "./history";
import { moveCard } from "./move";
import { settleCard } from "./posting";
import { redeem } from "./redeem";
import { vouchersOfCard } from "./vouchers";

export const cardRoutes = [
  route(api.listCards, async (call) => {
    const { cursor, limit } = call.query;
    return toPage(
      await ownCards(call, call.caller.userId, cursor, limit + 1),
      limit,
      ({ id }) => id,
    );
  }),

  route(api.getCard, async (call) => {
    const { id, phone } = await cardSeenBy(call, call.caller, call.params.id);
    return {
      ...(await readCard(call, id)),
      maskedPhone: maskPhone(phone),
      vouchers: call.caller.kind === "cardLink" ? [] : await vouchersOfCard(call, id),
    };
  }),

  route(api.listLedger, async (call) => {
    const { cursor, limit } = call.query;
    const { id, balance } = await cardSeenBy(call, call.caller, call.params.id);
    // The history must explain the balance shown, even if the nightly expiry has yet to get here.
    if ((await readCard(call, id)).balance !== balance) await settleCard(call, id);
    return toPage(await readLedger(call, id, cursor, limit + 1), limit, (entry) => entry.id);
  }),

  route(api.redeem, (call) => redeem(call, call.caller, call.params.id, call.body)),

  route(adjustEndpoint, (call) => adjustCard(call, call.caller, call.params.id, call.body)),

  route(moveEndpoint, (call) => moveCard(call, call.caller, call.params.id, call.body)),
];

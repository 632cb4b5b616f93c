import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { LinkKind } from "@store-stamp/contract/links";
import { after } from "@store-stamp/contract/time/seoul";
import { longestWaitMs } from "@store-stamp/contract/waitlist/closing";
import * as api from "@store-stamp/contract/waitlist/endpoints";
import {
  type PartyAction,
  type SeenParty,
  mustBeAsSeen,
  staleRefusals,
} from "@store-stamp/contract/waitlist/seen";
import { type Wait, wait as waitReply } from "@store-stamp/contract/waitlist/wait";

import { type Caller, worksAt } from "../auth/caller";
import { linkTo } from "../auth/links";
import type { Scope } from "../context";
import { route, routeInSteps } from "../http/route";
import { lockStore, readStore } from "../stores/stores";
import { waitSeenBy } from "./access";
import * as actions from "./actions";
import { readBoard } from "./board";
import { readDisplay } from "./display";
import { joinLine, noteGuestsLanguage, numberToJoin } from "./join";
import { readLine, setPaused } from "./line";
import { measurePace } from "./pace";
import { postpone, undoPostponing } from "./postponing";
import { describeWait, ownWaits, pollWait, readStatus } from "./status";

type OnWait = Scope & { caller: Caller; params: { id: string }; body: { seen?: SeenParty } };
type Action = (scope: Scope, held: actions.Held, viewer: Wait["viewer"]) => Promise<void>;

/** Does an action under the store's lock, and replies with the wait as it then stands. */
async function act(call: OnWait, name: PartyAction, action: Action) {
  const { caller, params } = call;
  const store = await lockStore(call, (await waitSeenBy(call, caller, params.id)).storeId);
  const wait = await waitSeenBy(call, caller, params.id);
  mustBeAsSeen(name, call.body.seen, { ...wait, table: wait.tableName });
  await action(call, { wait, store }, wait.viewer);
  return describeWait(await readStatus(call, wait.id), wait.viewer, call.now);
}

/** Staff who wait at another store are only customers there. */
function actAsHost(call: OnWait, name: PartyAction, action: Action) {
  return act(call, name, (scope, held, viewer) => {
    if (!worksAt(call.caller, held.store.id)) throw commonRefusals.forbidden();
    return action(scope, held, viewer);
  });
}

function linkFor(scope: Scope, kind: LinkKind, wait: { id: string; createdAt: Date | string }) {
  return linkTo(scope, kind, wait.id, after(new Date(wait.createdAt), longestWaitMs));
}

const partyRoutes = [
  route(api.getLine, async (call) => readLine(call, await readStore(call, call.params.storeId))),

  routeInSteps(api.joinWaitlist, {
    async commit(call) {
      const { caller, body } = call;
      const phone = numberToJoin(caller, body);
      const viewer = phone && "phone" in caller && caller.phone === phone ? "party" : "staff";
      const status = await joinLine(call, body, phone);
      if (caller.kind !== "member" && status.userId)
        await noteGuestsLanguage(call, status.userId, call.language);
      return waitReply.parse(describeWait(status, viewer, call.now));
    },
    // The link is added afterwards, so that no stored reply holds one.
    after: async (call, wait) => ({ ...wait, link: linkFor(call, "waitLink", wait) }),
  }),

  route(api.listWaits, async (call) => ({
    items: await ownWaits(call, call.caller.userId),
    nextCursor: null,
  })),

  route(api.getWait, (call) => pollWait(call, call.caller, call.params.id)),

  route(api.getCompanionLink, async (call) => {
    const wait = await waitSeenBy(call, call.caller, call.params.id);
    if (wait.viewer !== "party") throw commonRefusals.forbidden();
    return { link: linkFor(call, "companionLink", wait) };
  }),

  route(api.cancelWait, (call) =>
    act(call, "cancel", (scope, held, viewer) =>
      actions.cancel(scope, held, viewer === "staff" ? "staff" : "party"),
    ),
  ),
  route(api.postponeWait, (call) => act(call, "postpone", postpone)),
  route(api.sayOnMyWay, (call) => act(call, "on-my-way", actions.answerCall)),
];

const hostRoutes = [
  route(api.callParty, (call) => actAsHost(call, "call", actions.call)),
  route(api.seatParty, (call) =>
    actAsHost(call, "seat", (scope, held) => actions.seat(scope, held, call.body.table)),
  ),
  route(api.setTable, (call) =>
    actAsHost(call, "table", (scope, held) => actions.setTable(scope, held, call.body.table)),
  ),
  route(api.undoPostpone, (call) => actAsHost(call, "undo-postpone", undoPostponing)),
  route(api.markNoShow, (call) => actAsHost(call, "noshow", actions.giveUpOn)),
  route(api.restoreWait, (call) => actAsHost(call, "restore", actions.restore)),
  route(api.resizeParty, (call) =>
    actAsHost(call, "resize", (scope, held) => actions.resize(scope, held, call.body.partySize)),
  ),

  route(api.getBoard, async (call) => readBoard(call, await readStore(call, call.caller.storeId))),
  route(api.getDisplay, async (call) =>
    readDisplay(call, await readStore(call, call.caller.storeId)),
  ),
  route(api.pauseLine, async (call) => {
    const store = await lockStore(call, call.caller.storeId);
    const { paused } = await readLine(call, store);
    if (call.body.seen?.paused === !paused) throw staleRefusals.pause_changed(paused);
    await setPaused(call, store, call.body.paused);
  }),
  route(api.getSeatingPace, async (call) =>
    measurePace(call, await readStore(call, call.caller.storeId)),
  ),
];

export const waitRoutes = [...partyRoutes, ...hostRoutes];

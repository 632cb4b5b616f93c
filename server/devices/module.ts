import * as lockApi from "@store-stamp/contract/auth/lockedTablet";
import * as askApi from "@store-stamp/contract/devices/asks";
import * as linkApi from "@store-stamp/contract/devices/cardLinks";
import * as api from "@store-stamp/contract/devices/endpoints";
import * as pairingApi from "@store-stamp/contract/devices/pairing";
import { deviceRefusals } from "@store-stamp/contract/devices/refusals";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { after, hourMs } from "@store-stamp/contract/time/seoul";
import { lte } from "drizzle-orm";

import { closeApproval, grantApproval } from "../auth/approvals";
import { creditOf } from "../auth/caller";
import { checkPin, replacePin } from "../auth/lockedTablet";
import { maskQuotes } from "../db/quotes";
import { route } from "../http/route";
import { cardSeenBy } from "../loyalty/cards";
import { currentRule } from "../loyalty/rules";
import type { Module } from "../module";
import { sweep } from "../work/chore";
import { askForNumber, cancelAsk, counterTablets, openAsk } from "./asks";
import { firstCardLink, linkToCard } from "./cardLinks";
import { devicesOf, endDevice, takeDevice } from "./devices";
import { endOtherSignIns, signInsOf } from "./ownSignIns";
import { issueCode, pair, stateOfCode } from "./pairing";
import { pairingCodes } from "./tables";

const pairingRoutes = [
  route(pairingApi.issuePairingCode, (call) =>
    issueCode(call, call.caller, { ...call.body, storeId: call.caller.storeId }),
  ),

  route(pairingApi.issueOwnPairingCode, (call) => issueCode(call, call.caller)),

  route(pairingApi.getPairingCode, async (call) => ({
    state: await stateOfCode(call, call.caller, call.params.id),
  })),

  route(pairingApi.pair, (call) => pair(call, call.body.code)),
];

const signInRoutes = [
  route(api.listDevices, async (call) => ({
    items: await devicesOf(call, call.caller.storeId),
    nextCursor: null,
  })),

  route(api.endDevice, (call) => endDevice(call, call.caller, call.params.id)),

  route(api.resetPin, async (call) => {
    const { pinHash, tokenHash } = await takeDevice(call, call.caller, call.params.id);
    if (pinHash === null) throw deviceRefusals.device_not_locked();
    await replacePin(call, { tokenHash, storeId: call.caller.storeId }, call.body.pin);
  }),

  route(api.checkTablet, async ({ caller }) => caller),

  route(api.listSignIns, async (call) => ({
    items: await signInsOf(call, call.caller),
    nextCursor: null,
  })),

  route(api.endOtherSignIns, (call) => endOtherSignIns(call, call.caller)),
];

const approvalRoutes = [
  route(lockApi.approveEarn, async (call) => {
    const { caller, body } = call;
    await checkPin(call, caller, body.pin);
    const { type } = await currentRule(call, caller.storeId);
    const approved = { id: body.approvalId, type, amount: body.amount };
    await grantApproval(call, caller.signInId, creditOf(caller), approved);
  }),

  route(lockApi.withdrawApproval, (call) =>
    closeApproval(call, call.caller.signInId, call.query.approvalId, "declined"),
  ),

  route(askApi.listCounterTablets, async (call) => ({
    items: await counterTablets(call, call.caller.storeId),
  })),

  route(askApi.askForNumber, (call) => askForNumber(call, call.caller, call.params.id, call.body)),

  route(askApi.cancelAsk, (call) =>
    cancelAsk(call, call.caller, call.params.id, call.params.askId),
  ),

  route(askApi.getOpenAsk, async (call) => ({ ask: await openAsk(call, call.caller.signInId) })),
];

const cardLinkRoutes = [
  route(linkApi.getCardLink, async (call) => {
    const { id, storeId } = await cardSeenBy(call, call.caller, call.params.id);
    if (storeId !== call.caller.storeId) throw commonRefusals.not_found();
    return { url: linkToCard(call, id) };
  }),

  route(linkApi.getFirstCardLink, async (call) => ({
    url: await firstCardLink(call, call.caller, call.query.approvalId),
  })),
];

export const devicesModule: Module = {
  routes: [...pairingRoutes, ...signInRoutes, ...approvalRoutes, ...cardLinkRoutes],
  erase: ({ db }, _, phone) => maskQuotes(db, pairingCodes.name, phone),
  chores: [
    // Kept a while longer, so that the screen that shows one can say what became of it.
    sweep("lapsed pairing codes", pairingCodes, (now) =>
      lte(pairingCodes.expiresAt, after(now, -hourMs)),
    ),
  ],
};

import { z } from "zod";

import { type Endpoint, endpoint } from "../http/endpoint";
import { id, idParams, pageOf, storeParams } from "../http/fields";
import { phone } from "../phone";
import { board, line } from "./line";
import { type PartyAction, seenParty } from "./seen";
import { partySize, wait } from "./wait";

/** Null where the server has no public address. */
const link = z.string().nullable();

export const getLine = endpoint({
  method: "GET",
  path: "/stores/:storeId/line",
  summary: "How long a store's line is, and whether it can be joined",
  access: ["guest"],
  reads: ["line", "store"],
  params: storeParams,
  reply: line,
});

export const joinWaitlist = endpoint({
  method: "POST",
  path: "/waitlist",
  summary: "Join a line with one's own number, or as its staff or door tablet with any number",
  access: ["customer", "lockedTablet"],
  changes: ["line"],
  body: z.object({
    storeId: id,
    partySize,
    phone: phone.optional(),
    /** The version of the privacy text that was shown. */
    privacyVersion: z.int().min(1).max(1000).optional(),
  }),
  reply: wait.extend({ link }),
});

export const listWaits = endpoint({
  method: "GET",
  path: "/waitlist",
  summary: "The caller's active waits",
  access: ["customer"],
  reads: ["line"],
  reply: pageOf(wait),
});

export const getWait = endpoint({
  method: "GET",
  path: "/waitlist/:id",
  summary: "A wait's place in line, for its party, its companions or its store's staff",
  access: ["customer", "waitLink", "companionLink"],
  reads: ["line"],
  params: idParams,
  reply: wait,
});

export const getCompanionLink = endpoint({
  method: "GET",
  path: "/waitlist/:id/companion-link",
  summary: "A link that shows the wait and edits its picks, but cannot cancel or postpone",
  access: ["customer", "waitLink"],
  reads: [],
  params: idParams,
  reply: z.object({ link }),
});

const saying = z.object({ seen: seenParty.optional() });

function waitAction<const Access extends Endpoint["access"]>(
  name: PartyAction,
  summary: string,
  access: Access,
) {
  const path = `/waitlist/:id/${name}`;
  return endpoint({
    method: "POST",
    path,
    summary,
    access,
    changes: ["line"],
    params: idParams,
    body: saying,
    reply: wait,
  });
}

const partyOrStaff = ["customer", "waitLink"] as const;

export const callParty = waitAction("call", "Call a party, or call it again", ["staff"]);
export const seatParty = waitAction("seat", "Seat a party, called or not", ["staff"]);
export const markNoShow = waitAction("noshow", "Give up on a called party", ["staff"]);
export const restoreWait = waitAction("restore", "Put an ended wait back in its place", ["staff"]);
export const cancelWait = waitAction("cancel", "Leave the line, or remove a party", partyOrStaff);
export const postponeWait = waitAction("postpone", "Move to the back of the line", partyOrStaff);
export const sayOnMyWay = waitAction("on-my-way", "Answer a call", partyOrStaff);

export const resizeParty = endpoint({
  method: "PATCH",
  path: "/waitlist/:id",
  summary: "Change a party's size",
  access: ["staff"],
  changes: ["line"],
  params: idParams,
  body: saying.extend({ partySize }),
  reply: wait,
});

export const getBoard = endpoint({
  method: "GET",
  path: "/stores/:storeId/waitlist",
  summary: "The whole line, with the day's endings and figures",
  access: ["staff"],
  reads: ["cart", "line", "store"],
  params: storeParams,
  reply: board,
});

export const pauseLine = endpoint({
  method: "PUT",
  path: "/stores/:storeId/waitlist/pause",
  summary: "Stop or resume joining. A pause ends when the store closes",
  access: ["staff"],
  changes: ["line"],
  params: storeParams,
  body: z.object({ paused: z.boolean(), seen: z.object({ paused: z.boolean() }).optional() }),
});

export const getSeatingPace = endpoint({
  method: "GET",
  path: "/stores/:storeId/waitlist/pace",
  summary: "The measured minutes between seatings while parties were waiting",
  access: ["staff"],
  reads: ["line"],
  params: storeParams,
  reply: z.object({ measuredMinutes: z.int().nullable(), seatings: z.int() }),
});

import { z } from "zod";

import { type Endpoint, endpoint } from "../http/endpoint";
import { id, idParams, pageOf, storeParams } from "../http/fields";
import { problem } from "../http/inputProblems";
import { phone } from "../phone";
import { board, display, line } from "./line";
import { type PartyAction, seenParty } from "./seen";
import { partySize, sizeRange, tableName, wait } from "./wait";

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
  summary: "Join a line with one's own number, or as its staff or door tablet with any or none",
  access: ["customer", "staff", "lockedTablet", "doorDevice"],
  changes: ["line"],
  body: z
    .object({
      storeId: id,
      partySize,
      phone: phone.optional(),
      /** For a guest with no Korean number, whose only ticket is the reply's link. */
      noPhone: z.boolean().optional(),
      /** The version of the privacy text that was shown. */
      privacyVersion: z.int().min(1).max(1000).optional(),
    })
    .refine((body) => !(body.noPhone && body.phone), {
      path: ["phone"],
      error: problem({
        ko: "번호 없이 접수할 때는 번호를 비워 주세요.",
        en: "Give a number or noPhone, not both.",
      }),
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
  access: ["customer", "staff", "waitLink", "companionLink"],
  reads: ["line", "store"],
  params: idParams,
  reply: wait,
});

export const getCompanionLink = endpoint({
  method: "GET",
  path: "/waitlist/:id/companion-link",
  summary: "A link that shows the wait and edits its picks, but cannot cancel or postpone",
  access: ["customer", "staff", "waitLink"],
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

const partyOrStaff = ["customer", "staff", "waitLink"] as const;

export const callParty = waitAction("call", "Call a party, or call it again", ["staff"]);
export const seatParty = endpoint({
  ...waitAction("seat", "Seat a party, called or not", ["staff"]),
  body: saying.extend({ table: tableName.optional() }),
});
export const markNoShow = waitAction("noshow", "Give up on a called party", ["staff"]);
export const restoreWait = waitAction("restore", "Put an ended wait back in its place", ["staff"]);
export const cancelWait = waitAction("cancel", "Leave the line, or remove a party", partyOrStaff);
export const postponeWait = waitAction("postpone", "Move to the back of the line", partyOrStaff);
export const undoPostpone = waitAction("undo-postpone", "Take back a postponement by staff", [
  "staff",
]);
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

export const setTable = endpoint({
  ...waitAction("table", "Say where a seated party sits", ["staff"]),
  body: saying.extend({ table: tableName }),
});

export const getDisplay = endpoint({
  method: "GET",
  path: "/stores/:storeId/waitlist/display",
  summary: "The called and next numbers",
  access: ["staff", "displayDevice"],
  reads: ["line", "store"],
  params: storeParams,
  reply: display,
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

const pace = z.object({ measuredMinutes: z.int().nullable(), seatings: z.int() });

export const getSeatingPace = endpoint({
  method: "GET",
  path: "/stores/:storeId/waitlist/pace",
  summary: "The measured minutes between seatings while parties were waiting",
  access: ["staff"],
  reads: ["line", "store"],
  params: storeParams,
  reply: pace.extend({ groups: z.array(pace.extend(sizeRange.shape)) }),
});

import { z } from "zod";

import { approvalId } from "../auth/lockedTablet";
import { endpoint } from "../http/endpoint";
import { idParams } from "../http/fields";

/** Null where no phone could open it. */
const link = z.object({ url: z.string().nullable() });

export const getCardLink = endpoint({
  method: "GET",
  path: "/cards/:id/link",
  summary: "A link to a customer's card, to show as a QR code. No message is sent",
  access: ["staff"],
  reads: [],
  params: idParams,
  reply: link,
});

export const getFirstCardLink = endpoint({
  method: "GET",
  path: "/tablet/card-link",
  summary: "The same for the earn just made under an approval, if it was its card's first",
  access: ["counterDevice", "lockedTablet"],
  reads: [],
  query: z.object({ approvalId: approvalId.optional() }),
  reply: link,
});

import { z } from "zod";

import { requestCode, signInCode } from "../auth/endpoints";
import { endpoint } from "../http/endpoint";
import { idParams } from "../http/fields";

export const deleteMe = endpoint({
  method: "DELETE",
  path: "/me",
  summary: "Erase one's number and all that is tied to it",
  access: ["customer"],
  changes: ["account", "cards", "cart", "coupons", "line", "orders", "reviews", "team"],
  credentials: true,
});

export const requestDeletionCode = endpoint({
  method: "POST",
  path: "/cards/:id/deletion-code",
  summary: "Send a code by SMS to the holder of a linked card",
  access: ["cardLink"],
  changes: [],
  credentials: true,
  params: idParams,
  reply: requestCode.reply,
});

export const deleteCardHolder = endpoint({
  method: "POST",
  path: "/cards/:id/deletion",
  summary: "Erase the holder of a linked card, given the code that was sent to them",
  access: ["cardLink"],
  changes: ["account", "cards", "cart", "coupons", "line", "orders", "reviews", "team"],
  credentials: true,
  params: idParams,
  body: z.object({ code: signInCode }),
});

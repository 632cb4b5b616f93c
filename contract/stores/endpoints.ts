import { z } from "zod";

import { signedIn } from "../auth/user";
import { editOf } from "../http/edits";
import { endpoint } from "../http/endpoint";
import { id, storeParams } from "../http/fields";
import { problem } from "../http/inputProblems";
import { ruleInput } from "../loyalty/rule";
import { phone } from "../phone";
import { store, storeDetails } from "./store";

const newStore = storeDetails
  .partial()
  .required({ name: true })
  .extend({ ownerPhone: phone, rule: ruleInput });
export type NewStore = z.output<typeof newStore>;

export const createStore = endpoint({
  method: "POST",
  path: "/admin/stores",
  summary: "Create a store with its owner and its loyalty rule",
  access: ["operator"],
  changes: ["store"],
  body: newStore,
  reply: z.object({ id }),
});

export const setUpFirstStore = endpoint({
  method: "POST",
  path: "/setup",
  summary: "Create the first store from the one-time set-up link, and sign its owner in",
  access: ["guest"],
  changes: ["store"],
  credentials: true,
  body: newStore
    // With no rule, the store starts with earning switched off.
    .extend({ setupToken: z.string().max(100), ownerPhoneAgain: phone, rule: ruleInput.optional() })
    .refine((form) => form.ownerPhone === form.ownerPhoneAgain, {
      path: ["ownerPhoneAgain"],
      error: problem({ ko: "두 번호가 서로 달라요.", en: "The two numbers differ." }),
    }),
  reply: signedIn,
});

export const getStore = endpoint({
  method: "GET",
  path: "/stores/:storeId",
  summary: "A store's public details",
  access: ["guest"],
  reads: ["store"],
  params: storeParams,
  reply: store,
});

export const updateStore = endpoint({
  method: "PATCH",
  path: "/stores/:storeId",
  summary: "Change any of a store's details, hours or services",
  access: ["staff"],
  changes: ["store"],
  params: storeParams,
  body: editOf(storeDetails),
  reply: store,
});

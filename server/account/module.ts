import * as api from "@store-stamp/contract/account/endpoints";
import { resendAfterSeconds } from "@store-stamp/contract/auth/endpoints";
import { sql } from "drizzle-orm";

import { sendCode, spendCode } from "../auth/codes";
import { route } from "../http/route";
import { cardSeenBy } from "../loyalty/cards";
import type { Module } from "../module";
import { eraseAccount } from "./erase";

export const accountModule: Module = {
  routes: [
    route(api.deleteMe, (call) => eraseAccount(call, call.caller.userId)),

    route(api.requestDeletionCode, async (call) => {
      const { phone } = await cardSeenBy(call, call.caller, call.params.id);
      await sendCode(call, { phone, address: call.request.ip, language: call.language });
      return { resendAfterSeconds };
    }),

    route(api.deleteCardHolder, async (call) => {
      const { phone, userId } = await cardSeenBy(call, call.caller, call.params.id);
      await spendCode(call, { phone, code: call.body.code });
      await eraseAccount(call, userId);
    }),
  ],
  invariants: {
    "an erased user has no number, name, push token or role": sql`
      select id from users where deleted_at is not null
        and (num_nonnulls(phone, name, push_token) > 0 or role <> 'customer')`,
  },
};

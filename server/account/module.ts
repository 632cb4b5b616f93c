import * as api from "@store-stamp/contract/account/endpoints";
import { resendAfterSeconds } from "@store-stamp/contract/auth/endpoints";
import { sql } from "drizzle-orm";

import { sendCode, withVerifiedCode } from "../auth/codes";
import { inTransaction } from "../db/query";
import { route } from "../http/route";
import { cardSeenBy } from "../loyalty/cards";
import type { Module } from "../module";
import { eraseAccount } from "./erase";

export const accountModule: Module = {
  routes: [
    route(
      api.deleteMe,
      (call) => inTransaction(call, (scope) => eraseAccount(scope, call.caller.userId)),
      { ownTransactions: true },
    ),

    route(
      api.requestDeletionCode,
      async (call) => {
        const { phone } = await cardSeenBy(call, call.caller, call.params.id);
        await sendCode(call, { phone, address: call.request.ip, language: call.language });
        return { resendAfterSeconds };
      },
      { ownTransactions: true },
    ),

    route(
      api.deleteCardHolder,
      async (call) => {
        const { phone, userId } = await cardSeenBy(call, call.caller, call.params.id);
        await withVerifiedCode(call, { phone, code: call.body.code }, (scope) =>
          eraseAccount(scope, userId),
        );
      },
      { ownTransactions: true },
    ),
  ],
  invariants: {
    "an erased user has no number, name, push token or role": sql`
      select id from users where (deleted_at is not null or phone is null)
        and (num_nonnulls(phone, name, push_token) > 0 or role <> 'customer')`,
  },
};

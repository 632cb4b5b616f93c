import * as api from "@store-stamp/contract/auth/lockedTablet";

import { route } from "../http/route";
import { approveEarn, lockTablet, unlockTablet, withdrawApproval } from "./lockedTablet";

/** Neither a token nor anything made from a PIN may be stored with an idempotency key. */
const holdsSecrets = { ownTransactions: true };

export const lockedTabletRoutes = [
  route(api.lockTablet, (call) => lockTablet(call, call.caller, call.body.pin), holdsSecrets),

  route(api.unlockTablet, (call) => unlockTablet(call, call.caller, call.body.pin), holdsSecrets),

  route(
    api.approveEarn,
    (call) => approveEarn(call, call.caller, call.body.pin, call.body.amount),
    holdsSecrets,
  ),

  route(api.withdrawApproval, (call) => withdrawApproval(call, call.caller)),
];

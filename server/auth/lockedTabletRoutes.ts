import * as api from "@store-stamp/contract/auth/lockedTablet";

import { route } from "../http/route";
import { approveEarn, lockTablet, unlockTablet, withdrawApproval } from "./lockedTablet";

export const lockedTabletRoutes = [
  route(api.lockTablet, (call) => lockTablet(call, call.caller, call.body.pin)),

  route(api.unlockTablet, (call) => unlockTablet(call, call.caller, call.body.pin)),

  route(api.approveEarn, (call) => approveEarn(call, call.caller, call.body.pin, call.body.amount)),

  route(api.withdrawApproval, (call) => withdrawApproval(call, call.caller)),
];

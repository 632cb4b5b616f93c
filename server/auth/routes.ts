import * as api from "@store-stamp/contract/auth/endpoints";
import * as lockApi from "@store-stamp/contract/auth/lockedTablet";
import { eq } from "drizzle-orm";

import { route } from "../http/route";
import { issueUnsentCode, sendCode, spendCode } from "./codes";
import { lockTablet, unlockTablet } from "./lockedTablet";
import { endSignIn } from "./signIns";
import { users } from "./tables";
import { grantRole, readUser, signInNumber, userIdFor } from "./users";

export const authRoutes = [
  route(api.requestCode, async (call) => {
    await sendCode(call, { ...call.body, address: call.request.ip, language: call.language });
    return { resendAfterSeconds: api.resendAfterSeconds };
  }),

  route(api.verifyCode, async (call) => {
    await spendCode(call, call.body);
    return signInNumber(call, call.body.phone, call.language);
  }),

  route(api.signOut, async (call) => {
    const { kind, isDevice } = call.caller;
    if (kind === "lockedTablet" && isDevice) throw lockApi.tabletRefusals.unlock_first();
    await endSignIn(call, call.caller);
  }),

  route(lockApi.lockTablet, (call) => lockTablet(call, call.caller, call.body)),

  route(lockApi.unlockTablet, (call) => unlockTablet(call, call.caller, call.body)),

  route(api.getMe, (call) => readUser(call, call.caller.userId)),

  route(api.updateMe, async (call) => {
    const { userId } = call.caller;
    await call.db
      .update(users)
      .set({ ...call.body, id: userId })
      .where(eq(users.id, userId));
    return readUser(call, userId);
  }),

  route(api.issueCode, async (call) => ({ code: await issueUnsentCode(call, call.body.phone) })),

  route(api.nameEditor, async (call) => {
    const id = await userIdFor(call, call.body.phone);
    if ((await readUser(call, id)).role !== "editor") await grantRole(call, id, { role: "editor" });
    return { id };
  }),
];

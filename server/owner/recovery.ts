import { randomInt } from "node:crypto";

import * as api from "@store-stamp/contract/owner/endpoints";
import {
  recoveryKeyAlphabet,
  recoveryKeyLength,
  recoveryRefusals,
} from "@store-stamp/contract/owner/recoveryKey";
import { and, eq } from "drizzle-orm";

import { users } from "../auth/tables";
import { signInNumber } from "../auth/users";
import type { Scope } from "../context";
import { route } from "../http/route";
import { recoveryKeys } from "./tables";

const hashKey = ({ keyring }: Scope, key: string) => keyring.digest("recovery key", key);

/** How an owner gets back in at a shop with no text messages, where nobody uses a terminal. */
export const recoveryRoutes = [
  route(api.getRecoveryKey, async ({ db, caller }) => {
    const [key] = await db
      .select()
      .from(recoveryKeys)
      .where(eq(recoveryKeys.userId, caller.userId));
    return { createdAt: key?.createdAt ?? null };
  }),

  route(api.makeRecoveryKey, async (call) => {
    const key = Array.from({ length: recoveryKeyLength }, () =>
      recoveryKeyAlphabet.charAt(randomInt(recoveryKeyAlphabet.length)),
    ).join("");
    const made = { keyHash: hashKey(call, key), createdAt: call.now };
    await call.db
      .insert(recoveryKeys)
      .values({ userId: call.caller.userId, ...made })
      .onConflictDoUpdate({ target: recoveryKeys.userId, set: made });
    return { key: key.replace(/.{4}(?!$)/g, "$&-") };
  }),

  route(api.signInWithRecoveryKey, async (call) => {
    const [owner] = await call.db
      .select({ phone: users.phone })
      .from(recoveryKeys)
      .innerJoin(users, eq(users.id, recoveryKeys.userId))
      .where(and(eq(recoveryKeys.keyHash, hashKey(call, call.body.key)), eq(users.isOwner, true)))
      .for("key share", { of: users });
    if (!owner?.phone) throw recoveryRefusals.wrong_recovery_key();
    return signInNumber(call, owner.phone, call.language);
  }),
];

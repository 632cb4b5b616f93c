import { z } from "zod";

import { signedIn } from "../auth/user";
import { endpoint } from "../http/endpoint";
import { instant, storeParams } from "../http/fields";
import { recoveryKey } from "./recoveryKey";
import { serverStatus } from "./status";

export const getStatus = endpoint({
  method: "GET",
  path: "/stores/:storeId/status",
  summary: "Whether messages go out, backups succeed, the disk has room and the clock is believed",
  // Staff are the ones who stand in the shop when trouble begins.
  access: ["staff"],
  reads: ["store"],
  params: storeParams,
  reply: serverStatus,
});

export const downloadOwnBackup = endpoint({
  method: "GET",
  path: "/stores/:storeId/backup",
  summary: "A backup of the whole server, for the owner of its only store",
  access: ["owner"],
  reads: [],
  params: storeParams,
  download: "application/gzip",
});

export const getSetUp = endpoint({
  method: "GET",
  path: "/setup",
  summary: "Whether the set-up link has been used",
  access: ["guest"],
  reads: [],
  reply: z.object({ isDone: z.boolean() }),
});

export const getFirstSteps = endpoint({
  method: "GET",
  path: "/stores/:storeId/first-steps",
  summary: "Which of a new store's first steps are done",
  access: ["owner"],
  reads: ["account", "devices", "store", "team", "cards", "menu"],
  params: storeParams,
  reply: z.object({
    recoveryKey: z.boolean(),
    device: z.boolean(),
    staff: z.boolean(),
    hours: z.boolean(),
    customers: z.boolean(),
    menu: z.boolean(),
  }),
});

export const getRecoveryKey = endpoint({
  method: "GET",
  path: "/me/recovery-key",
  summary: "When the owner's recovery key was made, if they have one",
  access: ["owner"],
  reads: ["account"],
  reply: z.object({ createdAt: instant.nullable() }),
});

export const makeRecoveryKey = endpoint({
  method: "POST",
  path: "/me/recovery-key",
  summary: "Make a key that signs the owner in with no text message. The one before it ends",
  access: ["owner"],
  changes: ["account"],
  credentials: true,
  reply: z.object({ key: z.string() }),
});

export const signInWithRecoveryKey = endpoint({
  method: "POST",
  path: "/auth/recover",
  summary: "Sign an owner in with their recovery key",
  access: ["guest"],
  changes: ["account"],
  credentials: true,
  body: z.object({ key: recoveryKey }),
  reply: signedIn,
});

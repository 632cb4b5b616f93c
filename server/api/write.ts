import type { WriteEndpoint } from "@store-stamp/contract/http/endpoint";
import { Refusal, commonRefusals } from "@store-stamp/contract/http/refusal";
import { acceptClock } from "@store-stamp/contract/operator/endpoints";
import type { FastifyRequest } from "fastify";

import type { Caller } from "../auth/caller";
import { holdUser } from "../auth/users";
import type { Scope } from "../context";
import { noteChange } from "../db/changes";
import { commit } from "../db/commit";
import { whyReadOnly } from "../db/readOnly";
import {
  type RequestKey,
  forgetReply,
  orFirstReply,
  recallReply,
  rememberReply,
} from "../http/idempotency";
import type { OneStatement, Steps, Upload } from "../http/route";
import { changeOf } from "./changeOf";
import { requestKeyOf } from "./requestKey";

export type AnyCall = Scope & { caller: Caller; request: FastifyRequest; file?: Upload };
export type AnySteps = Steps<AnyCall, unknown, unknown, unknown>;
export type Write = AnySteps | OneStatement<AnyCall, unknown>;

/** The transaction: the key, the hold on the user, the work and the stored reply. */
async function commitOnce(
  endpoint: WriteEndpoint,
  steps: AnySteps,
  call: AnyCall,
  key: RequestKey | null,
  ready: unknown,
): Promise<unknown> {
  const { caller } = call;
  let isRemembered = false;
  try {
    return await commit(call, async (within) => {
      isRemembered = false;
      const stored = key && (await recallReply(within, key));
      if (stored) return stored.reply;

      if ("userId" in caller && caller.userId) await holdUser(within, caller.userId);
      const result = await steps.commit(within, ready);
      // Parsed before it is stored, so that a record holds no more than the reply does.
      const kept = steps.after ? result : endpoint.reply?.parse(result);
      if (key) await rememberReply(within, key, kept, endpoint);
      isRemembered = true;
      return kept;
    });
  } catch (error) {
    // A task after the commit has refused, as when no text could be sent. A refusal is not kept.
    if (key && isRemembered && error instanceof Refusal) await forgetReply(call, key);
    throw error;
  }
}

async function prepareAndCommit(
  endpoint: WriteEndpoint,
  steps: AnySteps,
  call: AnyCall,
  key: RequestKey | null,
): Promise<unknown> {
  const { before, cleanUp } = steps;
  if (!before) return commitOnce(endpoint, steps, call, key, undefined);

  const stored = key && (await recallReply(call, key));
  if (stored) return stored.reply;
  // The first try may commit meanwhile, and be the very reason that `before` refuses this one.
  return orFirstReply(call, key, async () => {
    const ready = await before({ ...call, hasKey: key !== null });
    try {
      return await commitOnce(endpoint, steps, call, key, ready);
    } finally {
      await cleanUp?.(call, ready);
    }
  });
}

async function runSteps(
  endpoint: WriteEndpoint,
  steps: AnySteps,
  call: AnyCall,
  key: RequestKey | null,
) {
  const kept = await prepareAndCommit(endpoint, steps, call, key);
  return steps.after ? steps.after(call, kept) : kept;
}

/** The one way in which a request changes anything. */
export async function runWrite(endpoint: WriteEndpoint, write: Write, call: AnyCall) {
  const preview = "preview" in write && write.preview?.(call);
  if (preview) return preview;
  const refusal = whyReadOnly(call);
  if (refusal && !(endpoint === acceptClock && refusal.code === "clock_jumped")) throw refusal;

  const key = requestKeyOf(endpoint, call.request, call.file);
  const reply = await ("oneStatement" in write
    ? write.oneStatement(call, key)
    : runSteps(endpoint, write, call, key));
  noteChange(call, changeOf(endpoint, call.request, reply));
  return reply;
}

/** For a retry whose first try ended the sign-in that it carries. It gets that reply and no more. */
export async function replayWrite(endpoint: WriteEndpoint, call: AnyCall): Promise<unknown> {
  const key = requestKeyOf(endpoint, call.request, call.file);
  const stored = key && (await recallReply(call, key));
  if (!stored) throw commonRefusals.not_signed_in();
  return stored.reply;
}

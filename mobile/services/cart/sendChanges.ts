import type { WaitCart } from "@store-stamp/contract/menu/cart";
import { getCart, saveCart } from "@store-stamp/contract/menu/cartEndpoints";

import { type ApiError, toApiError } from "@/services/api/apiError";
import type { InputOf } from "@/services/api/client";
import { i18n } from "@/services/i18n";
import { enqueue } from "@/services/writes/queue";
import { awaitsAnswer } from "@/services/writes/write";
import { dropPending, pendingFor, reportProblem } from "@/store/carts";
import { onSessionEnd } from "@/store/session";
import { shownName } from "@/utils/menuNames";

import {
  type CartChange,
  comesTooLate,
  isHeldBy,
  type PendingChange,
  toWrite,
  withPending,
} from "./changes";

export interface CartChannel {
  waitId: string;
  linkToken?: string | null;
  /** Puts a newer cart on the screen. */
  show: (cart: WaitCart) => void;
}

/** The queue asks until the server answers. It stores nothing, as the changes are stored already. */
function ask<E extends typeof getCart | typeof saveCart>(
  { linkToken, show }: CartChannel,
  endpoint: E,
  input: InputOf<E>,
): Promise<WaitCart> {
  return new Promise((resolve, reject) => {
    enqueue(endpoint, input, {
      ...{ linkToken, shownBy: "nobody", evenOffline: true },
      onOutcome(write) {
        if (awaitsAnswer(write)) return;
        if (write.state !== "settled") return reject(toApiError(write.error));
        // At once: later, it would cancel the queue's reload, which may hold a companion's change.
        show(write.reply as WaitCart);
        resolve(write.reply as WaitCart);
      },
    });
  });
}

/** A note is quoted in full, so that it can still be said aloud. */
function subjectOf(change: CartChange): string {
  if ("line" in change) return shownName(change.line);
  if ("article" in change) return change.article.title;
  if (change.kind === "done") return i18n.t("cart.done");
  return change.to ? i18n.t("cart.noteIs", { note: change.to }) : i18n.t("cart.note");
}

function report(waitId: string, changes: PendingChange[], reason: string): void {
  const what = [...new Set(changes.map(({ change }) => subjectOf(change)))].join(", ");
  if (what) reportProblem(waitId, i18n.t("cart.notSaved", { what, reason }));
}

function giveUp(waitId: string, changes: PendingChange[], { message }: ApiError): void {
  report(waitId, changes, message);
  dropPending(waitId, (change) => changes.includes(change));
}

/** Ends when nothing is pending, and throws when the server will not show the cart. */
async function sendAll(channel: CartChannel, known: WaitCart) {
  const { waitId } = channel;
  const params = { id: waitId };
  let cart = known;
  let oneAtATime = false;
  for (;;) {
    const { marks, version } = cart;
    dropPending(waitId, (change) => isHeldBy(marks, change));
    const batch = pendingFor(waitId).slice(0, oneAtATime ? 1 : undefined);
    if (batch.length === 0) return;
    try {
      const before = cart;
      const body = toWrite(version, withPending(before, batch), batch);
      cart = await ask(channel, saveCart, { params, body });
      const late = batch.filter(({ change }, place) =>
        comesTooLate(withPending(before, batch.slice(0, place)), change),
      );
      report(waitId, late, i18n.t("cart.companionWasFirst"));
    } catch (thrown) {
      const error = toApiError(thrown);
      if (!error.isFinal) throw error;
      // A refusal counts only against the latest cart, which may even hold these changes already.
      cart = await ask(channel, getCart, { params });
      if (cart.version === version) {
        if (batch.length === 1 || !cart.editable) giveUp(waitId, batch, error);
        else oneAtATime = true;
      }
    }
  }
}

const sending = new Set<string>();
// The queue then drops its writes, which never answer.
onSessionEnd(() => sending.clear());

/**
 * Saves a wait's pending changes, each exactly once. It applies them again to a cart that someone
 * else has changed, whatever screen is open.
 */
export async function sendChanges(channel: CartChannel, known: WaitCart): Promise<void> {
  const { waitId } = channel;
  if (sending.has(waitId)) return;
  sending.add(waitId);
  // The cart's own query shows a refusal, and its next reply sends what is still pending.
  await sendAll(channel, known).catch(() => {});
  sending.delete(waitId);
}

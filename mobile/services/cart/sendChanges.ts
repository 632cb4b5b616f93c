import type { CartWrite, WaitCart } from "@store-stamp/contract/menu/cart";
import { pollMs } from "@store-stamp/contract/notices/endpoints";

import { type ApiError, toApiError } from "@/services/api/apiError";
import { i18n } from "@/services/i18n";
import { dropPending, pendingFor, reportProblem } from "@/store/carts";

import { isHeldBy, type PendingChange, subjectOf, toWrite, withPending } from "./changes";

export interface CartChannel {
  waitId: string;
  read: () => Promise<WaitCart>;
  write: (body: CartWrite) => Promise<WaitCart>;
  /** Puts a newer cart on the screen. */
  show: (cart: WaitCart) => void;
}

function giveUp(waitId: string, changes: PendingChange[], { message }: ApiError): void {
  const names = changes.map(({ change }) => subjectOf(change) ?? i18n.t("cart.note"));
  const what = [...new Set(names)].join(", ");
  reportProblem(waitId, i18n.t("cart.notSaved", { what, reason: message }));
  dropPending(waitId, (change) => changes.includes(change));
}

/** Ends when nothing is pending, and throws when the server cannot be asked. */
async function sendAll({ waitId, read, write, show }: CartChannel, known: WaitCart) {
  let cart = known;
  let oneAtATime = false;
  for (;;) {
    const { marks, version } = cart;
    dropPending(waitId, (change) => isHeldBy(marks, change));
    const batch = pendingFor(waitId).slice(0, oneAtATime ? 1 : undefined);
    if (batch.length === 0) return;
    try {
      cart = await write(toWrite(version, withPending(cart, batch), batch));
    } catch (thrown) {
      const error = toApiError(thrown);
      if (!error.isFinal) throw error;
      // A refusal counts only against the latest cart, which may even hold these changes already.
      cart = await read();
      if (cart.version === version) {
        if (batch.length === 1 || !cart.editable) giveUp(waitId, batch, error);
        else oneAtATime = true;
      }
    }
    show(cart);
  }
}

const sending = new Set<string>();
const retries = new Map<string, ReturnType<typeof setTimeout>>();

/**
 * Saves a wait's pending changes, each exactly once. It applies them again to a cart that someone
 * else has changed, and keeps trying while the server is out of reach, whatever screen is open.
 */
export async function sendChanges(channel: CartChannel, known: WaitCart): Promise<void> {
  const { waitId } = channel;
  if (sending.has(waitId)) return;
  sending.add(waitId);
  clearTimeout(retries.get(waitId));
  try {
    await sendAll(channel, known);
  } catch (error) {
    if (toApiError(error).isFinal) return;
    retries.set(
      waitId,
      setTimeout(() => void sendChanges(channel, known), pollMs),
    );
  } finally {
    sending.delete(waitId);
  }
}

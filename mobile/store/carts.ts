import { type MenuIndex, priceCart } from "@store-stamp/contract/menu/pricing";
import type { Order } from "@store-stamp/contract/orders/order";
import { dayMs } from "@store-stamp/contract/time/seoul";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import {
  applyChanges,
  type CartChange,
  type CartContents,
  changesToCarry,
  emptyContents,
  type PendingChange,
} from "@/services/cart/changes";
import { userStorage } from "@/services/userStorage";
import { randomId } from "@/utils/randomId";

import { onSessionEnd } from "./session";

/** A cart that is on no wait. Its id marks it on the wait that it moves to, so it moves once. */
type Draft = CartContents & {
  id: string;
  /** A friend's wait, to which this phone chose not to add it. */
  keptFrom?: string;
};

interface Carts {
  /** By store. */
  drafts: Record<string, Draft | undefined>;
  /** By order: the cart that it was made from, until it is paid for. */
  unpaid: Record<string, CartContents>;
  /** By wait, oldest first. */
  pending: Record<string, (PendingChange & { madeAt: number })[] | undefined>;
  /** By wait or store: why changes were not made, until the customer dismisses it. */
  problems: Record<string, string[] | undefined>;
}

const noCarts: Carts = { drafts: {}, unpaid: {}, pending: {}, problems: {} };

/** No wait lasts this long. A link that has expired can never send its changes. */
const keepPendingMs = 3 * dayMs;

export const useCarts = create<Carts>()(
  persist(() => noCarts, {
    name: "carts",
    storage: createJSONStorage(() => userStorage),
    partialize: ({ drafts, unpaid, pending }) => {
      const recent = Object.entries(pending).filter(([, changes]) =>
        changes?.some(({ madeAt }) => Date.now() - madeAt < keepPendingMs),
      );
      return { drafts, unpaid, pending: Object.fromEntries(recent) };
    },
  }),
);

onSessionEnd(() => useCarts.setState(noCarts));

export function changeDraft(storeId: string, menu: MenuIndex, changes: CartChange[]): void {
  useCarts.setState(({ drafts }) => {
    const { id, ...draft } = drafts[storeId] ?? { ...emptyContents, id: randomId() };
    const today = { ...draft, items: priceCart(draft.items, menu).items };
    return { drafts: { ...drafts, [storeId]: { ...applyChanges(today, changes), id } } };
  });
}

/** Empties a store's cart once it has become an order. */
export function clearDraft(storeId: string): void {
  useCarts.setState(({ drafts }) => ({ drafts: { ...drafts, [storeId]: undefined } }));
}

/** Empties the cart that an order was made from, and keeps it in case the payment fails. */
export function setDraftAside({ id, storeId, waitId, paidAt }: Order): void {
  if (waitId) return;
  const { drafts, unpaid } = useCarts.getState();
  const draft = drafts[storeId];
  if (draft && !paidAt) useCarts.setState({ unpaid: { ...unpaid, [id]: draft } });
  clearDraft(storeId);
}

/** An order that ended unpaid gives its cart back, beside whatever has been picked since. */
export function settleUnpaidCart({ id, storeId, paidAt, cancelReason }: Order): void {
  const { drafts, unpaid } = useCarts.getState();
  const { [id]: kept, ...others } = unpaid;
  if (!kept || !(paidAt || cancelReason)) return;
  const since = drafts[storeId] ?? emptyContents;
  const draft = paidAt
    ? drafts[storeId]
    : { ...applyChanges(kept, changesToCarry(since)), id: randomId() };
  useCarts.setState({ unpaid: others, drafts: { ...drafts, [storeId]: draft } });
}

export function keepDraftFrom(waitId: string, storeId: string): void {
  useCarts.setState(({ drafts }) => {
    const draft = drafts[storeId];
    return { drafts: { ...drafts, [storeId]: draft && { ...draft, keptFrom: waitId } } };
  });
}

export function pendingFor(waitId: string): PendingChange[] {
  return useCarts.getState().pending[waitId] ?? [];
}

function queued({ pending }: Carts, waitId: string, changes: PendingChange[]) {
  const stamped = changes.map((change) => ({ ...change, madeAt: Date.now() }));
  return { ...pending, [waitId]: [...(pending[waitId] ?? []), ...stamped] };
}

// Each run of the app, and each browser tab, is an editor of its own.
let thisRun: { editor: string; changesMade: number } | undefined;

export function queueChanges(waitId: string, changes: CartChange[]): void {
  const run = (thisRun ??= { editor: randomId(), changesMade: 0 });
  const numbered = changes.map((change) => ({
    editor: run.editor,
    number: (run.changesMade += 1),
    change,
  }));
  useCarts.setState((carts) => ({ pending: queued(carts, waitId, numbered) }));
}

/** One stored write takes the draft away and queues it, so a crash can neither lose nor double it. */
export function moveDraftOnto(waitId: string, storeId: string): void {
  const carts = useCarts.getState();
  const draft = carts.drafts[storeId];
  if (!draft) return;
  const numbered = changesToCarry(draft).map((change, index) => ({
    editor: draft.id,
    number: index + 1,
    change,
  }));
  useCarts.setState({
    drafts: { ...carts.drafts, [storeId]: undefined },
    pending: queued(carts, waitId, numbered),
  });
}

export function dropPending(waitId: string, isDone: (change: PendingChange) => boolean): void {
  const { pending } = useCarts.getState();
  if (!pending[waitId]?.some(isDone)) return;
  const left = pending[waitId].filter((change) => !isDone(change));
  useCarts.setState({ pending: { ...pending, [waitId]: left } });
}

export function reportProblem(cartId: string, message: string): void {
  useCarts.setState(({ problems }) => ({
    problems: { ...problems, [cartId]: [...new Set([...(problems[cartId] ?? []), message])] },
  }));
}

export function dismissProblems(cartId: string): void {
  useCarts.setState(({ problems }) => ({ problems: { ...problems, [cartId]: undefined } }));
}

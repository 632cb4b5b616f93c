import type { ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import { explainInput } from "@store-stamp/contract/http/inputProblems";
import { Refusal, commonRefusals } from "@store-stamp/contract/http/refusal";
import type { earn as earnEndpoint } from "@store-stamp/contract/loyalty/counterEndpoints";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import { type CardType, earnAmount } from "@store-stamp/contract/loyalty/rule";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { seoulDay } from "@store-stamp/contract/time/seoul";

import { closeApproval, spendApproval } from "../auth/approvals";
import { type Staff, type Tablet, creditOf } from "../auth/caller";
import type { Scope } from "../context";
import { inTransaction } from "../db/query";
import { found } from "../http/found";
import { type RequestKey, orFirstReply, recallReply } from "../http/idempotency";
import { relayChannels } from "../notices/template";
import { phoneOfCustomer } from "./customers";
import { type PricedEarn, postEarn, postEarnWithOthers } from "./earnBatch";
import {
  type StoreTerms,
  loadTerms,
  promotionFor,
  readTerms,
  rememberedTerms,
} from "./earningTerms";
import type { CardChange } from "./notices";
import { toRule, validThrough } from "./rules";

type EarnInput = ValidRequestOf<typeof earnEndpoint>["body"];

type EarningTablet = Tablet<"lockedTablet" | "counterDevice">;

type Counter =
  (Pick<Staff, "storeId" | "userId" | "servingId"> & { kind?: "member" }) | EarningTablet;

function checkAmount({ type, earning }: { type: CardType; earning: boolean }, amount: number) {
  if (!earnAmount[type].safeParse(amount).success)
    throw commonRefusals.bad_input(explainInput(earnAmount[type], amount));
  if (!earning) throw loyaltyRefusals.earning_off();
}

/** Refuses an amount that could not earn, before a customer is asked for their number. */
export async function checkEarnable(
  scope: Scope,
  storeId: string,
  amount: number,
  typeSeen?: CardType,
): Promise<CardType> {
  const terms = found((await readTerms(scope, [storeId]))[0]);
  if (typeSeen && typeSeen !== terms.type) throw loyaltyRefusals.rule_changed();
  checkAmount(terms, amount);
  if (earnedBy(toRule(terms), amount) === 0) throw loyaltyRefusals.nothing_to_earn();
  return terms.type;
}

async function priceEarn(
  scope: Scope,
  counter: Counter,
  input: EarnInput,
  key: RequestKey | null,
  remembered?: StoreTerms,
): Promise<PricedEarn> {
  const { storeId } = counter;
  const terms = remembered ?? found(await loadTerms(scope, storeId));
  const { type, version } = terms;
  if (input.ruleVersion !== undefined && input.ruleVersion !== version)
    throw loyaltyRefusals.rule_changed();
  checkAmount(terms, input.amount);
  const promotion = await promotionFor(scope, terms, input.promotionId);
  const delta = earnedBy({ ...toRule(terms), promotion }, input.amount);
  if (delta === 0) throw loyaltyRefusals.nothing_to_earn();

  const today = seoulDay(scope.now);
  return {
    keyHash: key?.keyHash,
    requestHash: key?.requestHash,
    storeId,
    staffId: creditOf(counter),
    type,
    delta,
    today,
    now: scope.now,
    phone: input.phone ?? (await phoneOfCustomer(scope, storeId, found(input.customerId))),
    customerId: input.customerId,
    purchaseAmount: type === "point" ? input.amount : null,
    validThrough: validThrough(terms.expiryDays, today),
    ruleVersion: version,
    promotion,
    privacyVersion: input.privacyVersion,
    businessDay: businessDayAt(terms, scope.now),
    relayChannels: relayChannels(scope),
    termsMark: remembered?.mark,
  };
}

async function earnUnderApproval(
  scope: Scope,
  tablet: EarningTablet,
  input: EarnInput,
  key: RequestKey | null,
) {
  try {
    const priced = await priceEarn(scope, tablet, input, key);
    return await inTransaction(scope, async (within) => {
      const stored = key && (await recallReply<CardChange>(within, key));
      if (stored) return stored.reply;
      const approved = { id: input.approvalId, type: priced.type, amount: input.amount };
      return spendApproval(within, tablet, approved, async (staffId) =>
        found(await postEarn(within.db, { ...priced, staffId })),
      );
    });
  } catch (error) {
    // The staff who asked are at another screen, and would go on waiting.
    const isFinal =
      error instanceof Refusal && error.status === 409 && error.code !== "not_approved";
    if (isFinal && tablet.kind === "counterDevice")
      await closeApproval(scope, tablet.signInId, input.approvalId, "refused");
    throw error;
  }
}

/** Spares most earns a read. Null means that only fresh terms can decide. */
async function earnFromMemory(
  scope: Scope,
  counter: Counter,
  input: EarnInput,
  key: RequestKey | null,
) {
  const remembered = rememberedTerms(scope).get(counter.storeId);
  if (!remembered) return null;
  const priced = await priceEarn(scope, counter, input, key, remembered).catch((error: unknown) => {
    if (error instanceof Refusal) return null;
    throw error;
  });
  return priced && postEarnWithOthers(scope, priced);
}

/** Call it outside any transaction: it commits by itself. */
export function earn(
  scope: Scope,
  counter: Counter,
  input: EarnInput,
  key: RequestKey | null,
): Promise<CardChange> {
  // A retry gets its first reply even if today's rule would refuse it.
  return orFirstReply(scope, key, async () => {
    if (counter.kind === "lockedTablet" || counter.kind === "counterDevice")
      return earnUnderApproval(scope, counter, input, key);
    return found(
      (await earnFromMemory(scope, counter, input, key)) ??
        (await postEarnWithOthers(scope, await priceEarn(scope, counter, input, key))),
    );
  });
}

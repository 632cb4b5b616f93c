import type { ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import { explainInput } from "@store-stamp/contract/http/inputProblems";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { earn as earnEndpoint } from "@store-stamp/contract/loyalty/counterEndpoints";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import { earnAmount } from "@store-stamp/contract/loyalty/rule";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { seoulDay } from "@store-stamp/contract/time/seoul";

import type { LockedTablet, Staff } from "../auth/caller";
import { spendApproval } from "../auth/lockedTablet";
import type { Scope } from "../context";
import { inTransaction } from "../db/query";
import { found } from "../http/found";
import { type RequestKey, orFirstReply, recallReply } from "../http/idempotency";
import { relayChannels } from "../notices/template";
import { phoneOfCustomer } from "./customers";
import { type PricedEarn, postEarn, postEarnWithOthers } from "./earnBatch";
import { loadTerms, promotionFor } from "./earningTerms";
import type { CardChange } from "./notices";
import { toRule, validThrough } from "./rules";

type EarnInput = ValidRequestOf<typeof earnEndpoint>["body"];

type Counter = (Pick<Staff, "storeId" | "userId"> & { kind?: "member" }) | LockedTablet;

async function priceEarn(
  scope: Scope,
  { storeId, userId }: Counter,
  input: EarnInput,
  key: RequestKey | null,
): Promise<PricedEarn> {
  const terms = found(await loadTerms(scope, storeId));
  const { type, version } = terms;
  if (input.ruleVersion !== undefined && input.ruleVersion !== version)
    throw loyaltyRefusals.rule_changed();
  if (!earnAmount[type].safeParse(input.amount).success) {
    throw commonRefusals.bad_input(explainInput(earnAmount[type], input.amount));
  }
  if (!terms.earning) throw loyaltyRefusals.earning_off();
  const promotion = await promotionFor(scope, terms, input.promotionId);
  const delta = earnedBy({ ...toRule(terms), promotion }, input.amount);
  if (delta === 0) throw loyaltyRefusals.nothing_to_earn();

  const today = seoulDay(scope.now);
  return {
    keyHash: key?.keyHash,
    requestHash: key?.requestHash,
    storeId,
    staffId: userId,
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
  };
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
    const priced = await priceEarn(scope, counter, input, key);
    if (counter.kind !== "lockedTablet") return found(await postEarnWithOthers(scope, priced));
    return inTransaction(scope, async (within) => {
      const isRetry = key && (await recallReply(within, key));
      if (!isRetry) await spendApproval(within, counter, input.amount);
      return found(await postEarn(within.db, priced));
    });
  });
}

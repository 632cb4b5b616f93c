import { randomInt } from "node:crypto";

import type { Card } from "@store-stamp/contract/loyalty/card";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";

import type { Member } from "../auth/caller";
import type { Scope } from "../context";
import { only } from "../db/query";
import { cardSeenBy, readCard } from "./cards";
import { announceEntry, postEntry, settleCard } from "./posting";
import { vouchers } from "./tables";
import { voucherColumns } from "./vouchers";

function amountToSpend({ type, threshold, balance }: Card, points: number | undefined): number {
  if (type === "stamp") {
    if (balance < threshold) throw loyaltyRefusals.not_enough_stamps(threshold);
    return threshold;
  }
  if (points === undefined) throw loyaltyRefusals.points_required();
  if (balance < threshold) throw loyaltyRefusals.below_minimum(threshold);
  return points;
}

/** The holder gets a voucher to show. Staff hand the reward over on the spot. */
export async function redeem(
  scope: Scope,
  caller: Member,
  cardId: string,
  points: number | undefined,
) {
  const { userId: holderId } = await cardSeenBy(scope, caller, cardId);
  const { ruleVersion: heldRuleVersion } = await settleCard(scope, cardId);
  const card = await readCard(scope, cardId);
  const amount = amountToSpend(card, points);

  const staffId = caller.userId === holderId ? null : caller.userId;
  const posting = { kind: "redeem", delta: -amount, staffId } as const;
  const entryId = await postEntry(scope, cardId, posting);
  const { balance } = await announceEntry(scope, cardId, entryId, posting);

  const { storeId, type, rewardText } = card;
  const voucher = only(
    await scope.db
      .insert(vouchers)
      .values({
        ...{
          entryId,
          cardId,
          storeId,
          type,
          amount,
          rewardText,
          heldRuleVersion,
          createdAt: scope.now,
        },
        code: String(randomInt(1_000, 10_000)),
        ...(staffId ? { state: "used", usedAt: scope.now, usedBy: staffId } : { state: "waiting" }),
      })
      .returning(voucherColumns),
  );
  return { entryId, balance, rewardsEarned: card.rewardsEarned + 1, voucher };
}

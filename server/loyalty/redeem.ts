import { randomInt } from "node:crypto";

import type { ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import type { Card } from "@store-stamp/contract/loyalty/card";
import type { redeem as redeemEndpoint } from "@store-stamp/contract/loyalty/cardEndpoints";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import { type RewardChoice, rewardsOf } from "@store-stamp/contract/loyalty/terms";

import { type Member, creditOf, worksAt } from "../auth/caller";
import type { Scope } from "../context";
import { only } from "../db/query";
import { cardSeenBy, readCard } from "./cards";
import { announceEntry, postEntry, settleCard } from "./posting";
import { vouchers } from "./tables";
import { voucherColumns } from "./vouchers";

type Redemption = ValidRequestOf<typeof redeemEndpoint>["body"];

function rewardNamed(card: Card, { stamps, rewardText }: Redemption): RewardChoice {
  const choices = rewardsOf(card).filter(
    (one) => one.rewardText === (rewardText ?? one.rewardText),
  );
  const reward = choices.find((one) => one.stamps === (stamps ?? one.stamps));
  if (!reward) throw loyaltyRefusals.no_such_reward();
  if (card.balance < reward.stamps) throw loyaltyRefusals.not_enough_stamps(reward.stamps);
  return reward;
}

function spending(card: Card, redemption: Redemption) {
  if (card.type === "stamp") {
    const { stamps, rewardText, isGoal } = rewardNamed(card, redemption);
    return { amount: stamps, rewardText, oldestFirst: isGoal };
  }
  if (redemption.points === undefined) throw loyaltyRefusals.points_required();
  if (card.balance < card.threshold) throw loyaltyRefusals.below_minimum(card.threshold);
  return { amount: redemption.points, rewardText: card.rewardText, oldestFirst: false };
}

/** The holder gets a voucher to show. Staff hand the reward over on the spot. */
export async function redeem(scope: Scope, caller: Member, cardId: string, redemption: Redemption) {
  const { userId: holderId, storeId, type } = await cardSeenBy(scope, caller, cardId);
  await settleCard(scope, cardId);
  const card = await readCard(scope, cardId);
  const { seenRewardsEarned = card.rewardsEarned, atCounter } = redemption;
  if (seenRewardsEarned !== card.rewardsEarned) throw loyaltyRefusals.card_changed(card.balance);
  const { amount, rewardText, oldestFirst } = spending(card, redemption);

  const isByStaff = caller.userId !== holderId || (atCounter && worksAt(caller, storeId));
  const staffId = isByStaff ? creditOf(caller) : null;
  const posting = { kind: "redeem", delta: -amount, staffId, oldestFirst } as const;
  const entryId = await postEntry(scope, cardId, posting);
  const details = rewardsOf(card).length > 1 ? { chosenReward: rewardText } : {};
  const { balance } = await announceEntry(scope, cardId, entryId, posting, details);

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
          createdAt: scope.now,
        },
        code: String(randomInt(1_000, 10_000)),
        ...(staffId ? { state: "used", usedAt: scope.now, usedBy: staffId } : { state: "waiting" }),
      })
      .returning(voucherColumns),
  );
  return { entryId, balance, rewardsEarned: card.rewardsEarned + 1, voucher };
}

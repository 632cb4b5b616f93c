import type ko from "../ko/rule";
import type { Translation } from "../translation";

export default {
  type: "Customers earn",
  stamp: "Stamps",
  point: "Points",
  stampsForReward: "Stamps for a reward",
  stampUnit: "stamps",
  rewardText: "Reward",
  rewardExample: "For example: one Americano",
  rate: "Earning rate",
  rateHelp: "A share of the purchase. A point is worth one won.",
  minRedeem: "Points needed before use",
  expiry: "Points expire after",
  expiryHelp: "With 0 they never expire.",
  dayUnit: "days",
} satisfies Translation<typeof ko>;

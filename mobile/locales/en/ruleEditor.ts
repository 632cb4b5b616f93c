import type ko from "../ko/ruleEditor";
import type { Translation } from "../translation";

export default {
  title: "Loyalty rule",
  example: "For example",
  noExample: "Fill in the rule to see an example.",
  pointExample: "{{won}} earns {{points}}",
  neverExpires: "Never expires",
  expires: "Valid for {{count}} days after the earn",
  expires_one: "Valid for 1 day after the earn",
  existingCards: "Existing cards",
  effect: {
    goalRaised:
      "A card that holds stamps keeps its goal of {{oldGoal}} until its next reward. After that, and for new customers, it takes {{goal}}.",
    goalLowered:
      "The lower goal applies to every card at once. Whoever has {{goal}} or more can redeem now.",
    rewardLater: "A card that holds stamps keeps its old reward until it is next redeemed.",
    rewardAtOnce: "A card whose goal drops takes the new reward with it.",
    rate: "The new rate applies from the next earn. Points already earned stay as they are.",
    minimum: "The new minimum applies to every card at once.",
    expiry: "The new expiry is for points earned from now on. Earlier points keep their dates.",
    toPoints:
      "Stamp cards stop earning and are not converted. A full one can still be redeemed, and points go on a new card.",
    toStamps:
      "Points cards stop earning and are not converted. Their points can be used as before, and stamps go on a new card.",
  },
  confirmTitle: "Change the rule?",
  confirm: "Change it",
  saved: "Saved. The next earn follows the new rule.",
} satisfies Translation<typeof ko>;

import type ko from "../ko/tabs";
import type { Translation } from "../translation";

export default {
  index: "Home",
  cards: "My cards",
  coupons: "Coupons",
  stores: "Find stores",
} satisfies Translation<typeof ko>;

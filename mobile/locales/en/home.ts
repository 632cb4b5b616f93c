import type ko from "../ko/home";
import type { Translation } from "../translation";

export default {
  subtitle: "Earn, wait in line and order",
  nearby: "Nearby stores",
  stores: "Explore stores",
  locationOff: "See the nearest stores first.",
  ad: "Ad",
  adPlaceholder: "This space is for an ad.",
} satisfies Translation<typeof ko>;

import type ko from "../ko/home";
import type { Translation } from "../translation";

export default {
  subtitle: "Stamps, waits, orders",
  nearby: "Nearby stores",
  stores: "Explore stores",
  locationOff: "See the nearest stores first.",
  ad: "Ad",
  adPlaceholder: "This space is for an ad.",
} satisfies Translation<typeof ko>;

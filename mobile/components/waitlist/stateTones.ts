import type { Wait } from "@store-stamp/contract/waitlist/wait";

import type { Tone } from "@/constants/tones";

export const stateTones: Record<Wait["state"], Tone> = {
  waiting: "brand",
  called: "warn",
  seated: "brand",
  cancelled: "neutral",
  noshow: "neutral",
};

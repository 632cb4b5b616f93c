import { z } from "zod";

import { instant } from "../http/fields";

export const messageStatus = z.object({
  /** `off`: nothing is set up to send them. `partial`: one channel fails, and another works. */
  state: z.enum(["off", "ok", "partial", "down"]),
  failingSince: instant.nullable(),
  /** This store's notices that are due and have not gone out. */
  waiting: z.int(),
  sentToday: z.int(),
  dailyLimit: z.int(),
  /** Only calls go out for the rest of the business day. */
  limitReached: z.boolean(),
});

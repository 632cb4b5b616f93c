import { z } from "zod";

import { text } from "../http/fields";

/** What a store notes of a customer. Only that store sees it, and blank means none. */
export const regularDetails = z.object({
  name: text({ ko: "이름", en: "The name" }, 40, 0),
  memo: text({ ko: "메모", en: "The memo" }, 300, 0),
});
export type RegularDetails = z.output<typeof regularDetails>;

import { z } from "zod";

import { id, instant, text } from "../http/fields";
import { languages } from "../language";

export const roles = ["customer", "staff", "editor"] as const;
export type Role = (typeof roles)[number];

export const userSettings = z.object({
  name: text({ ko: "이름", en: "Your name" }, 30).nullable(),
  language: z.enum(languages),
  notifyPush: z.boolean(),
  notifyMessenger: z.boolean(),
  notifySms: z.boolean(),
});

export const user = userSettings.extend({
  id,
  phone: z.string(),
  role: z.enum(roles),
  storeId: id.nullable(),
  isOwner: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const signedIn = z.object({ token: z.string(), user });

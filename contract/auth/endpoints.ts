import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { id } from "../http/fields";
import { problem } from "../http/inputProblems";
import { phone } from "../phone";
import { signedIn, user, userSettings } from "./user";

export const resendAfterSeconds = 30;

/** The code in whatever was typed or pasted, which may be the whole text message. */
export function codeIn(text: string): string {
  const plain = text.normalize("NFKC");
  return /(?:^|\D)(\d{6})(?!\d)/.exec(plain)?.[1] ?? plain.replace(/[\s-]/g, "");
}

const codeProblem = problem({ ko: "인증번호는 숫자 6자리예요.", en: "The code is six digits." });
export const signInCode = z
  .string(codeProblem)
  .overwrite(codeIn)
  .regex(/^\d{6}$/, codeProblem);

export const requestCode = endpoint({
  method: "POST",
  path: "/auth/code",
  summary: "Send a six-digit sign-in code by SMS",
  access: ["guest"],
  changes: [],
  credentials: true,
  body: z.object({ phone }),
  reply: z.object({ resendAfterSeconds: z.int() }),
});

export const verifyCode = endpoint({
  method: "POST",
  path: "/auth/verify",
  summary: "Trade a sign-in code for a token",
  access: ["guest"],
  changes: [],
  credentials: true,
  body: z.object({ phone, code: signInCode }),
  reply: signedIn,
});

export const signOut = endpoint({
  method: "POST",
  path: "/auth/sign-out",
  summary: "End this sign-in",
  access: ["customer", "staffDevice", "lockedTablet"],
  changes: [],
  credentials: true,
});

export const getMe = endpoint({
  method: "GET",
  path: "/me",
  summary: "The signed-in user",
  access: ["customer"],
  reads: ["account"],
  reply: user,
});

export const updateMe = endpoint({
  method: "PATCH",
  path: "/me",
  summary: "Change one's name, language or notice channels",
  access: ["customer"],
  changes: ["account"],
  body: userSettings.partial(),
  reply: user,
});

export const issueCode = endpoint({
  method: "POST",
  path: "/admin/sign-in-codes",
  summary: "Issue a sign-in code without sending it",
  access: ["operator"],
  changes: [],
  credentials: true,
  body: z.object({ phone }),
  reply: z.object({ code: z.string() }),
});

export const nameEditor = endpoint({
  method: "POST",
  path: "/admin/editors",
  summary: "Make a number an editor",
  access: ["operator"],
  changes: ["account"],
  body: z.object({ phone }),
  reply: z.object({ id }),
});

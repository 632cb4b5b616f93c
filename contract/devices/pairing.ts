import { z } from "zod";

import { user } from "../auth/user";
import { endpoint } from "../http/endpoint";
import { id, idParams, instant, storeParams, text } from "../http/fields";
import { problem } from "../http/inputProblems";
import { device, deviceKinds } from "./device";

export const pairingMinutes = 10;
/** Whoever guesses is not signed in and may have many addresses, so the length must do the work. */
export const pairingDigits = 12;

const pairingCode = z.object({
  id,
  code: z.string(),
  /** For a QR code. Null where no other device can reach the server. */
  url: z.string().nullable(),
  expiresAt: instant,
});
export type PairingCode = z.infer<typeof pairingCode>;

const kindProblem = problem({
  ko: `기기 종류는 ${deviceKinds.join(", ")} 중 하나여야 해요.`,
  en: `The kind must be one of ${deviceKinds.join(", ")}.`,
});

export const issuePairingCode = endpoint({
  method: "POST",
  path: "/stores/:storeId/pairing-codes",
  summary: "Make a code that pairs one device with the store, within ten minutes",
  access: ["owner"],
  changes: [],
  credentials: true,
  params: storeParams,
  body: z.object({
    name: text({ ko: "기기 이름", en: "The device's name" }, 30),
    kind: z.enum(deviceKinds, kindProblem),
  }),
  reply: pairingCode,
});

export const issueOwnPairingCode = endpoint({
  method: "POST",
  path: "/me/pairing-codes",
  summary: "Make a code that signs the caller in on one more device, within ten minutes",
  access: ["customer"],
  changes: [],
  credentials: true,
  reply: pairingCode,
});

export const getPairingCode = endpoint({
  method: "GET",
  path: "/pairing-codes/:id",
  summary: "What has become of a code that the caller made",
  access: ["customer"],
  reads: ["devices"],
  params: idParams,
  reply: z.object({ state: z.enum(["open", "used", "expired"]) }),
});

const codeProblem = problem({
  ko: `연결 코드는 숫자 ${pairingDigits}자리예요.`,
  en: `A pairing code is ${pairingDigits} digits.`,
});

export const pair = endpoint({
  method: "POST",
  path: "/auth/pair",
  summary: "Trade a pairing code for a token: a store's device's, or that of whoever made the code",
  access: ["guest"],
  changes: ["devices"],
  credentials: true,
  body: z.object({
    code: z
      .string(codeProblem)
      .transform((typed) => typed.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}]/gu, ""))
      .pipe(z.string().regex(new RegExp(`^\\d{${pairingDigits}}$`), codeProblem)),
  }),
  reply: z.object({
    token: z.string(),
    deviceId: id.nullable(),
    device: device.nullable(),
    user: user.nullable(),
  }),
});

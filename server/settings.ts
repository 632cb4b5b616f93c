import { channels } from "@store-stamp/contract/notices/notice";
import { paymentMethods } from "@store-stamp/contract/orders/order";
import { z } from "zod";

import { OperatorError } from "./operatorError";

const webAddress = z.url({ protocol: /^https?$/, error: "must be an http(s) address" });
const signingSecret = z
  .string()
  .regex(
    /^whsec_(?=.{32,88}$)([A-Za-z0-9+/]{4})*([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/,
    "must be whsec_ and 24 to 64 random bytes in base64",
  );
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(
    /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
    "must list SHA-256 fingerprints, each 32 pairs like 14:6D",
  );
const commaList = z.string().transform((list) => list.split(",").map((item) => item.trim()));
const limitProblem = "must be a whole number from 1 up";
const portProblem = "must be a number from 0 to 65535";

export const defaultDailyMessages = 5_000;

const variables = z.object({
  PORT: z.coerce
    .number(portProblem)
    .int(portProblem)
    .min(0, portProblem)
    .max(65_535, portProblem)
    .default(4000),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], "must be an address or a host name")
    .default("127.0.0.1"),
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  PUBLIC_URL: webAddress
    .pipe(z.string().regex(/^[^/]+\/\/[^/?#]+\/?$/, "must be an origin, with no path"))
    .transform((address) => new URL(address).origin)
    .optional(),
  TRUST_PROXY: z
    .union(
      [
        z.stringbool(),
        commaList.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
      ],
      "must be on, off, or the proxies' addresses separated by commas",
    )
    .default(false),
  ADMIN_TOKEN: z
    .string()
    .regex(/^[\x21-\x7e]+$/, "must be ASCII without spaces")
    .optional(),
  RELAY_URL: webAddress.optional(),
  RELAY_SECRET: signingSecret.optional(),
  RELAY_CHANNELS: commaList
    .pipe(z.array(z.enum(channels, `must list some of ${channels.join(", ")}`)))
    .default(["messenger", "sms"]),
  SENDER_FILE: z.string().optional(),
  DAILY_MESSAGES: z.coerce
    .number(limitProblem)
    .int(limitProblem)
    .min(1, limitProblem)
    .default(defaultDailyMessages),
  PAYMENT_URL: webAddress.optional(),
  PAYMENT_SECRET: signingSecret.optional(),
  PAYMENT_METHODS: commaList
    .pipe(z.array(z.enum(paymentMethods, `must list some of ${paymentMethods.join(", ")}`)))
    .transform((listed) => [...new Set(listed)])
    .default([...paymentMethods]),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z0-9]{10}(\.[A-Za-z0-9-]+){2,}$/,
      "must be a team and a bundle identifier, such as ABCDE12345.example.shop",
    )
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^[A-Za-z]\w*(\.[A-Za-z]\w*)+$/, "must be a package name, such as example.shop")
    .optional(),
  ANDROID_FINGERPRINTS: commaList.pipe(z.array(fingerprint)).optional(),
});

export type Settings = z.output<typeof variables>;

const needs: [keyof Settings, keyof Settings][] = [
  ["RELAY_URL", "RELAY_SECRET"],
  ["RELAY_URL", "PUBLIC_URL"],
  ["SENDER_FILE", "PUBLIC_URL"],
  ["PAYMENT_URL", "PAYMENT_SECRET"],
  ["ANDROID_APP_ID", "ANDROID_FINGERPRINTS"],
  ["ANDROID_FINGERPRINTS", "ANDROID_APP_ID"],
];

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const { data: settings, error } = variables.safeParse(Object.fromEntries(given));
  const problems = settings
    ? needs
        .filter(([name, needed]) => settings[name] && !settings[needed])
        .map(([name, needed]) => `${needed} must be set when ${name} is`)
    : error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  if (settings?.SENDER_FILE && settings.RELAY_URL)
    problems.push("SENDER_FILE must not be set when RELAY_URL is");
  const hasApp = settings?.IOS_APP_ID ?? settings?.ANDROID_APP_ID;
  if (hasApp && !/^https:\/\/[^:]+$/.test(settings?.PUBLIC_URL ?? ""))
    problems.push("PUBLIC_URL must be https, with no port, for links to open an app");
  if (!settings || problems.length > 0) throw new OperatorError(problems.join("\n"));
  return settings;
}

export function localUrl({ HOST, PORT }: Pick<Settings, "HOST" | "PORT">): string {
  const host = HOST === "0.0.0.0" || HOST === "::" ? "127.0.0.1" : HOST;
  return `http://${host.includes(":") ? `[${host}]` : host}:${PORT}`;
}

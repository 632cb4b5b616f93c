import { unescape } from "node:querystring";

import { channels } from "@store-stamp/contract/notices/notice";
import { displayPhone } from "@store-stamp/contract/phone";

import { post } from "../http/post";
import type { Log } from "../log";
import { type Relay, type RelayMessage, resultOf } from "./relay";
import { type ProviderRequest, type SenderFile, leavesOf, placeholderPattern } from "./senderFile";
import { isLongSms } from "./smsText";

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** Objects are merged field by field. Anything else, a list included, is replaced. */
function overridden(base: unknown, override: unknown): unknown {
  if (!isFields(base) || !isFields(override)) return override;
  const changed = Object.entries(override).map(([key, value]) => [
    key,
    overridden(base[key], value),
  ]);
  return { ...base, ...Object.fromEntries(changed) };
}

function valueAt(value: unknown, path: string): unknown {
  const keys = path.split(/[.[\]]/).filter(Boolean);
  return keys.reduce((inner, key) => (inner as Fields | undefined)?.[key], value);
}

const asText = (value: unknown) =>
  typeof value === "string" ? value : (JSON.stringify(value ?? undefined) ?? "");

function filledText(text: string, values: Fields, escape = (value: string) => value): string {
  return text.replace(placeholderPattern, (_, name: string) =>
    escape(asText(valueAt(values, name))),
  );
}

/** Values go into the parsed file, so nothing in them can be read as JSON or as a placeholder. */
function filled(value: unknown, values: Fields): unknown {
  if (value === "{{variables}}") return values.variables;
  if (typeof value === "string") return filledText(value, values);
  if (Array.isArray(value)) return value.map((item) => filled(item, values));
  if (!isFields(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, filled(item, values)]),
  );
}

/** Nested fields are named as PHP and Rails read them: `to[0][number]`. */
function formBody(form: Fields, values: Fields): string {
  const pairs = leavesOf(form).map(([[first, ...rest], leaf]): [string, string] => [
    first + rest.map((key) => `[${key}]`).join(""),
    filledText(asText(leaf), values),
  ]);
  return new URLSearchParams(pairs).toString();
}

function loginIn({ username, password }: URL): string {
  return Buffer.from(unescape(`${username}:${password}`)).toString("base64");
}

async function postTo(request: ProviderRequest, message: RelayMessage) {
  const { to, body, template, language, channel } = message;
  const theirs = request.templates?.[template];
  const values = {
    ...message,
    toLocal: channel === "push" ? to : displayPhone(to).replaceAll("-", ""),
    size: isLongSms(body) ? "LMS" : "SMS",
    template: (isFields(theirs) ? theirs[language] : theirs) ?? template,
  };
  const url = new URL(filledText(request.url, values, encodeURIComponent));
  const headers: Record<string, string> = {
    "content-type": `application/${request.form ? "x-www-form-urlencoded" : "json"}; charset=utf-8`,
    ...(url.username && { authorization: `Basic ${loginIn(url)}` }),
  };
  for (const [name, value] of Object.entries(request.headers ?? {}))
    headers[name.toLowerCase()] = filledText(value, values);
  return post(
    url.href,
    headers,
    request.form ? formBody(request.form, values) : JSON.stringify(filled(request.json, values)),
  );
}

function meets({ sentWhen }: ProviderRequest, replyText: string): boolean {
  if (!sentWhen) return true;
  try {
    return asText(valueAt(JSON.parse(replyText), sentWhen.path)) === asText(sentWhen.equals);
  } catch {
    return false;
  }
}

const formEncoded = (text: string) => new URLSearchParams({ "": text }).toString().slice(1);

/** Any word that the file would send may be a key, and a provider may quote one back. */
function wordsToHide(file: SenderFile): string[] {
  const sent = leavesOf(file).filter(([path]) => !path.includes("sentWhen"));
  const texts = sent.flatMap(([path, leaf]) => {
    const text = asText(leaf).replace(placeholderPattern, " ");
    const basic =
      path.at(-1) === "url" ? loginIn(new URL(String(leaf))) : /^Basic (.+)/i.exec(text)?.[1];
    return basic ? [text, basic, Buffer.from(basic, "base64").toString()] : text;
  });
  const words = texts.flatMap((text) => [text, ...text.split(/[\s/:?&=@]+/)]);
  return words
    .filter((word) => word.trim().length >= 6)
    .flatMap((word) => [
      word,
      unescape(word),
      encodeURIComponent(word),
      formEncoded(word),
      JSON.stringify(word).slice(1, -1),
    ])
    .sort((a, b) => b.length - a.length);
}

/** Makes, for each message, the one request that the operator's file describes. */
export function fileSender(file: SenderFile, log: Log): Pick<Relay, "channels" | "send"> {
  const hidden = wordsToHide(file);
  return {
    channels: channels.filter((channel) => file[channel]),
    async send(message) {
      const { channel } = message;
      const override = isLongSms(message.body) ? file[channel]?.long : undefined;
      const request = overridden(file[channel], override ?? {}) as ProviderRequest;
      const result = await resultOf(postTo(request, message), { channel, log }, (text) =>
        meets(request, text),
      );
      const answer = hidden.reduce((text, word) => text.replaceAll(word, "…"), result.answer ?? "");
      return { ...result, answer };
    },
  };
}

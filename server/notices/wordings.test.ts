import { languages } from "@store-stamp/contract/language";
import { linkUrl } from "@store-stamp/contract/links";
import iconv from "iconv-lite";
import { expect, test } from "vitest";

import { modules } from "../modules";
import { everyWording, fillIn, variablesIn } from "./render";
import { shortLinkToken } from "./shortLinks";
import { isLongSms, toSmsText } from "./smsText";

const wordings = everyWording(modules);

const keyring = { digest: () => "Ab0".repeat(14) };
const token = shortLinkToken({ keyring }, { id: 60_000_000, subjectId: "", createdAtMs: 0 });

/** The widest values that a text must have room for. Any other variable gets ten bytes. */
function widest(name, variable, language) {
  const inPoints = /points|expiry/.test(name);
  const known = {
    ...{ store: "느린오후커피집", link: linkUrl("https://shop.example", "cardLink", token) },
    ...{ amount: inPoints ? "100,000" : "100", total: inPoints ? "1,000,000" : "100" },
    ...{ balance: 100, threshold: 100, day: { ko: "12월 31일", en: "31 Dec" }[language] },
    ...{ queueNo: 999, partiesAhead: 499, orderNo: 9_999, won: "10,000,000" },
  };
  return known[variable] ?? "가나다라마";
}

const texts = wordings.flatMap((wording) =>
  languages.map((language) => {
    const { name, long } = wording;
    const values = variablesIn(wording[language]).map((one) => [one, widest(name, one, language)]);
    return { name, language, long, text: fillIn(wording[language], Object.fromEntries(values)) };
  }),
);

test("each name is one wording, in every template of every module", () => {
  const names = wordings.map(({ name }) => name);
  expect(names.filter((name, place) => names.indexOf(name) !== place)).toEqual([]);
});

test("every wording that is not marked as long fits the 90 bytes of one SMS", () => {
  const tooLong = texts.filter(
    ({ text, long }) => !long && iconv.encode(text, "euc-kr").length > 90,
  );
  expect(tooLong).toEqual([]);
});

test("an earn, a join, nearly, a call and a reminder are never marked as long", () => {
  const routine = /^(earn(_points)?|wait_(joined|nearly|called).*|expiry_reminder)$/;
  const found = wordings.filter(({ name }) => routine.test(name));
  expect(found.length).toBeGreaterThanOrEqual(9);
  expect(found.filter(({ long }) => long)).toEqual([]);
});

test("an SMS carries every wording unchanged, and its length is counted as EUC-KR's", () => {
  for (const { text } of texts) {
    expect(toSmsText(text)).toBe(text);
    expect(isLongSms(text), text).toBe(iconv.encode(text, "euc-kr").length > 90);
  }
});

test("a value that looks like a variable stays as it was typed", () => {
  expect(fillIn("[#{store}] #{link}", { store: "#{link} $&", link: "x" })).toBe("[#{link} $&] x");
});

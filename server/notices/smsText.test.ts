import fc from "fast-check";
import iconv from "iconv-lite";
import { expect, test } from "vitest";

import { toSmsText } from "./smsText";

test.each([
  [
    "[느린오후 커피] 스탬프 1개 · 9/10\nhttps://a.example/c#l.x_-",
    "[느린오후 커피] 스탬프 1개 · 9/10\nhttps://a.example/c#l.x_-",
  ],
  ["Café ☕ 1–2", "Cafe  1-2"],
  ["₩1,000 • £5 ❤️", "￦1,000 · ￡5 ♥"],
  ["커피".normalize("NFD"), "커피"],
  ["똠양꿍 햏", "또ㅁ양꿍 해ㅎ"],
])("%j is sent as %j", (text, sent) => {
  expect(toSmsText(text)).toBe(sent);
});

test("whatever goes in, only EUC-KR comes out", () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: syllable })), (text) => {
      const sent = toSmsText(text);
      const bytes = iconv.encode(sent, "cp949");
      expect(iconv.decode(bytes, "cp949")).toBe(sent);
      expect(bytes.toString("latin1")).toMatch(/^([\n\x20-\x7e]|[\xa1-\xfe]{2})*$/);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

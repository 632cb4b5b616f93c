import { expect, test } from "vitest";

import { text } from "./http/fields";
import { plainText, searchWords, tidyText } from "./typedText";

test.each([
  ["커피".normalize("NFD"), "커피"],
  ["소담\u00a0커피\u3000강남점", "소담 커피 강남점"],
  ["\ufeff\u200b소\u2060담\u200d \u202c", "소담"],
  ["\u3164".repeat(10), ""],
  ["\u200d\u200d\ufe0f\u2800", ""],
  ["첫 줄\r\n둘째 줄", "첫 줄\n둘째 줄"],
])("%j is tidied to %j", (typed, tidied) => {
  expect(tidyText(typed)).toBe(tidied);
});

test.each(["👨‍👩‍👧‍👦", "❤️‍🔥", "👍🏽", "1️⃣", "🇰🇷", "🏴󠁧󠁢󠁳󠁣󠁴󠁿", "맛있어요 ☕️"])("%s stays whole", (emoji) => {
  expect(tidyText(emoji)).toBe(emoji);
});

test("fillers count toward no field's least length", () => {
  const review = text({ ko: "리뷰", en: "The review" }, 1000, 10);
  expect(review.safeParse("\u3164".repeat(10)).success).toBe(false);
  expect(review.parse("국물이\u00a0정말 맛있어요")).toBe("국물이 정말 맛있어요");
});

test("a number or a search keeps no invisible mark", () => {
  expect(plainText("１\u200d２,\u2060000")).toBe("12,000");
  expect(searchWords(" 강남\u3000Cafe\u200b ☕️")).toEqual(["강남", "cafe", "☕"]);
});

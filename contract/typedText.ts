// The Hangul fillers and the blank Braille cell are drawn as spaces, and typed to pass for text.
const spaces = /[\t\p{Zs}\u115f\u1160\u2800\u3164\uffa0]/gu;
const invisible = /\p{Default_Ignorable_Code_Point}/gu;
/** Emoji and some scripts are held together by invisible marks, which the first group keeps. */
const looseInvisible =
  /([^\s\p{ASCII}\p{Script=Hangul}\p{Default_Ignorable_Code_Point}][\u200c\u200d\ufe00-\ufe0f\u{e0020}-\u{e007f}]+|\ufe0f\u20e3)|\p{Default_Ignorable_Code_Point}/gu;

/** What every field does to typed text: composed Hangul, one kind of space, no stray marks. */
export function tidyText(typed: string): string {
  return typed
    .replace(spaces, " ")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(looseInvisible, "$1")
    .normalize("NFC")
    .trim();
}

/** For a number or a date: also no invisible mark at all, and plain digits for wide ones. */
export function plainText(typed: string): string {
  return tidyText(typed).replace(invisible, "").normalize("NFKC");
}

/** The words of a search, in lower case. */
export function searchWords(typed: string): string[] {
  return tidyText(typed).replace(invisible, "").toLowerCase().split(/\s+/).filter(Boolean);
}

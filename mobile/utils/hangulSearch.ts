import { searchWords } from "@store-stamp/contract/typedText";

const initials = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ";
const finals = " ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ";
/** A keyboard joins these pairs of consonants into one letter. */
const pairs: Record<string, string | undefined> = {
  ...{ ㄳ: "ㄱㅅ", ㄵ: "ㄴㅈ", ㄶ: "ㄴㅎ", ㄺ: "ㄹㄱ", ㄻ: "ㄹㅁ", ㄼ: "ㄹㅂ" },
  ...{ ㄽ: "ㄹㅅ", ㄾ: "ㄹㅌ", ㄿ: "ㄹㅍ", ㅀ: "ㄹㅎ", ㅄ: "ㅂㅅ" },
};

// Unicode orders syllables by initial, then vowel, then final.
const firstSyllable = "가".charCodeAt(0);
const perInitial = 21 * finals.length;

function range(start: number, length: number): string {
  return `[${String.fromCharCode(start)}-${String.fromCharCode(start + length - 1)}]`;
}

function letterPattern(letter: string): string {
  const initial = initials.indexOf(letter);
  if (initial < 0) return letter.replace(/[\\^$.*+?()[\]{}|]/, "\\$&");
  return `(${letter}|${range(firstSyllable + initial * perInitial, perInitial)})`;
}

/** The last syllable may be half typed: 겨 on the way to 겹, or 삭 on the way to 사과. */
function lastLetterPattern(letter: string): string {
  if (!/[가-힣]/.test(letter)) return letterPattern(letter);
  const code = letter.charCodeAt(0);
  const final = (code - firstSyllable) % finals.length;
  if (final === 0) return range(code, finals.length);
  const sound = finals.charAt(final);
  const [stays, moves] = pairs[sound] ?? ` ${sound}`;
  const shorter = String.fromCharCode(code - final + finals.indexOf(stays ?? " "));
  return `(${letter}|${shorter}${letterPattern(moves ?? sound)})`;
}

function fold(text: string): string {
  return searchWords(text).join("");
}

/** Finds the typed text anywhere, spaces and case aside. A lone consonant stands for a syllable. */
export function matcherFor(typed: string): (text: string) => boolean {
  const letters = [...fold(typed)].flatMap((letter) => [...(pairs[letter] ?? letter)]);
  const parts = letters.map((letter, index) =>
    index === letters.length - 1 ? lastLetterPattern(letter) : letterPattern(letter),
  );
  const pattern = new RegExp(parts.join(""));
  return (text) => pattern.test(fold(text));
}

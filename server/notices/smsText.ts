import iconv from "iconv-lite";

// iconv's "euc-kr" is the larger CP949. True EUC-KR has both bytes of a character from 0xA1 up.
function isEucKr(character: string): boolean {
  const bytes = iconv.encode(character, "euc-kr");
  return bytes.length === 2 && bytes.every((byte) => byte >= 0xa1);
}

const lookAlikes = new Map([
  ["₩", "￦"],
  ["¥", "￥"],
  ["£", "￡"],
  ["¢", "￠"],
  ["•", "·"],
  ["・", "·"],
  ["❤", "♥"],
  ["⭐", "★"],
]);

const longestShortSmsBytes = 90;

/** A longer text is billed as a long message. Whatever is not ASCII takes two bytes. */
export function isLongSms(text: string): boolean {
  return text.length + text.replace(/[\0-\x7f]/g, "").length > longestShortSmsBytes;
}

/** Korean carriers garble whatever EUC-KR lacks: "Café ☕" becomes "Cafe ", and "똠" "또ㅁ". */
export function toSmsText(text: string): string {
  return text.normalize().replace(/[^\n\x20-\x7e]/gu, (character) => {
    if (isEucKr(character)) return character;
    if (/\p{Script=Hangul}/u.test(character)) return spellOut(character);
    return (
      lookAlikes.get(character) ??
      character
        .replace(/\p{Dash}/u, "-")
        .normalize("NFKD")
        .replace(/[^\x20-\x7e]/gu, "")
    );
  });
}

const initials = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ";
const vowels = "ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ";
const finals = "ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ";

/** One of the 8,822 syllables that EUC-KR lacks, written with letters that it has. */
function spellOut(syllable: string): string {
  const jamo = syllable.normalize("NFD");
  const letter = (letters: string, position: number, firstCode: number) =>
    letters[jamo.charCodeAt(position) - firstCode] ?? "";
  const open = jamo.slice(0, 2).normalize("NFC");
  const start = isEucKr(open) ? open : letter(initials, 0, 0x1100) + letter(vowels, 1, 0x1161);
  return start + letter(finals, 2, 0x11a8);
}

import type { OptionGroupInput } from "@store-stamp/contract/menu/item";

import { BadCell } from "./problems";

// A dish's options in one cell, a group to a line or after a semicolon:
//   사이즈 [Size] (1): 보통 [Regular], 곱빼기 [Large] +1,000; 토핑 (0~2): 치즈 +500, 계란

const quoted = /"(?:[^"]|"")*"/g;
/** Stands in for a quoted name while the cell is split. No name can hold its NUL. */
const standIn = /\0(\d+)\0/g;
const groupSeparator = /[;\n]/;
/** Any comma but the one in 1,000. */
const choiceSeparator = /(?<!\d),|,(?!\d{3}(?:원|\)|,|\s*$| 원))/;
const howMany = /\((?:(\d+)(?: ?[~-] ?(\d+))?|(필수|required)|선택|optional)\)$/i;
const priceDifference = /(?:\(|(?<!\d)(?=[+\-−])|(?=\+))([+\-−]) ?₩?(\d[\d,]*) ?원?\)?$/;
/** `라지 5,000` may be a difference or a whole price. */
const unsignedPrice = /[\s(]₩?\d[\d,]{2,} ?원?\)?$/;
const englishName = /\[([^[\]]*)\]$/;

const longestCell = 32_767;

/** What the cell says, still to be held to the menu's rules. */
export function readOptions(cell: string) {
  if (cell.length > longestCell) throw new BadCell("options_unreadable");
  const quotes: string[] = [];
  const masked = cell
    .replace(quoted, (quote) => `\0${quotes.push(quote.slice(1, -1).replaceAll('""', '"')) - 1}\0`)
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize("NFKC"));
  const unmasked = (text: string) =>
    text.trim().replace(standIn, (_, index) => quotes[index] ?? "");

  function namesIn(text: string) {
    const [, english = ""] = englishName.exec(text.trim()) ?? [];
    return { name: unmasked(text.trim().replace(englishName, "")), nameEn: unmasked(english) };
  }

  function readChoice(text: string) {
    const [, sign, digits = "0"] = priceDifference.exec(text) ?? [];
    if (!sign && unsignedPrice.test(text)) throw new BadCell("options_unreadable");
    const amount = Number(digits.replaceAll(",", ""));
    return {
      ...namesIn(text.replace(priceDifference, "")),
      priceDelta: sign === "+" || amount === 0 ? amount : -amount,
    };
  }

  const partsOf = (text: string, separator: RegExp) =>
    text.split(separator).flatMap((part) => part.trim() || []);

  return partsOf(masked, groupSeparator).map((group) => {
    const [head, choices, ...rest] = partsOf(group, /:/);
    if (!head || !choices || rest.length > 0) throw new BadCell("options_unreadable");
    const [, least, most = least, isRequired] = howMany.exec(head) ?? [];
    return {
      ...namesIn(head.replace(howMany, "")),
      min: Number(least ?? (isRequired ? 1 : 0)),
      max: Number(most ?? 1),
      choices: partsOf(choices, choiceSeparator).map(readChoice),
    };
  });
}

function writeName(name: string): string {
  const isPlain =
    !/[,;:[\]"\n\uff01-\uff5e]/.test(name) &&
    ![howMany, priceDifference, unsignedPrice].some((ending) => ending.test(name));
  return isPlain ? name : `"${name.replaceAll('"', '""')}"`;
}

function writeNames({ name, nameEn }: { name: string; nameEn?: string }): string {
  return writeName(name) + (nameEn ? ` [${writeName(nameEn)}]` : "");
}

export function writeOptions(groups: OptionGroupInput[]): string {
  const writeChoice = (choice: OptionGroupInput["choices"][number]) =>
    writeNames(choice) +
    (choice.priceDelta === 0 ? "" : ` ${choice.priceDelta > 0 ? "+" : ""}${choice.priceDelta}`);
  return groups
    .map((group) => {
      const count = group.min === group.max ? group.min : `${group.min}~${group.max}`;
      return `${writeNames(group)} (${count}): ${group.choices.map(writeChoice).join(", ")}`;
    })
    .join("; ");
}

import { groupDigits } from "@store-stamp/contract/language";
import type { Card } from "@store-stamp/contract/loyalty/card";
import type { Wait } from "@store-stamp/contract/waitlist/wait";

import { cardPalette } from "@/components/cards/cardStyle";
import { stateTones } from "@/components/waitlist/stateTones";
import { type ColorName, colors } from "@/constants/colors";
import { tones } from "@/constants/tones";
import enCards from "@/locales/en/cards";
import enCommon from "@/locales/en/common";
import enWait from "@/locales/en/wait";
import koCards from "@/locales/ko/cards";
import koCommon from "@/locales/ko/common";
import koWait from "@/locales/ko/wait";

const speaksKorean = navigator.languages.find((tag) => /^(ko|en)\b/.test(tag))?.startsWith("ko");
const texts = speaksKorean
  ? { wait: koWait, cards: koCards, common: koCommon }
  : { wait: enWait, cards: enCards, common: enCommon };

const fill = (text: string, value: string | number) => text.replace(/{{\w+}}/, () => String(value));

function box(className: string, ...children: (Node | string)[]): HTMLElement {
  const element = Object.assign(document.createElement("div"), { className });
  element.append(...children);
  return element;
}

function line(className: string, color: ColorName, text: string): HTMLElement {
  const element = box(className, text);
  element.style.color = colors[color];
  return element;
}

const progress = line("py-10 text-center text-sm", "muted", texts.common.loading);

export function sayOffline(): void {
  progress.textContent = texts.common.offline;
}

/** Laid out as `Screen` and `Card` are, so that nothing moves when the app takes over. */
function screen(header: HTMLElement, ...inCard: HTMLElement[]): HTMLElement {
  const card = box("rounded-3xl border border-line bg-surface p-4", ...inCard);
  const column = box("mx-auto flex max-w-xl flex-col gap-3 px-5 pt-5", header, card, progress);
  return Object.assign(box("fixed inset-0 z-50 bg-ground", column), { id: "preview" });
}

/** As in `WaitFooter`. Once tapped, it says that the menu is loading. */
function menuFooter(onOpen: () => void): HTMLElement {
  const button = Object.assign(document.createElement("button"), {
    className: "min-h-14 w-full rounded-2xl bg-brand px-5 py-3",
  });
  const label = line("text-lg font-bold", "surface", texts.wait.openMenu);
  button.append(label);
  // The app may take over between a finger's landing and its lifting, and no click would follow.
  button.onpointerdown = button.onclick = () => {
    if (button.disabled) return;
    button.disabled = true;
    label.textContent = texts.common.loading;
    onOpen();
  };
  return box(
    "absolute inset-x-0 bottom-0 border-t border-line bg-surface",
    box("mx-auto max-w-xl px-5 py-3.5", button),
  );
}

export function waitPreview(
  { storeName, state, queueNo, viewer, partiesAhead }: Wait,
  onOpenMenu?: () => void,
) {
  const { wait } = texts;
  const tone = stateTones[state];
  const badge = `rounded-full px-2.5 py-1 text-xs font-bold ${tones[tone].tint}`;
  const ahead = partiesAhead > 0 ? fill(wait.ahead, partiesAhead) : "";
  const preview = screen(
    box(
      "flex min-h-11 items-center pl-14 pr-28",
      line("line-clamp-2 text-xl font-bold", "ink", fill(wait.title, storeName)),
    ),
    box(
      "flex flex-col items-center pt-1",
      line(badge, tones[tone].text, wait.states[state]),
      line("pt-3 text-sm", "muted", viewer === "companion" ? wait.ourNumber : wait.myNumber),
      line(
        "text-7xl font-bold leading-tight",
        tone === "neutral" ? "faint" : "brand",
        `${queueNo}`,
      ),
      line("flex h-20 items-center text-xl font-bold", "ink", state === "waiting" ? ahead : ""),
    ),
  );
  if (state === "waiting" && onOpenMenu) preview.append(menuFooter(onOpenMenu));
  return preview;
}

export function cardPreview(card: Card & { maskedPhone: string }) {
  const { type, balance, threshold } = card;
  const figure =
    type === "stamp"
      ? `${balance} / ${threshold}`
      : fill(texts.common.points, groupDigits(balance));
  return screen(
    box(
      "",
      line("line-clamp-2 text-3xl font-bold", "ink", card.storeName),
      line("text-sm", "muted", fill(texts.cards.link.subtitle, card.maskedPhone)),
    ),
    line("text-sm", "muted", texts.cards.collected[type]),
    line("text-4xl font-bold leading-tight", cardPalette(card.look.color).color, figure),
  );
}

import { type Bilingual, groupDigits } from "@store-stamp/contract/language";
import type { EntryKind } from "@store-stamp/contract/loyalty/card";
import { type CardType, reachesReward } from "@store-stamp/contract/loyalty/rule";
import { calendarDay, dayMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { and, eq, gt } from "drizzle-orm";

import type { NoticeTemplate } from "../notices/template";
import { ledgerEntries, lots } from "./tables";

/** A card just after an entry, as `app.announce_entry` reports it. */
export interface CardChange {
  entryId: number;
  cardId: string;
  type: CardType;
  delta: number;
  balance: number;
  threshold: number;
  rewardText: string;
}

const cardLink = { kind: "cardLink", lastsMs: 30 * dayMs } as const;

function quantity(type: CardType, signed: number): Bilingual {
  const count = groupDigits(Math.abs(signed));
  return type === "stamp"
    ? { ko: `스탬프 ${count}개`, en: `${count} stamp${count === "1" ? "" : "s"}` }
    : { ko: `${count}P`, en: `${count} P` };
}

function standing({ type, balance, threshold }: CardChange): Bilingual {
  return type === "stamp"
    ? { ko: `현재 ${balance}/${threshold}개`, en: `You have ${balance}/${threshold}.` }
    : { ko: `잔액 ${groupDigits(balance)}P`, en: `Balance: ${groupDigits(balance)} P.` };
}

function entryNotice(
  name: EntryKind,
  event: (amount: Bilingual, change: CardChange) => Bilingual & { variant?: string },
): NoticeTemplate<CardChange> {
  return {
    name,
    kind: "earn",
    link: cardLink,
    text(change) {
      const { ko, en, variant } = event(quantity(change.type, change.delta), change);
      const now = standing(change);
      return { variant, ko: `${ko} ${now.ko}`, en: `${en} ${now.en}` };
    },
  };
}

const earned: NoticeTemplate<CardChange> = {
  ...entryNotice("earn", (amount, { type, threshold, balance, delta, rewardText }) => {
    const given = { ko: `${amount.ko}를 적립했어요.`, en: `You earned ${amount.en}.` };
    if (!reachesReward(type, threshold, balance - delta, balance)) return given;
    const ready =
      type === "stamp"
        ? {
            ko: `${rewardText} 혜택을 받을 수 있어요.`,
            en: `Your reward is ready: ${rewardText}.`,
          }
        : { ko: "이제 포인트를 쓸 수 있어요.", en: "You can now use your points." };
    return {
      variant: "reward_ready",
      ko: `${given.ko} ${ready.ko}`,
      en: `${given.en} ${ready.en}`,
    };
  }),
  // Otherwise a retry could announce stamps after the notice that took them back.
  isStillTrue: async ({ db }, _, { entryId }) =>
    (await db.$count(ledgerEntries, eq(ledgerEntries.undoesId, entryId))) === 0,
};

export const expiryReminder: NoticeTemplate<{ points: number; validThrough: string }> = {
  name: "expiry_reminder",
  kind: "earn",
  link: cardLink,
  text: ({ points, validThrough }) => ({
    ko: `${groupDigits(points)}P가 ${calendarDay(validThrough).format("M월 D일")}이 지나면 소멸돼요.`,
    en: `${groupDigits(points)} P will expire after ${calendarDay(validThrough).format("D MMMM")}.`,
  }),
  isStillTrue: async ({ db, now }, cardId, { validThrough }) =>
    seoulDay(now) <= validThrough &&
    (await db.$count(
      lots,
      and(eq(lots.cardId, cardId), eq(lots.validThrough, validThrough), gt(lots.remaining, 0)),
    )) > 0,
};

export const loyaltyNotices = [
  earned,
  expiryReminder,
  entryNotice("redeem", (amount) => ({
    ko: `${amount.ko}를 사용했어요.`,
    en: `You used ${amount.en}.`,
  })),
  entryNotice("undo_earn", (amount) => ({
    ko: `${amount.ko} 적립이 취소됐어요.`,
    en: `An earn of ${amount.en} was cancelled.`,
  })),
  entryNotice("undo_redeem", (amount) => ({
    ko: `사용이 취소되어 ${amount.ko}를 돌려드렸어요.`,
    en: `A redemption was cancelled, and ${amount.en} came back.`,
  })),
  entryNotice("adjust", (amount, { delta }) =>
    delta > 0
      ? {
          variant: "adjust_up",
          ko: `매장에서 ${amount.ko}를 더했어요.`,
          en: `The store added ${amount.en}.`,
        }
      : {
          variant: "adjust_down",
          ko: `매장에서 ${amount.ko}를 차감했어요.`,
          en: `The store took off ${amount.en}.`,
        },
  ),
  entryNotice("move_out", (amount) => ({
    ko: `${amount.ko}를 다른 번호로 옮겼어요.`,
    en: `The store moved ${amount.en} to another number.`,
  })),
  entryNotice("move_in", (amount) => ({
    ko: `다른 번호에서 ${amount.ko}를 옮겨 왔어요.`,
    en: `The store moved ${amount.en} here from another number.`,
  })),
];

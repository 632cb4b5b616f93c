import { type Bilingual, groupDigits } from "@store-stamp/contract/language";
import type { EntryKind } from "@store-stamp/contract/loyalty/card";
import type { Offer } from "@store-stamp/contract/loyalty/promotion";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { type CardTerms, reachedBy } from "@store-stamp/contract/loyalty/terms";
import { calendarDay, dayMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import { priorities } from "../notices/tables";
import type { NoticeTemplate, Wording } from "../notices/template";

/** What a notice says beyond the card's state. */
export interface ChangeDetails {
  promotion?: Offer | null;
  /** The reward that was redeemed, if the card had a choice. */
  chosenReward?: string;
  /** Of the points that came back, those past their last day. */
  lapsed?: number;
  returnedWon?: number;
}

/** A card just after an entry, as `app.announce_entry` reports it. An old notice lists no rewards. */
export interface CardChange extends ChangeDetails, Partial<CardTerms> {
  entryId: number;
  cardId: string;
  type: CardType;
  delta: number;
  balance: number;
  threshold: number;
  rewardText: string;
}

function reached(change: CardChange) {
  const { threshold: stamps, rewardText, delta } = change;
  const goals = [{ stamps, rewardText, heldStamps: null }];
  return reachedBy({ goals, smallerRewards: [], ...change }, delta);
}

function valuesOf(change: CardChange) {
  const { delta, balance, promotion, lapsed, returnedWon } = change;
  const reward = delta > 0 && reached(change);
  return {
    amount: groupDigits(Math.abs(delta)),
    total: groupDigits(balance),
    ...(reward && reward !== "points" && { rewardText: reward.rewardText }),
    ...(promotion && { promotion: promotion.title, multiplier: promotion.multiplier }),
    ...(lapsed && { expired: groupDigits(lapsed) }),
    ...(returnedWon && { returned: groupDigits(returnedWon) }),
  };
}

type ByType = Partial<Record<CardType, Wording>>;

const cardLink = { kind: "cardLink", lastsMs: 30 * dayMs } as const;

/**
 * Each event has a wording for stamps, under its own name, and one for points. `amount` is the
 * entry's size and `total` the balance, both with their digits grouped.
 */
function entryNotice<Event extends string>(
  name: EntryKind,
  events: Record<Event, ByType>,
  eventOf: (change: CardChange) => NoInfer<Event> | EntryKind = () => name,
): NoticeTemplate<CardChange> {
  const nameFor = (event: string, type: string) => (type === "stamp" ? event : `${event}_points`);
  return {
    name,
    kind: "earn",
    link: cardLink,
    wordings: Object.fromEntries(
      Object.entries<ByType>(events).flatMap(([event, byType]) =>
        Object.entries(byType).map(([type, wording]) => [nameFor(event, type), wording]),
      ),
    ),
    word: (change) => ({
      wording: nameFor(eventOf(change), change.type),
      values: valuesOf(change),
    }),
  };
}

/** For the rarer events, which are worth a whole sentence and a long message. */
function explained(ko: (amount: string) => string, en: (amount: string) => string) {
  return {
    stamp: {
      ko: `${ko("스탬프 #{amount}개")} 현재 #{total}/#{threshold}개`,
      en: `${en("#{amount} stamp(s)")} You have #{total}/#{threshold}.`,
      long: true,
    },
    point: {
      ko: `${ko("#{amount}P")} 잔액 #{total}P`,
      en: `${en("#{amount} P")} Balance: #{total} P.`,
      long: true,
    },
  } satisfies Record<CardType, Wording>;
}

const plainEarn = {
  stamp: {
    ko: "스탬프 #{amount}개 적립 (#{balance}/#{threshold})",
    en: "Stamps earned: #{amount} (#{balance}/#{threshold})",
  },
  point: { ko: "#{amount}P 적립, 잔액 #{total}P", en: "+#{amount}P, balance #{total}P" },
};

function reworded(
  wordings: Record<CardType, Bilingual>,
  reword: (text: Bilingual, type: CardType) => Bilingual,
): Record<CardType, Wording> {
  return {
    stamp: { ...reword(wordings.stamp, "stamp"), long: true },
    point: { ...reword(wordings.point, "point"), long: true },
  };
}

const readiness = {
  stamp: { ko: "#{rewardText} 혜택을 받을 수 있어요.", en: "Your reward is ready: #{rewardText}." },
  point: { ko: "이제 포인트를 쓸 수 있어요.", en: "You can now use your points." },
};

function withReward({ ko, en }: Bilingual, type: CardType): Bilingual {
  return { ko: `${ko}. ${readiness[type].ko}`, en: `${en}. ${readiness[type].en}` };
}

const promotedEarn = reworded(plainEarn, ({ ko, en }) => ({
  ko: `#{promotion}(#{multiplier}배): ${ko}`,
  en: `#{promotion} (x#{multiplier}). ${en}`,
}));

const earned: NoticeTemplate<CardChange> = {
  ...entryNotice(
    "earn",
    {
      earn: plainEarn,
      reward_ready: reworded(plainEarn, withReward),
      promoted_earn: promotedEarn,
      promoted_reward_ready: reworded(promotedEarn, withReward),
    },
    (change) => {
      const event = reached(change) ? "reward_ready" : "earn";
      return change.promotion ? (`promoted_${event}` as const) : event;
    },
  ),
  // Otherwise a retry could announce stamps after the notice that took them back.
  stillTrue: () => sql`not exists (
    select from ledger_entries e where e.undoes_id = (notices.variables ->> 'entryId')::bigint)`,
};

export const expiryReminder: NoticeTemplate<{ points: number; validThrough: string }> = {
  name: "expiry_reminder",
  kind: "earn",
  priority: priorities.reminder,
  link: cardLink,
  wordings: {
    expiry_reminder: {
      ko: "#{amount}P, #{day} 이후 소멸",
      en: "#{amount}P expires after #{day}",
    },
  },
  word: ({ points, validThrough }, language) => ({
    values: {
      amount: groupDigits(points),
      day: calendarDay(validThrough).format({ ko: "M월 D일", en: "D MMM" }[language]),
    },
  }),
  stillTrue: (today) => sql`exists (
    select from lots l
    where l.card_id = notices.subject_id and l.remaining > 0 and l.valid_through >= ${today}
      and l.valid_through = (notices.variables ->> 'validThrough')::date)`,
};

export const loyaltyNotices = [
  earned,
  expiryReminder,
  entryNotice(
    "redeem",
    {
      redeem: {
        stamp: {
          ko: "스탬프 #{amount}개 사용 (#{balance}/#{threshold})",
          en: "Stamps used: #{amount} (#{balance}/#{threshold})",
        },
        point: { ko: "#{amount}P 사용, 잔액 #{total}P", en: "Used #{amount}P, #{total}P left" },
      },
      redeem_chosen: {
        stamp: {
          ko: "#{chosenReward} 혜택에 스탬프 #{amount}개 사용 (#{balance}/#{threshold})",
          en: "Stamps used for #{chosenReward}: #{amount} (#{balance}/#{threshold})",
          long: true,
        },
      },
    },
    ({ chosenReward }) => (chosenReward ? "redeem_chosen" : "redeem"),
  ),
  entryNotice("return", {
    return: {
      point: explained(
        (amount) => `#{returned}원 반품으로 ${amount} 적립이 취소됐어요.`,
        (amount) => `For a return of #{returned} won, ${amount} was taken back.`,
      ).point,
    },
  }),
  entryNotice("undo_earn", {
    undo_earn: explained(
      (amount) => `${amount} 적립이 취소됐어요.`,
      (amount) => `An earn of ${amount} was cancelled.`,
    ),
  }),
  entryNotice(
    "undo_redeem",
    {
      undo_redeem: explained(
        (amount) => `사용이 취소되어 ${amount}를 돌려드렸어요.`,
        (amount) => `A redemption was cancelled, and ${amount} came back.`,
      ),
      undo_redeem_expired: {
        point: explained(
          (amount) => `${amount} 사용이 취소됐지만 그중 #{expired}P는 유효기간이 지나 소멸됐어요.`,
          (amount) => `A use of ${amount} was cancelled, but #{expired} P of it had expired.`,
        ).point,
      },
    },
    ({ lapsed }) => (lapsed ? "undo_redeem_expired" : "undo_redeem"),
  ),
  entryNotice(
    "adjust",
    {
      adjust_up: explained(
        (amount) => `매장에서 ${amount}를 더했어요.`,
        (amount) => `The store added ${amount}.`,
      ),
      adjust_down: explained(
        (amount) => `매장에서 ${amount}를 차감했어요.`,
        (amount) => `The store took off ${amount}.`,
      ),
    },
    ({ delta }) => (delta > 0 ? "adjust_up" : "adjust_down"),
  ),
  entryNotice(
    "move_out",
    {
      move_out: explained(
        (amount) => `${amount}를 다른 번호로 옮겼어요.`,
        (amount) => `The store moved ${amount} to another number.`,
      ),
      card_moved_out: explained(
        () => "적립 내역과 교환권을 다른 번호로 옮겼어요.",
        () => "The store moved your history and any vouchers to another number.",
      ),
    },
    ({ delta }) => (delta ? "move_out" : "card_moved_out"),
  ),
  entryNotice(
    "move_in",
    {
      move_in: explained(
        (amount) => `다른 번호에서 ${amount}를 옮겨 왔어요.`,
        (amount) => `The store moved ${amount} here from another number.`,
      ),
      card_moved_in: explained(
        () => "다른 번호에서 적립 내역과 교환권을 옮겨 왔어요.",
        () => "The store moved your history and any vouchers here from another number.",
      ),
    },
    ({ delta }) => (delta ? "move_in" : "card_moved_in"),
  ),
];

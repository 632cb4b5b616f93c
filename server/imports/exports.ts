import { Readable, pipeline } from "node:stream";

import type { Bilingual, Language } from "@store-stamp/contract/language";
import type { EntryKind } from "@store-stamp/contract/loyalty/card";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { displayPhone, maskPhone } from "@store-stamp/contract/phone";
import { inSeoul, seoulDay } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { rows } from "../db/query";
import { giveWay } from "./steps";

export type Cell = string | number | null;

const rowsPerRead = 500;

const units: Record<CardType, Bilingual> = {
  stamp: { ko: "스탬프", en: "Stamps" },
  point: { ko: "포인트", en: "Points" },
};

const kinds: Record<EntryKind, Bilingual> = {
  earn: { ko: "적립", en: "Earn" },
  redeem: { ko: "사용", en: "Redemption" },
  expire: { ko: "소멸", en: "Expiry" },
  undo_earn: { ko: "적립 취소", en: "Earn undone" },
  undo_redeem: { ko: "사용 취소", en: "Redemption undone" },
  return: { ko: "일부 반품", en: "Part returned" },
  convert_out: { ko: "포인트로 전환", en: "Changed to points" },
  convert_in: { ko: "스탬프에서 전환", en: "Changed from stamps" },
  undo_convert: { ko: "전환 취소", en: "Change to points undone" },
  adjust: { ko: "조정", en: "Adjustment" },
  move_out: { ko: "다른 번호로 옮김", en: "Moved out" },
  move_in: { ko: "다른 번호에서 옮겨 옴", en: "Moved in" },
  import: { ko: "가져오기", en: "Import" },
  undo_import: { ko: "가져오기 취소", en: "Import undone" },
  erase: { ko: "탈퇴", en: "Account deleted" },
};

const ledgerHeader = {
  ko: [
    "번호",
    "일시",
    "영업일",
    "휴대폰 번호",
    "카드",
    "구분",
    "증감",
    "잔액",
    "결제 금액",
    "직원",
    "취소 대상 번호",
    "사유",
  ],
  en: [
    "Entry",
    "Time",
    "Business day",
    "Phone",
    "Card",
    "Kind",
    "Change",
    "Balance",
    "Purchase",
    "Staff",
    "Undoes entry",
    "Reason",
  ],
};

/** The mark at the start makes Excel read UTF-8. A failure midway breaks the download off. */
export async function toCsv(
  { log }: Scope,
  lines: Iterable<Cell[]> | AsyncIterable<Cell[]>,
): Promise<Readable> {
  const { stringify } = await import("csv-stringify");
  const csv = stringify({
    bom: true,
    escape_formulas: true,
    record_delimiter: "windows",
    // A lone line feed, or another locale's separator, would otherwise start a cell unescaped.
    quoted_match: /[\r\n;\t]/,
  });
  return pipeline(Readable.from(lines), csv, (err) => {
    if (err && err.code !== "ERR_STREAM_PREMATURE_CLOSE") log.error({ err }, "An export failed");
  });
}

/** Reads a page at a time, holding no transaction open while the client takes its time. */
async function* inPages<Row>(scope: Scope, read: (after: Row | undefined) => Promise<Row[]>) {
  for (let page = await read(undefined); page.length > 0; page = await read(page.at(-1))) {
    yield* page;
    await giveWay(scope);
  }
}

interface ExportedCard {
  id: string;
  createdAt: string;
  type: CardType;
  phone: string | null;
  balance: number;
  isVoid: boolean;
  name: string | null;
  memo: string | null;
  visits: number;
  lastVisitDay: string | null;
  lots: [amount: number, validThrough: string | null][] | null;
}

/** Lots that end on one day share a row, since an import takes a number once for each date. */
export async function* customerLines(
  scope: Scope,
  storeId: string,
  type: CardType,
  language: Language,
) {
  const phone = { ko: "휴대폰 번호", en: "Phone" }[language];
  const expiry = { ko: "유효기간", en: "Expires" }[language];
  const details = {
    ko: ["이름", "메모", "방문 횟수", "최근 방문일"],
    en: ["Name", "Memo", "Visits", "Last visit"],
  }[language];
  yield [phone, units[type][language], ...(type === "point" ? [expiry] : []), ...details];

  const cards = inPages<ExportedCard>(scope, (after) =>
    rows(
      scope.db,
      sql`select id, created_at as "createdAt", type, balance, (select phone from users where id = c.user_id),
                 is_void as "isVoid", name, memo, visits, last_visit_day as "lastVisitDay",
                 (select json_agg(json_build_array(amount, valid_through) order by valid_through) from (
                    select sum(remaining) as amount, valid_through from lots
                    where card_id = c.id and remaining > 0 and (valid_through < ${seoulDay(scope.now)}) is not true
                    group by valid_through) live) as lots
          from cards c
          left join lateral (select name, memo from regulars where user_id = c.user_id and store_id = c.store_id limit 1) r on true
          where store_id = ${storeId}
            ${after && sql`and (created_at, id) > (${after.createdAt}::timestamptz, ${after.id}::uuid)`}
          order by created_at, id limit ${rowsPerRead}`,
    ),
  );
  for await (const card of cards) {
    if (card.type !== type || !card.phone || card.isVoid) continue;
    // With its dashes a number stays text in Excel, and so keeps its first 0.
    const number = displayPhone(card.phone);
    const lots = type === "stamp" ? [[card.balance]] : (card.lots ?? [[0, null]]);
    for (const lot of lots)
      yield [number, ...lot, card.name, card.memo, card.visits, card.lastVisitDay];
  }
}

interface ExportedEntry {
  id: number;
  createdAt: string;
  businessDay: string;
  phone: string | null;
  type: CardType;
  kind: EntryKind;
  delta: number;
  balanceAfter: number;
  purchaseAmount: number | null;
  staff: { name: string | null; phone: string | null } | null;
  undoesId: number | null;
  note: string | null;
}

export async function* ledgerLines(
  scope: Scope,
  storeId: string,
  { from = "-infinity", to = "infinity" }: { from?: string; to?: string },
  language: Language,
) {
  yield ledgerHeader[language];
  const entries = inPages<ExportedEntry>(scope, (after) =>
    rows(
      scope.db,
      sql`select e.id, e.created_at as "createdAt", business_day as "businessDay", c.type, kind, delta, note,
                 balance_after as "balanceAfter", purchase_amount as "purchaseAmount", undoes_id as "undoesId",
                 (select phone from users where id = c.user_id),
                 (select json_build_object('name', name, 'phone', phone) from users where id = e.staff_id) as staff
          from ledger_entries e, lateral (select type, user_id from cards where id = e.card_id limit 1) c
          where e.store_id = ${storeId} and business_day <= ${to}::text::date
            and (business_day, e.id) > (${after?.businessDay ?? from}::text::date, ${after?.id ?? 0}::bigint)
          order by business_day, e.id limit ${rowsPerRead}`,
    ),
  );
  for await (const { staff, ...entry } of entries) {
    yield [
      entry.id,
      inSeoul(new Date(entry.createdAt)).format("YYYY-MM-DD HH:mm:ss"),
      entry.businessDay,
      entry.phone && displayPhone(entry.phone),
      units[entry.type][language],
      kinds[entry.kind][language],
      entry.delta,
      entry.balanceAfter,
      entry.purchaseAmount,
      staff &&
        [staff.name, (staff.phone || !staff.name) && maskPhone(staff.phone)]
          .filter(Boolean)
          .join(" "),
      entry.undoesId,
      entry.note,
    ];
  }
}

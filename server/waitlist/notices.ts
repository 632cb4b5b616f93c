import { longestWaitMs } from "@store-stamp/contract/waitlist/closing";
import {
  type Canceller,
  type WaitState,
  noShowAfterMinutes,
} from "@store-stamp/contract/waitlist/wait";
import { inArray, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { priorities } from "../notices/tables";
import {
  type NoticeTemplate,
  type Wording,
  queueNotice,
  wasQueuedWithin,
} from "../notices/template";
import { type WaitRow, waits } from "./tables";

interface Numbered {
  queueNo: number;
}

/**
 * A notice that holds while the wait has this number and one of these states. Its wordings are
 * named by what follows the notice's own name, which is nothing for the usual one.
 */
function waitNotice<Details extends object>(
  event: string,
  trueWhile: WaitState[],
  bySuffix: Record<string, Wording>,
  suffixOf: (details: Details) => string = () => "",
): NoticeTemplate<Numbered & Details> {
  const name = `wait_${event}`;
  return {
    name,
    kind: "wait",
    link: { kind: "waitLink", lastsMs: longestWaitMs },
    wordings: Object.fromEntries(
      Object.entries(bySuffix).map(([suffix, wording]) => [name + suffix, wording]),
    ),
    word: (details) => ({ wording: name + suffixOf(details) }),
    stillTrue: () => sql`exists (
      select from waits where waits.id = notices.subject_id and ${inArray(waits.state, trueWhile)}
        and waits.queue_no = (notices.variables ->> 'queueNo')::int)`,
  };
}

export type PlaceNotice = NoticeTemplate<Numbered & { partiesAhead: number }>;

/** Says how many are ahead, or that the party is next. */
function placeNotice(
  event: string,
  trueWhile: WaitState[],
  behindOthers: Wording,
  next: Wording,
): PlaceNotice {
  return waitNotice<{ partiesAhead: number }>(
    event,
    trueWhile,
    { "": behindOthers, _next: next },
    ({ partiesAhead }) => (partiesAhead === 0 ? "_next" : ""),
  );
}

const inLine: WaitState[] = ["waiting", "called"];

export const waitNotices = {
  joined: placeNotice(
    "joined",
    inLine,
    {
      ko: "대기 #{queueNo}번, 앞에 #{partiesAhead}팀 있어요",
      en: "You're No. #{queueNo} (#{partiesAhead} ahead)",
    },
    { ko: "대기 #{queueNo}번, 다음 차례예요", en: "You're No. #{queueNo}, and next" },
  ),
  postponed: placeNotice(
    "postponed",
    inLine,
    {
      ko: "#{queueNo}번으로 미뤘어요 (앞 #{partiesAhead}팀)",
      en: "Moved to No. #{queueNo} (#{partiesAhead} ahead)",
    },
    { ko: "#{queueNo}번으로 미뤘어요, 다음 차례", en: "Moved to No. #{queueNo}, and next" },
  ),
  restored: placeNotice(
    "restored",
    inLine,
    {
      ko: "#{queueNo}번, 다시 대기 중 (앞 #{partiesAhead}팀)",
      en: "No. #{queueNo} is back (#{partiesAhead} ahead)",
    },
    { ko: "#{queueNo}번 다시 대기, 다음 차례", en: "No. #{queueNo} is back, and next" },
  ),
  nearly: placeNotice(
    "nearly",
    ["waiting"],
    {
      ko: "#{queueNo}번, 곧 차례예요 (앞 #{partiesAhead}팀)",
      en: "No. #{queueNo}, nearly your turn",
    },
    { ko: "#{queueNo}번, 바로 다음 차례예요", en: "No. #{queueNo}, you're next" },
  ),
  called: {
    priority: priorities.call,
    ...waitNotice<{ again: boolean }>(
      "called",
      ["called"],
      {
        "": {
          ko: `#{queueNo}번, ${noShowAfterMinutes}분 안에 입장해 주세요`,
          en: `No. #{queueNo}: come in within ${noShowAfterMinutes} min`,
        },
        _again: {
          ko: "#{queueNo}번, 지금 바로 입장해 주세요",
          en: "No. #{queueNo}: please come in now",
        },
      },
      ({ again }) => (again ? "_again" : ""),
    ),
  },
  seated: waitNotice("seated", ["seated"], {
    "": { ko: "#{queueNo}번, 입장을 확인했어요", en: "No. #{queueNo}, you have been seated" },
  }),
  noshow: waitNotice("noshow", ["noshow"], {
    "": { ko: "#{queueNo}번, 미입장으로 취소됐어요", en: "No. #{queueNo} ended: call missed" },
  }),
  cancelled: waitNotice<{ by: Canceller }>(
    "cancelled",
    ["cancelled"],
    {
      _by_party: { ko: "#{queueNo}번 웨이팅을 취소했어요", en: "You cancelled No. #{queueNo}" },
      _by_staff: {
        ko: "매장에서 #{queueNo}번을 취소했어요",
        en: "The store cancelled No. #{queueNo}",
      },
      _by_closing: {
        ko: "영업이 끝나 #{queueNo}번이 취소됐어요",
        en: "We closed. No. #{queueNo} has ended",
      },
    } satisfies Record<`_by_${Canceller}`, Wording>,
    ({ by }) => `_by_${by}`,
  ),
};

export async function tellParty<Details extends object>(
  scope: Scope,
  { id, userId, storeId, queueNo }: Pick<WaitRow, "id" | "userId" | "storeId" | "queueNo">,
  template: NoticeTemplate<Numbered & Details>,
  details: Details,
): Promise<void> {
  if (!userId) return;
  await queueNotice(scope, template, { userId, storeId, subjectId: id }, { ...details, queueNo });
}

const repeatCallAfterMs = 20_000;

/** `wait` is as it was before this call. */
export async function tellOfCall(scope: Scope, wait: WaitRow): Promise<void> {
  const { id: subjectId, userId, calls } = wait;
  const again = calls > 0;
  if (
    again &&
    userId &&
    (await wasQueuedWithin(scope, waitNotices.called, { userId, subjectId }, repeatCallAfterMs))
  )
    return;
  await tellParty(scope, wait, waitNotices.called, { again });
}

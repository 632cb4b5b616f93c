import type { Bilingual } from "@store-stamp/contract/language";
import {
  type Canceller,
  type WaitState,
  noShowAfterMinutes,
} from "@store-stamp/contract/waitlist/wait";
import { and, eq, inArray } from "drizzle-orm";

import type { Scope } from "../context";
import { type NoticeTemplate, queueNotice } from "../notices/template";
import { longestWaitMs } from "./closingTime";
import { type WaitRow, waits } from "./tables";

interface Numbered {
  queueNo: number;
}

/** A notice that holds while the wait has this number and one of these states. */
function waitNotice<Details extends object>(
  name: string,
  trueWhile: WaitState[],
  text: NoticeTemplate<Numbered & Details>["text"],
): NoticeTemplate<Numbered & Details> {
  return {
    name: `wait_${name}`,
    kind: "wait",
    link: { kind: "waitLink", lastsMs: longestWaitMs },
    text,
    isStillTrue: async ({ db }, waitId, { queueNo }) =>
      (await db.$count(
        waits,
        and(eq(waits.id, waitId), eq(waits.queueNo, queueNo), inArray(waits.state, trueWhile)),
      )) > 0,
  };
}

export type PlaceNotice = NoticeTemplate<Numbered & { partiesAhead: number }>;

/** Says what happened, and then how many are ahead. */
function placeNotice(
  name: string,
  trueWhile: WaitState[],
  event: (queueNo: number) => Bilingual,
): PlaceNotice {
  return waitNotice<{ partiesAhead: number }>(name, trueWhile, ({ queueNo, partiesAhead }) => {
    const { ko, en } = event(queueNo);
    if (partiesAhead === 0)
      return { variant: `wait_${name}_next`, ko: `${ko} 다음 차례예요.`, en: `${en} You're next.` };
    return {
      ko: `${ko} 앞에 ${partiesAhead}팀 있어요.`,
      en: `${en} ${partiesAhead} ${partiesAhead === 1 ? "party is" : "parties are"} ahead of you.`,
    };
  });
}

const cancellations: Record<Canceller, (queueNo: number) => Bilingual> = {
  party: (no) => ({
    ko: `${no}번 웨이팅을 취소했어요.`,
    en: `You cancelled your wait, No. ${no}.`,
  }),
  staff: (no) => ({
    ko: `매장에서 ${no}번 웨이팅을 취소했어요.`,
    en: `The store cancelled your wait, No. ${no}.`,
  }),
  closing: (no) => ({
    ko: `영업이 끝나 ${no}번 웨이팅이 취소됐어요.`,
    en: `Your wait, No. ${no}, was cancelled because the store closed.`,
  }),
};

const inLine: WaitState[] = ["waiting", "called"];

export const waitNotices = {
  joined: placeNotice("joined", inLine, (no) => ({
    ko: `대기 ${no}번으로 접수됐어요.`,
    en: `You joined the line as No. ${no}.`,
  })),
  postponed: placeNotice("postponed", inLine, (no) => ({
    ko: `순서를 미뤄 대기 ${no}번이 됐어요.`,
    en: `You moved to the back and are now No. ${no}.`,
  })),
  restored: placeNotice("restored", inLine, (no) => ({
    ko: `${no}번 웨이팅이 다시 대기 중이에요.`,
    en: `No. ${no} is back in the line.`,
  })),
  nearly: placeNotice("nearly", ["waiting"], (no) => ({
    ko: `${no}번, 곧 입장해요. 매장 근처에서 기다려 주세요.`,
    en: `No. ${no}, it's nearly your turn. Please stay close by.`,
  })),
  called: waitNotice<{ again: boolean }>("called", ["called"], ({ queueNo, again }) =>
    again
      ? {
          variant: "wait_called_again",
          ko: `${queueNo}번, 다시 알려 드려요. 지금 입장해 주세요.`,
          en: `No. ${queueNo}, we're calling you again. Please come in now.`,
        }
      : {
          ko: `${queueNo}번, 입장할 차례예요. ${noShowAfterMinutes}분 안에 와 주세요.`,
          en: `No. ${queueNo}, it's your turn. Please come within ${noShowAfterMinutes} minutes.`,
        },
  ),
  seated: waitNotice("seated", ["seated"], ({ queueNo }) => ({
    ko: `${queueNo}번, 입장을 확인했어요.`,
    en: `No. ${queueNo}, you have been seated.`,
  })),
  noshow: waitNotice("noshow", ["noshow"], ({ queueNo }) => ({
    ko: `호출 후 오지 않아 ${queueNo}번 웨이팅이 끝났어요.`,
    en: `Your wait, No. ${queueNo}, ended because the call went unanswered.`,
  })),
  cancelled: waitNotice<{ by: Canceller }>("cancelled", ["cancelled"], ({ queueNo, by }) => ({
    variant: `wait_cancelled_by_${by}`,
    ...cancellations[by](queueNo),
  })),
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

import type { z } from "zod";

import { defineRefusals } from "../http/refusal";
import { type Wait, isActive, waitBasics } from "./wait";

/** A party as the writer saw it. An action is refused if a part that bears on it has changed. */
export const seenParty = waitBasics
  .pick({ state: true, queueNo: true, calls: true, partySize: true, onMyWay: true, table: true })
  .partial();
export type SeenParty = z.infer<typeof seenParty>;

type Standing = Pick<Wait, keyof SeenParty>;

export function seenOf({ state, queueNo, calls, partySize, onMyWay, table }: Standing): Standing {
  return { state, queueNo, calls, partySize, onMyWay, table };
}

/** A call or a seat is for a table of some size. Nothing depends on picks or on the place in line. */
const bearsOn = {
  call: ["queueNo", "calls", "partySize"],
  seat: ["queueNo", "partySize"],
  noshow: ["queueNo", "calls", "onMyWay"],
  postpone: ["queueNo", "calls"],
  cancel: ["queueNo", "calls"],
  restore: ["state", "queueNo"],
  "on-my-way": ["queueNo"],
  "undo-postpone": ["queueNo", "calls"],
  resize: ["partySize"],
  table: ["table"],
} satisfies Record<string, (keyof SeenParty)[]>;

export type PartyAction = keyof typeof bearsOn;

function whatChanged(part: keyof SeenParty, now: Standing) {
  const { queueNo, partySize } = now;
  if (part === "queueNo")
    return {
      ko: `그사이 ${queueNo}번으로 순서가 바뀌었어요.`,
      en: `This party has moved meanwhile, and is now No. ${queueNo}.`,
    };
  if (part === "partySize")
    return {
      ko: `그사이 인원이 ${partySize}명으로 바뀌었어요.`,
      en: `The party size has changed to ${partySize} meanwhile.`,
    };
  if (part === "table")
    return {
      ko: `그사이 테이블이 바뀌었어요: ${now.table ?? "없음"}`,
      en: `The table has changed meanwhile: ${now.table ?? "none"}`,
    };
  if (part === "onMyWay")
    return { ko: "방금 가는 중이라고 답했어요.", en: "The party has just said it is on its way." };
  if (now.state === "called")
    return { ko: "방금 호출된 웨이팅이에요.", en: "This party has just been called." };
  if (now.state === "waiting")
    return { ko: "그사이 다시 대기 중이 됐어요.", en: "This party is waiting again." };
  return {
    ko: "그사이 대기 줄에 돌아왔다가 다시 끝난 웨이팅이에요.",
    en: "This party has been restored meanwhile, and its wait has ended again.",
  };
}

export const staleRefusals = defineRefusals({
  party_changed: (part: keyof SeenParty, now: Standing) => ({
    status: 409,
    ...whatChanged(part, now),
  }),
  pause_changed: (paused: boolean) => ({
    status: 409,
    ko: `다른 기기에서 방금 접수를 ${paused ? "멈췄어요" : "재개했어요"}.`,
    en: `Joining has just been ${paused ? "paused" : "resumed"} on another device.`,
  }),
});

/** An action on a party that has left the line, or come back to it, has its own refusal. */
export function mustBeAsSeen(action: PartyAction, seen: SeenParty | undefined, now: Standing) {
  if (isActive(now.state) === (action === "restore" || action === "table")) return;
  const changed = bearsOn[action].find(
    (part) => seen?.[part] !== undefined && seen[part] !== now[part],
  );
  if (changed) throw staleRefusals.party_changed(changed, now);
}

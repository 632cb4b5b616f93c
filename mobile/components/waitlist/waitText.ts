import { maskPhone } from "@store-stamp/contract/phone";
import {
  type SizeRange,
  type Wait,
  maxPartySize,
  noShowFrom,
} from "@store-stamp/contract/waitlist/wait";

import { i18n } from "@/services/i18n";
import { formatTime } from "@/utils/format";

/** `12분` or `2시간 5분`. */
export function spellMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [
    hours > 0 && i18n.t("wait.hours", { count: hours }),
    (minutes > 0 || hours === 0) && i18n.t("wait.minutes", { count: minutes }),
  ]
    .filter(Boolean)
    .join(" ");
}

export function spellEstimate(minutes: number): string {
  return i18n.t("wait.about", { time: spellMinutes(minutes) });
}

/** `1–2명`, `3명` or `5명+`. */
export function spellSizes({ minSize, maxSize }: SizeRange): string {
  if (maxSize === maxPartySize) return i18n.t("wait.sizesFrom", { value: minSize });
  return i18n.t("wait.sizeShort", { value: minSize < maxSize ? `${minSize}–${maxSize}` : maxSize });
}

/** `내 앞 2팀`, `다음 차례예요`, or with called parties still to be seated, `호출된 2팀 다음`. */
export function spellAhead({ partiesAhead, partiesCalled }: Wait): string {
  if (partiesAhead > 0) return i18n.t("wait.ahead", { count: partiesAhead });
  return partiesCalled > 0
    ? i18n.t("wait.afterCalled", { count: partiesCalled })
    : i18n.t("wait.next");
}

/** `41번 · 내 앞 2팀` or `41번 · 입장 호출`. */
export function spellPlace(wait: Wait): string {
  const { queueNo, state, cutOffAt } = wait;
  const standing = state === "waiting" ? spellAhead(wait) : i18n.t(`wait.states.${state}`);
  const parts = [i18n.t("wait.number", { number: queueNo }), standing];
  return [...parts, ...(cutOffAt ? [i18n.t("wait.closedShort")] : [])].join(" · ");
}

/** Names a join that failed: `010-****-5678 4명 대기 등록`. */
export function spellJoining({ body }: { body: { phone?: string; partySize: number } }): string {
  const people = i18n.t("wait.people", { count: body.partySize });
  return [body.phone && maskPhone(body.phone), people, i18n.t("board.add.action")].join(" ").trim();
}

/** Asks a called party to be at the door by a time, while that is still to come. */
export function spellDeadline({ state, calledAt, now }: Wait): string | null {
  if (state !== "called" || !calledAt || noShowFrom(calledAt) <= Date.parse(now)) return null;
  return i18n.t("wait.call.deadline", { time: formatTime(noShowFrom(calledAt)) });
}

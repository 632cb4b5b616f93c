import { maskPhone } from "@store-stamp/contract/phone";
import { type Wait, noShowFrom } from "@store-stamp/contract/waitlist/wait";

import type { Tone } from "@/constants/tones";
import { i18n } from "@/services/i18n";
import { formatTime } from "@/utils/format";

export const stateTones: Record<Wait["state"], Tone> = {
  waiting: "brand",
  called: "warn",
  seated: "brand",
  cancelled: "neutral",
  noshow: "neutral",
};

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

/** `41번 · 내 앞 2팀`, `41번 · 다음 차례예요` or `41번 · 입장 호출`. */
export function spellPlace({ queueNo, state, partiesAhead }: Wait): string {
  const ahead =
    partiesAhead === 0 ? i18n.t("wait.next") : i18n.t("wait.ahead", { count: partiesAhead });
  const standing = state === "waiting" ? ahead : i18n.t(`wait.states.${state}`);
  return `${i18n.t("wait.number", { number: queueNo })} · ${standing}`;
}

/** Names a join that failed: `010-****-5678 4명 대기 등록`. */
export function spellJoining({ body }: { body: { phone?: string; partySize: number } }): string {
  const people = i18n.t("wait.people", { count: body.partySize });
  return [body.phone && maskPhone(body.phone), people, i18n.t("board.add.action")].join(" ").trim();
}

/** The time by which a called party should be at the door. */
export function spellDeadline({ calledAt, now }: Wait): string {
  return formatTime(noShowFrom(calledAt ?? now));
}

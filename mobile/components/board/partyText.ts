import { minuteMs } from "@store-stamp/contract/time/seoul";
import type { BoardParty } from "@store-stamp/contract/waitlist/line";

import { spellMinutes } from "@/components/waitlist/waitText";
import { i18n } from "@/services/i18n";
import { formatTime } from "@/utils/format";

/** `3:12`. */
export function spellClock(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / 1_000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** `4명 · 5678`. */
export function spellParty({ partySize, maskedPhone, noPhone }: BoardParty): string {
  const who = noPhone ? i18n.t("board.noPhone") : maskedPhone.slice(-4);
  return `${i18n.t("wait.people", { count: partySize })} · ${who}`;
}

/** `18분째`. An ended wait gives the time at which it ended. */
export function spellStay({ createdAt, endedAt }: BoardParty, now: string): string {
  if (endedAt) return formatTime(endedAt);
  const minutes = Math.floor((Date.parse(now) - Date.parse(createdAt)) / minuteMs);
  if (minutes < 1) return i18n.t("board.justJoined");
  return i18n.t("board.waited", { time: spellMinutes(minutes) });
}

export function spellPicks({ pickCount: count }: BoardParty): string {
  return count > 0 ? i18n.t("board.picks", { count }) : i18n.t("board.noPicks");
}

export function spellTable(table: string): string {
  return i18n.t("wait.table", { table });
}

/** A control's name with its party's number, for a screen reader. */
export function forParty({ queueNo }: BoardParty, label: string): string {
  return `${i18n.t("wait.number", { number: queueNo })} ${label}`;
}

import { type Wait, nearlyAhead } from "@store-stamp/contract/waitlist/wait";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import { formatTime } from "@/utils/format";

import { stateTones } from "./stateTones";
import { spellDeadline } from "./waitText";

function adviceFor({ state, partiesAhead, partiesCalled, onMyWay, cancelledBy }: Wait) {
  if (state === "cancelled") return cancelledBy ?? "party";
  if (state === "called") return onMyWay ? "onMyWay" : "called";
  if (state !== "waiting") return state;
  if (partiesAhead > nearlyAhead) return null;
  return partiesAhead > 0 ? "nearly" : partiesCalled > 0 ? "afterCalled" : "next";
}

interface WaitAdviceProps {
  wait: Wait;
}

/** What the party should do now, or how its wait ended. */
export default function WaitAdvice({ wait }: WaitAdviceProps) {
  const { t } = useTranslation();
  const { state, cutOffAt, noPhone, partiesCalled } = wait;
  const advice = adviceFor(wait);
  const message =
    advice && [t(`wait.advice.${advice}`, { count: partiesCalled }), spellDeadline(wait)].join(" ");
  return (
    <>
      <Banner tone={stateTones[state]} message={message?.trim()} />
      {cutOffAt && (
        <Banner
          tone="warn"
          icon="moon-outline"
          message={t("wait.closed", { time: formatTime(cutOffAt) })}
        />
      )}
      {noPhone && state === "waiting" && <Banner tone="neutral" message={t("wait.noPhone")} />}
    </>
  );
}

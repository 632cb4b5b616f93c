import { type Wait, nearlyAhead } from "@store-stamp/contract/waitlist/wait";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";

import { spellDeadline, stateTones } from "./waitText";

function adviceFor({ state, partiesAhead, onMyWay, cancelledBy }: Wait) {
  if (state === "cancelled") return cancelledBy ?? "party";
  if (state === "called") return onMyWay ? "onMyWay" : "called";
  if (state !== "waiting") return state;
  if (partiesAhead > nearlyAhead) return null;
  return partiesAhead === 0 ? "next" : "nearly";
}

interface WaitAdviceProps {
  wait: Wait;
}

/** What the party should do now, or how its wait ended. */
export default function WaitAdvice({ wait }: WaitAdviceProps) {
  const { t } = useTranslation();
  const advice = adviceFor(wait);
  return (
    <Banner
      tone={stateTones[wait.state]}
      message={advice && t(`wait.advice.${advice}`, { time: spellDeadline(wait) })}
    />
  );
}

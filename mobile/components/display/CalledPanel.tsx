import type { Display } from "@store-stamp/contract/waitlist/line";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { chime } from "@/services/chime";

import DisplayText from "./DisplayText";

const fitLarge = 2;

interface CalledPanelProps {
  called: Display["called"];
  /** A hundredth of the screen's short side. */
  unit: number;
}

/** The latest call, with the others that still stand below it. Each new call chimes. */
export default function CalledPanel({ called, unit }: CalledPanelProps) {
  const { t } = useTranslation();
  const heard = useRef(called);
  useEffect(() => {
    const isNew = ({ queueNo, calls }: Display["called"][number]) =>
      !heard.current.some((old) => old.queueNo === queueNo && old.calls >= calls);
    if (called.some(isNew)) chime();
    heard.current = called;
  }, [called]);

  const [latest, ...others] = called;
  const color = latest ? "surface" : "muted";
  const kind = latest ? "called" : "noCall";
  const isCrowded = others.length > fitLarge;
  return (
    <View
      role="status"
      aria-label={t("board.display.called")}
      className={`flex-1 items-center justify-center overflow-hidden rounded-3xl ${latest ? "bg-brand" : "border border-line bg-surface"}`}
      style={{ padding: 2 * unit }}
    >
      <DisplayText size={6 * unit} color={color} className="text-center">
        {t(`board.display.${kind}`)}
      </DisplayText>
      <DisplayText size={3.5 * unit} color={color} className="text-center">
        {t(`board.display.${kind}Again`)}
      </DisplayText>
      {latest && (
        <DisplayText size={(isCrowded ? 22 : 32) * unit} color={color}>
          {latest.queueNo}
        </DisplayText>
      )}
      <View className="flex-row flex-wrap justify-center" style={{ gap: 1.5 * unit }}>
        {others.map(({ queueNo }) => (
          <View
            key={queueNo}
            className="rounded-2xl bg-surface"
            style={{ paddingHorizontal: 2 * unit }}
          >
            <DisplayText size={(isCrowded ? 5.5 : 8) * unit} color="brand">
              {t("wait.number", { number: queueNo })}
            </DisplayText>
          </View>
        ))}
      </View>
    </View>
  );
}

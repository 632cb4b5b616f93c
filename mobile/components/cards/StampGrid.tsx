import { type CardTerms, rewardsOf } from "@store-stamp/contract/loyalty/terms";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Appear from "@/components/ui/Appear";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import { colors } from "@/constants/colors";

import type { CardStyle } from "./cardStyle";

interface StampGridProps {
  card: CardTerms;
  look: CardStyle;
  /** Stamps about to be added, drawn after the filled ones in a lighter shade. */
  adding?: number;
  /** Stamps past this many land with an animation as they appear. */
  landingAfter?: number;
  /** `large` lets stamps grow on a tablet. */
  size?: "small" | "regular" | "large";
}

const largestStamp = { small: 58, regular: 72, large: 96 };

function columnsFor(goal: number): number {
  if (goal <= 6) return Math.max(goal, 5);
  if (goal > 24) return 10;
  return (
    [5, 6, 7, 4].find((columns) => goal % columns === 0 && goal / columns <= 4) ??
    (goal < 15 ? 5 : 6)
  );
}

export default function StampGrid({
  card,
  look,
  adding = 0,
  landingAfter = Infinity,
  size = "regular",
}: StampGridProps) {
  const { t } = useTranslation();
  const { balance: filled, threshold: goal } = card;
  const rewardPlaces = rewardsOf(card).map(({ stamps }) => stamps);
  const columns = columnsFor(goal);
  const dense = columns > 7;
  const maxWidth = columns * (largestStamp[size] + 10);
  // The stamps size themselves by flex. Only their icons need a number, which starts as a guess.
  const [width, setWidth] = useState(size === "small" ? maxWidth : 320);
  const iconSize = Math.round((width / columns) * (dense ? 0.46 : 0.36));

  function stampAt(place: number) {
    const isReward = rewardPlaces.includes(place);
    const disc = "aspect-square items-center justify-center rounded-full";
    if (place > filled + adding) {
      return (
        <View className={`${disc} border-dashed border-outline ${dense ? "border" : "border-2"}`}>
          {isReward ? (
            <Icon name="gift-outline" size={iconSize} color="faint" />
          ) : (
            <Text
              variant="plain"
              color="faint"
              allowFontScaling={false}
              className={dense ? "text-[10px]" : "text-sm"}
            >
              {place}
            </Text>
          )}
        </View>
      );
    }
    const isNew = place > filled;
    const stamp = (
      <View
        className={`${disc} ${isNew ? "border-2" : ""}`}
        style={{
          borderColor: colors[look.color],
          backgroundColor: colors[isNew ? look.tint : look.color],
        }}
      >
        <Icon
          name={isReward ? "gift" : look.icon}
          size={iconSize}
          color={isNew ? look.color : "surface"}
        />
      </View>
    );
    if (isNew || place <= landingAfter) return stamp;
    return (
      <Appear motion="land" order={place - landingAfter - 1}>
        {stamp}
      </Appear>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("cards.grid", { filled, goal })}
      style={{ maxWidth }}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      <View aria-hidden className={`flex-row flex-wrap ${dense ? "-m-0.5" : "-m-[5px]"}`}>
        {Array.from({ length: goal }, (_, index) => (
          <View
            key={index}
            className={dense ? "p-0.5" : "p-[5px]"}
            style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}
          >
            {stampAt(index + 1)}
          </View>
        ))}
      </View>
    </View>
  );
}

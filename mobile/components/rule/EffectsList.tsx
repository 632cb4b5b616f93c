import type { RuleEffects } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Text from "@/components/ui/Text";

import { cardCount, effectsInNumbers } from "./ruleChange";

interface EffectsListProps {
  sentences: string[];
  /** Left out until the cards have been counted. */
  effects: RuleEffects | undefined;
  pointsPerStamp: number | null;
}

/** What a change of rule does to existing cards, in words and in the store's own numbers. */
export default function EffectsList({ sentences, effects, pointsPerStamp }: EffectsListProps) {
  const { t } = useTranslation();
  const gaining = effects?.cardsGaining ?? 0;
  const figures = effects ? effectsInNumbers(effects, pointsPerStamp) : [];
  return (
    <>
      {sentences.map((sentence) => (
        <Text key={sentence}>{sentence}</Text>
      ))}
      {effects && (figures.length > 0 || gaining === 0) && (
        <View className="gap-2 rounded-2xl bg-ground p-4">
          {figures.map((line) => (
            <Text key={line} variant="strong">
              {line}
            </Text>
          ))}
          {gaining === 0 && <Text color="muted">{t("ruleEditor.count.noneGaining")}</Text>}
        </View>
      )}
      {gaining > 0 && (
        <Banner
          tone="warn"
          icon="gift-outline"
          message={t("ruleEditor.count.gaining", { cards: cardCount(gaining) })}
        />
      )}
    </>
  );
}

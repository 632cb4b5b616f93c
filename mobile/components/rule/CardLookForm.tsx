import { cardColors, cardLook, stampIcons } from "@store-stamp/contract/loyalty/look";
import { type RuleNow, setCardLook } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { blankCard } from "@store-stamp/contract/loyalty/terms";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import CardMark from "@/components/cards/CardMark";
import { cardStyle } from "@/components/cards/cardStyle";
import StampGrid from "@/components/cards/StampGrid";
import EditScreen from "@/components/form/EditScreen";
import { ruleSummary } from "@/components/keypad/keypadText";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useEditForm } from "@/hooks/form/useEditForm";
import { useFormField } from "@/hooks/form/useFormField";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { useOwnStoreId } from "@/store/session";
import { formatPoints } from "@/utils/format";

import SwatchSelector from "./SwatchSelector";

const samplePoints = 3_200;

interface CardLookFormProps {
  rule: RuleNow;
}

export default function CardLookForm({ rule }: CardLookFormProps) {
  const { t } = useTranslation("translation", { keyPrefix: "cardLook" });
  const params = { storeId: useOwnStoreId() };
  const store = useOwnStore().data;
  const labels = { color: t("color"), icon: t("icon") };
  const words = {
    color: (color: RuleNow["look"]["color"]) => t(`colors.${color}`),
    icon: (icon: RuleNow["look"]["icon"]) => t(`icons.${icon ?? "byCategory"}`),
  };
  const edit = useEditForm({
    ...{ schema: cardLook, labels, words, saved: rule.look, label: t("title") },
    change: { endpoint: setCardLook, input: (body) => ({ params, body }) },
  });
  const color = useFormField({ control: edit.control, name: "color" });
  const icon = useFormField({ control: edit.control, name: "icon" });
  const styleWith = (change: Partial<RuleNow["look"]>) =>
    cardStyle({ color: color.value, icon: icon.value, ...change }, store?.category);
  const [look, card] = [styleWith({}), blankCard(rule)];

  return (
    <EditScreen stays title={t("title")} list="/staff/store" edit={edit}>
      <Card>
        <View className="flex-row items-center gap-3">
          <CardMark look={look} />
          <View className="flex-1">
            <Text variant="strong">{store?.name}</Text>
            <Text variant="caption">{ruleSummary(rule)}</Text>
          </View>
        </View>
        {rule.type === "stamp" ? (
          <StampGrid card={{ ...card, balance: Math.ceil(card.threshold * 0.6) }} look={look} />
        ) : (
          <Text variant="figure" color={look.color}>
            {formatPoints(samplePoints)}
          </Text>
        )}
      </Card>
      <SwatchSelector
        label={labels.color}
        options={cardColors.map((value) => ({
          ...{ value, label: words.color(value) },
          look: styleWith({ color: value }),
        }))}
        value={color.value}
        onChange={color.onChange}
      />
      <SwatchSelector
        label={labels.icon}
        options={[null, ...stampIcons].map((value) => ({
          ...{ value, label: words.icon(value) },
          look: styleWith({ icon: value }),
        }))}
        value={icon.value}
        onChange={icon.onChange}
      />
    </EditScreen>
  );
}

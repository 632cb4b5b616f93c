import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import type { EditState } from "@/hooks/form/useEditForm";

interface ClashSheetProps {
  clashes: EditState["clashes"];
  onChoose: EditState["choose"];
}

/** Asks which to keep, where someone else has changed a field that this person also changed. */
export default function ClashSheet({ clashes, onChoose }: ClashSheetProps) {
  const { t } = useTranslation("translation", { keyPrefix: "forms.clash" });
  return (
    <Sheet
      open={clashes.length > 0}
      title={t("title")}
      subtitle={t("help")}
      onClose={() => onChoose("later")}
      footer={
        <>
          <Button variant="secondary" label={t("keepTheirs")} onPress={() => onChoose("theirs")} />
          <Button label={t("saveMine")} onPress={() => onChoose("mine")} />
        </>
      }
    >
      {clashes.map((clash) => (
        <View key={clash.label} className="gap-2 rounded-2xl bg-fill p-4">
          <Text variant="strong">{clash.label}</Text>
          {clash.theirs !== null &&
            (["theirs", "mine"] as const).map((side) => (
              <View key={side}>
                <Text variant="caption">{t(side)}</Text>
                <Text>{clash[side] || t("blank")}</Text>
              </View>
            ))}
        </View>
      ))}
    </Sheet>
  );
}

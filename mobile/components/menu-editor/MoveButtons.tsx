import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import IconButton from "@/components/ui/IconButton";

interface MoveButtonsProps {
  name: string;
  value: string;
  /** The list that holds `value`, in order. */
  among: string[];
  /** Its place on screen, where that has yet to follow. */
  shownAt: number;
  /** Gets the two neighbours in their new order. */
  onSwap: (pair: string[]) => void;
}

export default function MoveButtons({ name, value, among, shownAt, onSwap }: MoveButtonsProps) {
  const { t } = useTranslation();
  const index = among.indexOf(value);
  const [above, below] = [among[index - 1], among[index + 1]];
  return (
    <View className="flex-row items-center gap-2">
      {index !== shownAt && (
        <Badge
          className="absolute right-full mr-2"
          label={`${index < shownAt ? "↑" : "↓"} ${Math.abs(index - shownAt)}`}
        />
      )}
      <IconButton
        repeats
        icon="arrow-up"
        label={t("menu.editor.moveUp", { name })}
        disabled={!above}
        onPress={() => above && onSwap([value, above])}
      />
      <IconButton
        repeats
        icon="arrow-down"
        label={t("menu.editor.moveDown", { name })}
        disabled={!below}
        onPress={() => below && onSwap([below, value])}
      />
    </View>
  );
}

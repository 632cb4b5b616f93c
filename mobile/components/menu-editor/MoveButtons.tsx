import { useTranslation } from "react-i18next";

import IconButton from "@/components/ui/IconButton";

interface MoveButtonsProps {
  name: string;
  value: string;
  /** The list that holds `value`, in order. */
  among: string[];
  /** Gets the two neighbours in their new order. */
  onSwap: (pair: string[]) => void;
}

export default function MoveButtons({ name, value, among, onSwap }: MoveButtonsProps) {
  const { t } = useTranslation();
  const index = among.indexOf(value);
  const [above, below] = [among[index - 1], among[index + 1]];
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={t("menu.editor.moveUp", { name })}
        disabled={!above}
        onPress={() => above && onSwap([value, above])}
      />
      <IconButton
        icon="arrow-down"
        label={t("menu.editor.moveDown", { name })}
        disabled={!below}
        onPress={() => below && onSwap([below, value])}
      />
    </>
  );
}

import type { importMenu } from "@store-stamp/contract/imports/menuEndpoints";
import { groupDigits } from "@store-stamp/contract/language";
import { maxMenuItems } from "@store-stamp/contract/menu/item";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import TextField from "@/components/ui/TextField";
import type { Drafting } from "@/hooks/imports/useImportDraft";
import { saveFile } from "@/utils/saveFile";
import { textFile } from "@/utils/textFile";

import FileField from "./FileField";
import ReadingState from "./ReadingState";

interface MenuSourceCardProps {
  drafting: Drafting<typeof importMenu>;
  pasted: string;
  onPaste: (text: string) => void;
}

/** A file, where the platform opens files, or pasted rows. */
export default function MenuSourceCard({ drafting, pasted, onPaste }: MenuSourceCardProps) {
  const { t } = useTranslation();
  const { draft } = drafting;
  const pastedName = t("imports.menu.pasted");
  const fileName = draft?.file.name === pastedName ? undefined : draft?.file.name;
  return (
    <Card>
      {!draft && <Text color="muted">{t("imports.menu.intro")}</Text>}
      {saveFile && (
        <FileField
          chosenName={fileName}
          limits={t("imports.menu.limits", { amount: groupDigits(maxMenuItems) })}
          onChoose={drafting.chooseFile}
        />
      )}
      {!fileName && (
        <TextField
          multiline
          label={t("imports.menu.paste")}
          placeholder={t("imports.menu.pasteExample")}
          hint={t("imports.menu.pasteHelp")}
          value={pasted}
          onChangeText={(text) => {
            onPaste(text);
            drafting.clear();
          }}
        />
      )}
      {!draft && (
        <Button
          variant="soft"
          size="medium"
          label={t("imports.preview")}
          disabled={!pasted.trim()}
          onPress={() => drafting.chooseFile(textFile(pasted, pastedName))}
        />
      )}
      <ReadingState {...drafting} />
    </Card>
  );
}

import { maxImportBytes } from "@store-stamp/contract/imports/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Row from "@/components/ui/Row";

import type { FileFieldProps } from "./FileField";

/** A browser refuses to send a file that has been saved again since it was chosen. */
async function copyOf(file: File): Promise<File> {
  return new File([await file.slice(0, maxImportBytes + 1).arrayBuffer()], file.name);
}

/** The browser's own field lies unseen over the tile, and so takes clicks, keys and drops. */
export default function FileField({ chosenName, limits, onChoose }: FileFieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const look = focused ? "border-brand bg-brand-soft" : "border-dashed border-outline";
  return (
    <View className={`rounded-2xl border-2 px-3.5 py-1 ${look}`}>
      <Row
        icon={chosenName ? "document-text-outline" : "cloud-upload-outline"}
        title={chosenName ?? t("imports.chooseFile")}
        subtitle={chosenName ? t("imports.chooseAnother") : limits}
      />
      <input
        type="file"
        accept=".xlsx,.csv,.tsv,.txt"
        title=""
        aria-label={t("imports.chooseFile")}
        className="absolute inset-0 h-full w-full cursor-pointer opacity-0"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onChange={({ target }) => {
          const file = target.files?.[0];
          // Emptied, so that the same file can be chosen again once it is fixed.
          target.value = "";
          if (file) void copyOf(file).then(onChoose, () => onChoose(file));
        }}
      />
    </View>
  );
}

import { maxSearchLength } from "@store-stamp/contract/stores/directoryEndpoints";
import { useTranslation } from "react-i18next";

import TextField from "@/components/ui/TextField";

interface SearchFieldProps {
  value: string;
  onChange: (typed: string) => void;
}

export default function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      icon="search"
      label={t("directory.search")}
      placeholder={t("directory.search")}
      value={value}
      onChangeText={onChange}
      maxLength={maxSearchLength}
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}

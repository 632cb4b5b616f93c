import { useTranslation } from "react-i18next";

import TextField from "@/components/ui/TextField";

interface MenuSearchFieldProps {
  value: string;
  onChange: (typed: string) => void;
  autoFocus?: boolean;
}

export default function MenuSearchField({ value, onChange, autoFocus }: MenuSearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      label={t("menu.search")}
      placeholder={t("menu.searchHint")}
      icon="search"
      enterKeyHint="search"
      autoCorrect={false}
      autoFocus={autoFocus}
      maxLength={60}
      value={value}
      onChangeText={onChange}
    />
  );
}

import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { colors } from "@/constants/colors";

export default function Spinner() {
  const { t } = useTranslation();
  return (
    <View className="items-center py-10">
      <ActivityIndicator
        size="large"
        color={colors["brand-bright"]}
        aria-label={t("common.loading")}
      />
    </View>
  );
}

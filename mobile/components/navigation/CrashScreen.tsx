import { reloadAppAsync } from "expo";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";

/** Shown when a screen throws, or its code could not be fetched. */
export default function CrashScreen() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-ground">
      <EmptyState
        tone="warn"
        icon="alert-circle-outline"
        title={t("common.crashed")}
        message={t("common.crashedHelp")}
      >
        <Button label={t("common.retry")} onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </View>
  );
}

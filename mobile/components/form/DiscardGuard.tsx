import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/components/ui/ConfirmSheet";

interface DiscardGuardProps {
  /** There are unsaved changes. Keep it false from the start of a save that leaves the screen. */
  when: boolean;
}

/** Asks before Back, or a swipe, throws away what was typed. */
export default function DiscardGuard({ when }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      destructive
      open={leaving !== null}
      title={t("common.discard.title")}
      message={t("common.discard.help")}
      confirmLabel={t("common.discard.confirm")}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}

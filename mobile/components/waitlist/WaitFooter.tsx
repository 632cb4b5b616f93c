import type { Wait } from "@store-stamp/contract/waitlist/wait";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import { useWaitAction } from "@/hooks/waitlist/useWaitAction";

interface WaitFooterProps {
  wait: Wait;
}

export default function WaitFooter({ wait }: WaitFooterProps) {
  const { t } = useTranslation();
  const answer = useWaitAction("answer", wait.id);
  if (wait.state === "cancelled" || wait.state === "noshow") {
    return (
      <Button label={t("wait.openStore")} onPress={() => router.push(`/store/${wait.storeId}`)} />
    );
  }
  const owesAnswer = wait.state === "called" && !wait.onMyWay && wait.viewer === "party";
  return (
    <>
      {owesAnswer && (
        <>
          <Banner tone="danger" message={answer.error?.message} />
          <Button
            icon="walk-outline"
            label={t("wait.call.onMyWay")}
            loading={answer.isPending}
            onPress={() => answer.run(wait)}
          />
        </>
      )}
      <Button
        icon="book-outline"
        variant={owesAnswer ? "secondary" : "primary"}
        label={t("wait.openMenu")}
        onPress={() => router.push(`/wait/${wait.id}/menu`)}
      />
    </>
  );
}

import { updateStore } from "@store-stamp/contract/stores/endpoints";
import { hasHours } from "@store-stamp/contract/stores/wording";
import type { Board } from "@store-stamp/contract/waitlist/line";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { useOwnStoreId } from "@/store/session";

import type { BoardView } from "./boardViews";

interface EmptyBoardProps {
  board: Board;
  view: BoardView["value"];
}

/** Says why there is nobody, and leads a new store to its hours and then to the switch. */
export default function EmptyBoard({ board, view }: EmptyBoardProps) {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();
  const store = useOwnStore().data;
  const turnOn = useApiMutation(updateStore);
  const texts = (kind: "hours" | "off" | "closed" | "all" | "ended") => ({
    title: t(`board.empty.${kind}`),
    message: t(`board.empty.${kind}Help`),
  });

  if (view === "ended") return <EmptyState icon="checkmark-done-outline" {...texts("ended")} />;
  if (board.active.length > 0)
    return <EmptyState icon="people-outline" title={t("board.empty.size")} />;

  const hasNoHours = store && !hasHours(store);
  if (hasNoHours || board.state === "closed") {
    const kind = hasNoHours ? "hours" : "closed";
    return (
      <EmptyState icon="time-outline" {...texts(kind)}>
        <Button
          variant={hasNoHours ? "primary" : "secondary"}
          label={t(`board.empty.${kind}Action`)}
          onPress={() => router.push("/staff/hours")}
        />
      </EmptyState>
    );
  }
  if (board.state !== "off") return <EmptyState icon="people-outline" {...texts("all")} />;
  return (
    <EmptyState icon="people-outline" {...texts("off")}>
      <Banner tone="danger" message={turnOn.error?.message} />
      <Button
        label={t("board.empty.offAction")}
        loading={turnOn.isPending}
        onPress={() =>
          turnOn.mutate({ params: { storeId }, body: { services: { waitlist: true } } })
        }
      />
    </EmptyState>
  );
}

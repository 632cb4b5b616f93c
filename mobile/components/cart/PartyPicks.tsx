import { getCart, markCartSeen } from "@store-stamp/contract/menu/cartEndpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import PrintTicketButton from "@/components/kitchen/PrintTicketButton";
import Badge from "@/components/ui/Badge";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import QueryState from "@/components/ui/QueryState";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { formatTime } from "@/utils/format";

import LineList from "./LineList";
import OrderBadge from "./OrderBadge";
import Total from "./Total";

interface PartyPicksProps {
  waitId: string;
}

/** A party's picks as its host reads them, for a card or a sheet. Key it by the wait. */
export default function PartyPicks({ waitId }: PartyPicksProps) {
  const { t } = useTranslation();
  const params = { id: waitId };
  const query = useApiQuery(getCart, { params }, { poll: true });
  const markSeen = useApiMutation(markCartSeen);
  return (
    <QueryState compact query={query}>
      {(cart) => {
        const { items, note, total, version, unseen, changedAt, partySize, state, done } = cart;
        const party = t("cart.host.party", { count: partySize });
        return (
          <>
            <View className="-mt-2 flex-row items-center gap-2">
              <Text variant="caption" className="flex-1">
                {changedAt
                  ? t("cart.host.changedAt", { party, time: formatTime(changedAt) })
                  : party}
              </Text>
              {done && state === "open" && <Badge label={t("kitchen.done")} />}
              <OrderBadge state={state} />
            </View>
            <Banner tone="warn" message={note && t("cart.noteIs", { note })} />
            {items.length > 0 ? (
              <LineList lines={items} />
            ) : (
              <Text color="muted">{t("cart.host.none")}</Text>
            )}
            {items.length > 0 && (
              <View className="border-t border-dashed border-outline pt-3">
                <Total total={total} />
              </View>
            )}
            <Banner tone="danger" message={markSeen.error?.message} />
            <View className="flex-row flex-wrap gap-2 web:empty:hidden">
              {(items.length > 0 || note !== "") && (
                <PrintTicketButton party={cart} className="grow" />
              )}
              {unseen && (
                <Button
                  className="grow"
                  variant="secondary"
                  size="medium"
                  label={t("cart.host.seen")}
                  loading={markSeen.isPending}
                  onPress={() => markSeen.mutate({ params, body: { version } })}
                />
              )}
            </View>
          </>
        );
      }}
    </QueryState>
  );
}

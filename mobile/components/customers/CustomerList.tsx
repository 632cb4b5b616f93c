import { type CustomerSummary, searchCustomers } from "@store-stamp/contract/loyalty/regular";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cardProgress } from "@/components/keypad/keypadText";
import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import Row from "@/components/ui/Row";
import Text from "@/components/ui/Text";
import TextField from "@/components/ui/TextField";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useOwnStoreId, useUser } from "@/store/session";
import { phoneFormat, wholePhone } from "@/utils/digitFormats";
import { formatDay } from "@/utils/format";

import CustomerFilters, { type Filters } from "./CustomerFilters";
import { customerName } from "./customerName";
import OwnerShortcuts from "./OwnerShortcuts";

export default function CustomerList() {
  const { t } = useTranslation();
  const isOwner = useUser()?.isOwner;
  const [typed, setTyped] = useState("");
  const [filters, setFilters] = useState<Filters>({ sort: "newest" });
  const words = /\p{L}/u.test(typed) ? typed.trim() : undefined;
  const read = !words && phoneFormat.read(typed);
  const digits = read ? (wholePhone(read) ?? read) : undefined;
  const isSearch = Boolean(digits ?? words);
  const body = isSearch ? { digits, words } : filters;
  const customers = useApiPages(
    searchCustomers,
    { params: { storeId: useOwnStoreId() }, body },
    { keepPrevious: true },
  );
  const state = isSearch ? "noMatch" : filters.awayDays ? "noneAway" : "none";
  const title = filters.awayDays
    ? t("customers.away", { count: filters.awayDays })
    : t("customers.all");

  const factsOf = ({ visits, lastVisitDay, createdAt }: CustomerSummary) =>
    [
      visits > 0 && t("customers.visits", { count: visits }),
      lastVisitDay
        ? t("keypad.lastVisit", { day: formatDay(lastVisitDay) })
        : t("customers.since", { day: formatDay(seoulDay(createdAt)) }),
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <>
      <View className="flex-row items-start gap-2">
        <TextField
          className="flex-1"
          hideLabel
          icon="search"
          label={t("customers.search")}
          placeholder={t("customers.searchHelp")}
          hint={typed && !isSearch ? t("customers.incomplete") : undefined}
          autoComplete="off"
          maxLength={40}
          value={typed}
          onChangeText={setTyped}
        />
        {!typed && <CustomerFilters value={filters} onChange={setFilters} />}
      </View>
      <PagedList
        // A new search or order starts at the top, with its rows in the order that they are read out.
        key={JSON.stringify([body, customers.isPlaceholderData])}
        inCard={
          isSearch ? t("customers.matches") : `${title} · ${t(`customers.orders.${filters.sort}`)}`
        }
        query={customers}
        header={isOwner && !typed && <OwnerShortcuts />}
        renderItem={(customer) => (
          <Row
            title={customerName(customer)}
            subtitle={factsOf(customer)}
            trailing={
              <Text variant="strong" color="brand" className="text-right">
                {customer.cards.map(cardProgress).join("\n")}
              </Text>
            }
            onPress={() => router.push(`/staff/customer/${customer.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={isSearch ? "search" : "people-outline"}
            title={t(`customers.${state}`)}
            message={t(
              isOwner && state === "none" ? "customers.noneHelpOwner" : `customers.${state}Help`,
            )}
          />
        }
      />
    </>
  );
}

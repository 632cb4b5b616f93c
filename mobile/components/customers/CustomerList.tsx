import { searchCustomers } from "@store-stamp/contract/loyalty/counterEndpoints";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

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

import OwnerShortcuts from "./OwnerShortcuts";

export default function CustomerList() {
  const { t } = useTranslation();
  const isOwner = useUser()?.isOwner;
  const [typed, setTyped] = useState("");
  const read = phoneFormat.read(typed);
  const digits = read ? (wholePhone(read) ?? read) : undefined;
  const customers = useApiPages(
    searchCustomers,
    { params: { storeId: useOwnStoreId() }, body: { digits } },
    { keepPrevious: true },
  );
  const state = digits ? "noMatch" : "none";

  return (
    <>
      <TextField
        hideLabel
        icon="search"
        label={t("customers.search")}
        placeholder={t("customers.searchHelp")}
        hint={typed && !digits ? t("customers.incomplete") : undefined}
        inputMode="tel"
        autoComplete="off"
        maxLength={20}
        value={typed}
        onChangeText={setTyped}
      />
      <PagedList
        inCard={t(digits ? "customers.matches" : "customers.newest")}
        query={customers}
        header={isOwner && !typed && <OwnerShortcuts />}
        renderItem={({ id, maskedPhone, createdAt, cards }) => (
          <Row
            title={maskedPhone}
            subtitle={t("customers.since", { day: formatDay(seoulDay(createdAt)) })}
            trailing={
              <Text variant="strong" color="brand" className="text-right">
                {cards.map(cardProgress).join("\n")}
              </Text>
            }
            onPress={() => router.push(`/staff/customer/${id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={digits ? "search" : "people-outline"}
            title={t(`customers.${state}`)}
            message={t(isOwner && !digits ? "customers.noneHelpOwner" : `customers.${state}Help`)}
          />
        }
      />
    </>
  );
}

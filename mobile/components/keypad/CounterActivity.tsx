import { type CounterEntry, getCounter } from "@store-stamp/contract/loyalty/counterEndpoints";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import CounterCouponsEntry from "@/components/coupons/CounterCouponsEntry";
import CounterTabletCard from "@/components/devices/CounterTabletCard";
import ServingCard from "@/components/devices/ServingCard";
import UndoSheet from "@/components/customers/UndoSheet";
import QueryState from "@/components/ui/QueryState";
import RowsCard from "@/components/ui/RowsCard";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useUser } from "@/store/session";

import RecentRow from "./RecentRow";
import WaitingVouchersCard from "./WaitingVouchersCard";

/** What has happened at the store's counters. It keeps itself fresh, and typing never redraws it. */
export default memo(function CounterActivity() {
  const { t } = useTranslation();
  const isOwner = useUser()?.isOwner;
  const counter = useApiQuery(getCounter, {}, { poll: true });
  const [undoing, setUndoing] = useState<CounterEntry | null>(null);

  return (
    <>
      <ServingCard />
      <CounterTabletCard />
      <CounterCouponsEntry />
      <QueryState compact query={counter}>
        {({ recent, waitingVouchers, now }) => {
          const canUndo = ({ id, kind, undone, erased, undoableUntil }: CounterEntry) =>
            !undone &&
            !erased &&
            now < undoableUntil &&
            (kind === "earn" || isOwner || waitingVouchers.some((voucher) => voucher.id === id));
          return (
            <>
              <WaitingVouchersCard vouchers={waitingVouchers} />
              <RowsCard title={t("keypad.recent")}>
                {recent.length === 0 && (
                  <Text color="muted" className="py-4">
                    {t("keypad.noRecent")}
                  </Text>
                )}
                {recent.map((entry) => (
                  <RecentRow
                    key={entry.id}
                    entry={entry}
                    onUndo={canUndo(entry) ? () => setUndoing(entry) : undefined}
                  />
                ))}
              </RowsCard>
            </>
          );
        }}
      </QueryState>
      {undoing && <UndoSheet entry={undoing} onClose={() => setUndoing(null)} />}
    </>
  );
});

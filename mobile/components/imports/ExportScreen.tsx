import { exportCustomers, exportLedger } from "@store-stamp/contract/imports/endpoints";
import { useTranslation } from "react-i18next";

import OwnerScreen from "@/components/staff/OwnerScreen";
import Banner from "@/components/ui/Banner";
import QueryState from "@/components/ui/QueryState";
import RowsCard from "@/components/ui/RowsCard";
import { useCardTypes } from "@/hooks/imports/useCardTypes";
import { saveFile } from "@/utils/saveFile";

import BrowserOnlyBanner from "./BrowserOnlyBanner";
import ExportRow from "./ExportRow";

export default function ExportScreen() {
  const { t } = useTranslation();
  const cardTypes = useCardTypes();
  return (
    <OwnerScreen title={t("imports.exportTitle")}>
      {saveFile === null ? (
        <BrowserOnlyBanner />
      ) : (
        <QueryState query={cardTypes}>
          {({ types }) => (
            <RowsCard>
              {types.map((type) => (
                <ExportRow
                  key={type}
                  endpoint={exportCustomers}
                  type={type}
                  icon="people-outline"
                  title={t("imports.exportCustomers", { type: t(`report.types.${type}`) })}
                  subtitle={t("imports.exportCustomersHelp")}
                />
              ))}
              <ExportRow
                endpoint={exportLedger}
                icon="receipt-outline"
                title={t("imports.exportLedger")}
                subtitle={t("imports.exportLedgerHelp")}
              />
            </RowsCard>
          )}
        </QueryState>
      )}
      <Banner tone="neutral" icon="lock-closed-outline" message={t("imports.exportPrivacy")} />
    </OwnerScreen>
  );
}

import { updateStore } from "@store-stamp/contract/stores/endpoints";
import type { Services, Store } from "@store-stamp/contract/stores/store";
import { serviceWords } from "@store-stamp/contract/stores/wording";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import RowsCard from "@/components/ui/RowsCard";
import ToggleRow from "@/components/ui/ToggleRow";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useServerInfo } from "@/hooks/api/useServerInfo";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";
import { useLanguage } from "@/hooks/ui/useLanguage";

const switches = [
  { service: "stamps", icon: "albums-outline" },
  { service: "waitlist", icon: "time-outline" },
  { service: "order", icon: "receipt-outline" },
  { service: "coupons", icon: "ticket-outline" },
] as const;

interface ServiceSwitchesProps {
  store: Store;
}

/** Each switch saves as it is turned. */
export default function ServiceSwitches({ store }: ServiceSwitchesProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const server = useServerInfo();
  const params = { storeId: store.id };
  const save = useApiMutation(updateStore);
  const underWay = useWritesUnderWay(updateStore).map(({ input }) => input.body?.services);
  const services = underWay.reduce<Services>((all, one) => ({ ...all, ...one }), store.services);

  return (
    <>
      <RowsCard>
        {switches.map(({ service, icon }) => {
          const isComing = service === "order" && server?.canTakePayments === false;
          return (
            <ToggleRow
              key={service}
              icon={icon}
              title={serviceWords[service][language]}
              subtitle={t(
                isComing ? "running.services.comingSoon" : `running.services.${service}Help`,
              )}
              value={services[service]}
              disabled={isComing && !services.order}
              onChange={(isOn) =>
                save.mutate(
                  { params, body: { services: { [service]: isOn } } },
                  { label: serviceWords[service][language] },
                )
              }
            />
          );
        })}
      </RowsCard>
      <Banner tone="danger" message={save.error?.message} />
      {services.waitlist && server?.publicUrl === null && (
        <Banner tone="warn" message={t("board.add.noLinks")} />
      )}
    </>
  );
}

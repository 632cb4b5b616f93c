import { getServing, setServing } from "@store-stamp/contract/devices/endpoints";
import { useTranslation } from "react-i18next";

import { employeeName } from "@/components/team/employeeName";
import Card from "@/components/ui/Card";
import PillSelector from "@/components/ui/PillSelector";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";
import { useDevice } from "@/store/session";

const checkEveryMs = 30_000;

/** On a staff device: whom the report credits. */
export default function ServingCard() {
  const { t } = useTranslation();
  const serving = useApiQuery(getServing, useDevice() && {}, { poll: checkEveryMs }).data;
  const choose = useApiMutation(setServing);
  const [underWay] = useWritesUnderWay(setServing).slice(-1);
  if (!serving || serving.employees.length < 2) return null;

  const chosenId = underWay ? underWay.input.body.employeeId : serving.employeeId;
  const options = serving.employees
    .map((employee) => ({ value: employee.id, label: employeeName(employee) }))
    .sort((one, other) => one.label.localeCompare(other.label));
  return (
    <Card title={t("devices.serving")}>
      <PillSelector
        role="radio"
        layout="wrap"
        label={t("devices.serving")}
        options={options}
        value={chosenId}
        onChange={(employeeId) =>
          choose.mutate({ body: { employeeId } }, { label: t("devices.serving") })
        }
      />
    </Card>
  );
}

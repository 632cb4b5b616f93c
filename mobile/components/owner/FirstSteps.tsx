import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import OwnerScreen from "@/components/staff/OwnerScreen";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import ProgressBar from "@/components/ui/ProgressBar";
import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Text from "@/components/ui/Text";
import { useFirstSteps } from "@/hooks/store/useFirstSteps";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { usePreferences } from "@/store/preferences";

export default function FirstSteps() {
  const { t } = useTranslation();
  const { query, steps, progress } = useFirstSteps();
  const givesStamps = useOwnStore().data?.services.stamps !== false;
  const open = () => router.dismissTo(givesStamps ? "/staff" : "/staff/waitlist");

  function putAway() {
    usePreferences.setState({ hidesFirstSteps: true });
    open();
  }

  return (
    <OwnerScreen
      title={t("owner.steps.title")}
      footer={
        <Button
          label={t("owner.steps.open")}
          onPress={progress.done === progress.all ? putAway : open}
        />
      }
    >
      <Text color="muted">{t("owner.steps.help")}</Text>
      <QueryState query={query}>
        {() => (
          <>
            <ProgressBar
              fraction={progress.done / progress.all}
              label={t("owner.steps.progress", progress)}
            />
            <RowsCard>
              {steps.map(({ name, icon, href, isDone }) => (
                <Row
                  key={name}
                  icon={isDone ? "checkmark" : icon}
                  tone={isDone ? "brand" : "neutral"}
                  title={t(`owner.steps.${name}`)}
                  subtitle={isDone ? undefined : t(`owner.steps.${name}Help`)}
                  trailing={isDone && <Badge label={t("owner.steps.done")} />}
                  onPress={() => router.push(href)}
                />
              ))}
            </RowsCard>
            <Button variant="ghost" size="small" label={t("owner.steps.hide")} onPress={putAway} />
          </>
        )}
      </QueryState>
    </OwnerScreen>
  );
}

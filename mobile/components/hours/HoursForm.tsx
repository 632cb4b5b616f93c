import { day as daySchema } from "@store-stamp/contract/http/fields";
import { explainInput, problemText } from "@store-stamp/contract/http/inputProblems";
import { updateStore } from "@store-stamp/contract/stores/endpoints";
import { type Weekday, businessDayAt, weekdays } from "@store-stamp/contract/stores/hours";
import type { Store } from "@store-stamp/contract/stores/store";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import DiscardGuard from "@/components/form/DiscardGuard";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { goBack } from "@/utils/goBack";
import { completeTypedDay } from "@/utils/typedMoments";

import DatesOffCard from "./DatesOffCard";
import DayHoursCard from "./DayHoursCard";
import { checkHours } from "./hoursDraft";

const usualDay = { open: "11:00", close: "21:00" };

interface HoursFormProps {
  store: Store;
}

export default function HoursForm({ store }: HoursFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [today] = useState(() => businessDayAt(store, new Date()));
  const [first] = useState(() => ({
    hours: store.hours,
    datesOff: store.datesOff.filter((date) => date >= today),
    typedDate: "",
  }));
  const [draft, setDraft] = useState(first);
  const change = (part: Partial<typeof first>) => setDraft((before) => ({ ...before, ...part }));
  const [triedToSave, setTriedToSave] = useState(false);
  const [dateProblem, setDateProblem] = useState<string>();
  const save = useApiMutation(updateStore, { onSuccess: () => goBack("/staff/store") });

  const { hours, problems } = checkHours(draft.hours);
  const problemAt = (path: string) => {
    const message = triedToSave ? problems.get(path) : undefined;
    return message && problemText(message, language);
  };

  function toggleDay(day: Weekday, isOpen: boolean) {
    const { [day]: _closed, ...others } = draft.hours;
    const like = store.hours[day] ?? Object.values(others)[0] ?? usualDay;
    change({ hours: isOpen ? { ...others, [day]: like } : others });
  }

  /** Moves the typed date into the list and gives the list, or shows why it cannot. */
  function addTypedDate(): string[] | null {
    const date = completeTypedDay(draft.typedDate);
    const problem = !daySchema.safeParse(date).success
      ? explainInput(daySchema, date)[language]
      : date < today
        ? t("running.datesOff.past")
        : undefined;
    setDateProblem(problem);
    if (problem) return null;
    const datesOff = [...new Set([...draft.datesOff, date])].sort();
    change({ datesOff, typedDate: "" });
    return datesOff;
  }

  function submit() {
    setTriedToSave(true);
    const datesOff = draft.typedDate.trim() ? addTypedDate() : draft.datesOff;
    if (datesOff && problems.size === 0)
      save.mutate({ params: { storeId: store.id }, body: { hours, datesOff } });
  }

  const needsFixing = triedToSave && (problems.size > 0 || dateProblem);
  return (
    <Screen
      header={<BackHeader title={t("running.hours.title")} fallback="/staff/store" />}
      footer={
        <>
          <Banner
            tone="danger"
            message={needsFixing ? t("running.hours.fix") : save.error?.message}
          />
          <Button label={t("common.save")} loading={save.isPending} onPress={submit} />
        </>
      }
    >
      <Text variant="caption">{t("running.hours.rule")}</Text>
      {weekdays.map((day) => (
        <DayHoursCard
          key={day}
          day={day}
          today={draft.hours[day]}
          problemAt={problemAt}
          onToggle={(isOpen) => toggleDay(day, isOpen)}
          onChange={(times) => change({ hours: { ...draft.hours, [day]: times } })}
          onCopy={(times) =>
            change({ hours: Object.fromEntries(weekdays.map((each) => [each, times])) })
          }
        />
      ))}
      <DatesOffCard
        dates={draft.datesOff}
        typed={draft.typedDate}
        example={today}
        error={dateProblem}
        onType={(typedDate) => {
          setDateProblem(undefined);
          change({ typedDate });
        }}
        onAdd={addTypedDate}
        onRemove={(date) => change({ datesOff: draft.datesOff.filter((kept) => kept !== date) })}
      />
      <DiscardGuard
        when={JSON.stringify(draft) !== JSON.stringify(first) && !save.isPending && !save.isSuccess}
      />
    </Screen>
  );
}

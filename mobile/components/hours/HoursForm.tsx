import { day as daySchema } from "@store-stamp/contract/http/fields";
import { explainInput, problemText } from "@store-stamp/contract/http/inputProblems";
import { updateStore } from "@store-stamp/contract/stores/endpoints";
import { type Weekday, businessDayAt, weekdays } from "@store-stamp/contract/stores/hours";
import type { Store } from "@store-stamp/contract/stores/store";
import { openingWords } from "@store-stamp/contract/stores/wording";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import EditScreen from "@/components/form/EditScreen";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Text from "@/components/ui/Text";
import { useEditForm } from "@/hooks/form/useEditForm";
import { useFormField } from "@/hooks/form/useFormField";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useEarlierClosing } from "@/hooks/waitlist/useEarlierClosing";
import { formatDay } from "@/utils/format";
import { completeTypedDay } from "@/utils/typedMoments";

import DatesOffCard from "./DatesOffCard";
import DayHoursCard from "./DayHoursCard";
import { checkHours, hoursForm } from "./hoursDraft";

const usualDay = { open: "11:00", close: "21:00" };

interface HoursFormProps {
  store: Store;
}

export default function HoursForm({ store }: HoursFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [today] = useState(() => businessDayAt(store, new Date()));
  const [typedDate, setTypedDate] = useState("");
  const [dateProblem, setDateProblem] = useState<string>();
  const comingOf = (dates: string[]) => dates.filter((date) => date >= today);
  const edit = useEditForm({
    ...{ schema: hoursForm, saved: store },
    labels: { hours: t("running.hours.title"), datesOff: t("running.datesOff.title") },
    words: {
      hours: (week) =>
        weekdays
          .map((day) => {
            const pause = week[day]?.break;
            const opening = `${t(`running.hours.days.${day}`)} ${openingWords(week[day])[language]}`;
            return pause ? `${opening} (${pause.start}–${pause.end})` : opening;
          })
          .join("\n"),
      datesOff: (dates) =>
        comingOf(dates)
          .map((date) => formatDay(date))
          .join(", "),
    },
    change: { endpoint: updateStore, input: (body) => ({ params: { storeId: store.id }, body }) },
  });
  const { value: hours, onChange: setHours } = useFormField({
    control: edit.control,
    name: "hours",
  });
  const datesOff = useFormField({ control: edit.control, name: "datesOff" });
  const dates = comingOf(datesOff.value);

  const { problems } = checkHours(hours);
  const problemAt = (path: string) => {
    const message = edit.form.formState.isSubmitted ? problems.get(path) : undefined;
    return message && problemText(message, language);
  };

  function toggleDay(day: Weekday, isOpen: boolean) {
    const { [day]: _closed, ...others } = hours;
    const like = store.hours[day] ?? Object.values(others)[0] ?? usualDay;
    setHours(isOpen ? { ...others, [day]: like } : others);
  }

  /** Moves the typed date into the list, or shows why it cannot. */
  function addTypedDate(): boolean {
    const date = completeTypedDay(typedDate);
    const problem = !daySchema.safeParse(date).success
      ? explainInput(daySchema, date)[language]
      : date < today
        ? t("running.datesOff.past")
        : undefined;
    setDateProblem(problem);
    if (problem) return false;
    datesOff.onChange([...new Set([...dates, date])].sort());
    setTypedDate("");
    return true;
  }

  const warningFor = useEarlierClosing(store);
  const [warning, setWarning] = useState<string | null>(null);
  const saveOrAsk = edit.form.handleSubmit(async (next) => {
    const found = await warningFor(next);
    if (found) setWarning(found);
    else edit.save();
  });

  const hasTypedDate = typedDate.trim() !== "";
  const withTypedDate = {
    ...edit,
    isDirty: edit.isDirty || hasTypedDate,
    isSaved: edit.isSaved && !hasTypedDate,
    hasErrors: edit.hasErrors || dateProblem !== undefined,
    save: () => void ((!hasTypedDate || addTypedDate()) && saveOrAsk()),
  };
  return (
    <EditScreen title={t("running.hours.title")} list="/staff/store" edit={withTypedDate}>
      <Text variant="caption">{t("running.hours.rule")}</Text>
      {weekdays.map((day) => (
        <DayHoursCard
          key={day}
          day={day}
          today={hours[day]}
          problemAt={problemAt}
          onToggle={(isOpen) => toggleDay(day, isOpen)}
          onChange={(times) => setHours({ ...hours, [day]: times })}
          onCopy={(times) => setHours(Object.fromEntries(weekdays.map((each) => [each, times])))}
        />
      ))}
      <DatesOffCard
        dates={dates}
        typed={typedDate}
        example={today}
        error={dateProblem}
        onType={(typed) => {
          setDateProblem(undefined);
          setTypedDate(typed);
        }}
        onAdd={addTypedDate}
        onRemove={(date) => datesOff.onChange(dates.filter((kept) => kept !== date))}
      />
      {warning && (
        <ConfirmSheet
          open
          destructive
          title={t("board.closing.title")}
          message={warning}
          confirmLabel={t("board.closing.confirm")}
          onConfirm={() => {
            setWarning(null);
            edit.save();
          }}
          onClose={() => setWarning(null)}
        />
      )}
    </EditScreen>
  );
}

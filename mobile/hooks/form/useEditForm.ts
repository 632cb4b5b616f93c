import { type Edit, type Fields, sameValue } from "@store-stamp/contract/http/edits";
import type { Endpoint } from "@store-stamp/contract/http/endpoint";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useWatch,
} from "react-hook-form";
import type { z } from "zod";
import { useStore } from "zustand";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import type { ApiError } from "@/services/api/apiError";
import type { InputOf, OutputOf } from "@/services/api/client";
import { editedIn, pickFields } from "@/services/forms/draft";
import { createEditor } from "@/services/forms/editor";
import { awaitsAnswer, findWrite, useWrites } from "@/services/writes/write";

import { useSchemaForm } from "./useSchemaForm";

/** Its body comes from `editOf`, or holds `saw`. */
type EditEndpoint = Endpoint & { body: { shape: { saw: z.ZodType } } };

interface EditFormOptions<Input, Output, Change extends Endpoint, Add extends Endpoint> {
  schema: z.ZodType<Output, Input>;
  /** Every field of the form, by its label. */
  labels: Record<keyof NoInfer<Input>, string>;
  /** Puts a value that is no text or number into words, for the choice between two. */
  words?: { [Field in keyof NoInfer<Output>]?: (value: Required<Output>[Field]) => string };
  /** From `FormLoader` or `useFresh`, and shaped as the writes' replies. Left out for a new thing. */
  saved: (NoInfer<OutputOf<Change>> | NoInfer<Input>) | undefined;
  change: {
    endpoint: Change;
    input: (body: Edit<NoInfer<Output>>, saved: OutputOf<Change>) => NoInfer<InputOf<Change>>;
  };
  add?: {
    endpoint: Add;
    blank: NoInfer<Input>;
    input: (values: NoInfer<Output>) => NoInfer<InputOf<Add>>;
  };
  /** Names the write in the tray. */
  label?: string;
  /** Everything that was typed has been saved. */
  onSaved?: () => void;
}

export interface Clash {
  label: string;
  /** Null where the value cannot be put into words. */
  theirs: string | null;
  mine: string | null;
}

/** What `EditNotices` and a Save button need. */
export interface EditState {
  save: () => void;
  isPending: boolean;
  /** Leaving now would lose something that was typed. */
  isDirty: boolean;
  isSaved: boolean;
  hasErrors: boolean;
  error: ApiError | null;
  clashes: Clash[];
  choose: (side: "mine" | "theirs" | "later") => void;
}

export interface EditForm<Input extends FieldValues, Output> extends EditState {
  form: UseFormReturn<Input, unknown, Output>;
  control: UseFormReturn<Input, unknown, Output>["control"];
}

const isStale = (error: ApiError | null) => error?.code === "changed_meanwhile";

/**
 * The one way to add or change a saved thing. It sends only the edited fields with what the person
 * saw of them, follows other people's changes to the rest, and asks where both changed one field.
 * Draw `EditNotices` with it.
 */
export function useEditForm<
  Input extends FieldValues,
  Output,
  Change extends EditEndpoint,
  Add extends Endpoint = Change,
>(options: EditFormOptions<Input, Output, Change, Add>): EditForm<Input, Output> {
  const { schema, labels, words, change, add, label, onSaved } = options;
  const loaded = options.saved as Fields | undefined;
  const [editor] = useState(() =>
    createEditor(pickFields(loaded ?? add?.blank ?? {}, Object.keys(labels)), loaded),
  );
  const { saved, seen, sent, clashes, isSaved } = useStore(editor.store);
  const form = useSchemaForm(schema, seen as DefaultValues<Input>);
  const typed = useWatch({ control: form.control }) as Fields;

  const outcomes = {
    label,
    sendsCorrections: true,
    onSuccess: (reply: unknown) => editor.onSuccess(reply as Fields),
    onError: (error: ApiError) => editor.onError(isStale(error), loaded),
  };
  const adding = useApiMutation((add?.endpoint ?? change.endpoint) as Add, outcomes);
  const changing = useApiMutation(change.endpoint, outcomes);
  // Both are read, so that either shows its failure here and not in the tray.
  const [addError, changeError] = [adding.error, changing.error];
  const { key, isPending } = saved ? changing : adding;
  const isOpen = () => {
    const write = findWrite(key ?? "");
    return write !== undefined && awaitsAnswer(write);
  };
  const underWay = useWrites(isOpen) ? sent?.typed : undefined;

  useLayoutEffect(() =>
    editor.attach({
      read: form.getValues,
      write: (field, value) =>
        form.setValue(field as Path<Input>, value as never, {
          shouldValidate: form.formState.isSubmitted,
        }),
      validate: (then) => void form.handleSubmit((values) => then(values as Fields))(),
      send(body, current) {
        if (current)
          changing.mutate(change.input(body as never, current as never) as InputOf<Change>);
        else if (add) adding.mutate(add.input(body as Output) as InputOf<Add>);
      },
      awaitsAnswer: isOpen,
    }),
  );

  const lastLoaded = useRef(loaded);
  useEffect(() => {
    if (!loaded || sameValue(loaded, lastLoaded.current)) return;
    lastLoaded.current = loaded;
    editor.onLoaded(loaded);
  }, [editor, loaded]);

  const isDirty = editedIn({ seen: { ...seen, ...underWay }, typed }).length > 0;
  const isDone = isSaved && !isDirty;
  // From an effect, so that `DiscardGuard` has let go by the time that the screen leaves.
  const finish = useEffectEvent(() => onSaved?.());
  useEffect(() => (isDone ? finish() : undefined), [isDone]);

  function inWords(field: string, value: unknown): string | null {
    const say = (words as Record<string, (value: unknown) => string> | undefined)?.[field];
    if (say) return say(value);
    return typeof value === "string" || typeof value === "number" ? String(value) : null;
  }

  return {
    ...{ form, control: form.control, save: editor.save, isPending, isDirty, isSaved: isDone },
    hasErrors: Object.keys(form.formState.errors).length > 0,
    error: addError ?? changeError,
    clashes: clashes.map((field) => ({
      label: labels[field as keyof Input],
      theirs: inWords(field, saved?.[field]),
      mine: inWords(field, typed[field]),
    })),
    choose(side) {
      if (side === "theirs" && isStale(changeError)) changing.reset();
      editor.choose(side);
    },
  };
}

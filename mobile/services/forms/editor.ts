import { type Fields, sameValue } from "@store-stamp/contract/http/edits";
import { createStore } from "zustand";

import { afterSave, catchUp, clashesIn, type Draft, editedIn, pickFields } from "./draft";

/** What an editor needs of its form and of the write queue. */
export interface EditorHost {
  read: () => Fields;
  write: (field: string, value: unknown) => void;
  /** Calls back with the parsed values, or shows the form's errors. */
  validate: (then: (values: Fields) => void) => void;
  /** With nothing `saved` yet, it adds. */
  send: (body: Fields, saved: Fields | undefined) => void;
  awaitsAnswer: () => boolean;
}

interface EditorState {
  /** The latest that the server has said. Nothing, for a thing not yet added. */
  saved?: Fields;
  seen: Fields;
  /** The last save: its request's body, and its fields as they stood in the form. */
  sent?: { body: Fields; typed: Fields };
  /** The fields that the person must choose about. */
  clashes: string[];
  /** The last save went through, and left nothing unsaved. */
  isSaved: boolean;
}

const copyOf = (fields: Fields) => JSON.parse(JSON.stringify(fields)) as Fields;

/** Decides what a form sends, and what becomes of its fields when the server answers. */
export function createEditor(first: Fields, firstSaved?: Fields) {
  const store = createStore<EditorState>(() => ({
    ...{ saved: firstSaved, seen: first },
    ...{ clashes: [], isSaved: false },
  }));
  let host: EditorHost;
  /** The form as it stood at a Save that has yet to be carried out. */
  let owed: Fields | null = null;

  const draft = (): Draft => ({ seen: store.getState().seen, typed: host.read() });

  function show({ seen, typed }: Draft): void {
    for (const field of editedIn({ seen: typed, typed: host.read() }))
      host.write(field, typed[field]);
    store.setState({ seen });
  }

  function send(values: Fields): void {
    const { saved, sent } = store.getState();
    const { seen, typed } = draft();
    owed = null;
    // The answer says what there is to correct: a second request now could add a thing twice.
    if (sent && host.awaitsAnswer()) {
      owed = copyOf(typed);
      return host.send(sent.body, saved);
    }
    const clashes = saved ? clashesIn(draft(), saved) : [];
    const fields = saved ? editedIn(draft()) : Object.keys(seen);
    store.setState({ clashes, isSaved: fields.length === 0 });
    if (clashes.length > 0 || fields.length === 0) return;

    const body = saved ? { ...pickFields(values, fields), saw: pickFields(seen, fields) } : values;
    store.setState({ sent: { body, typed: copyOf(pickFields(typed, fields)) } });
    host.send(body, saved);
  }

  const save = () => host.validate(send);

  const isOwed = () => owed !== null && sameValue(owed, copyOf(host.read()));

  function takeInSaved(): void {
    const { saved, seen } = store.getState();
    // Until the answer comes, this form's own save could pass for someone else's.
    if (!saved || host.awaitsAnswer()) return;
    if (sameValue(pickFields(saved, Object.keys(seen)), seen)) return;
    const savesNow = isOwed();
    show(catchUp(draft(), saved));
    if (savesNow) save();
  }

  return {
    ...{ store, save },
    attach: (current: EditorHost) => void (host = current),

    onLoaded(saved: Fields) {
      store.setState({ saved });
      takeInSaved();
    },

    onSuccess(saved: Fields) {
      const savesNow = isOwed();
      owed = null;
      show(afterSave(draft(), store.getState().sent?.typed ?? {}, saved));
      const isSaved = editedIn(draft()).length === 0;
      store.setState({ saved, isSaved });
      if (savesNow && !isSaved) save();
    },

    /** After a stale save the queue loads the thing again, and `onLoaded` goes on from there. */
    onError(isStale: boolean, loaded?: Fields) {
      if (host.awaitsAnswer()) return;
      if (isStale && loaded) store.setState({ saved: loaded });
      owed = isStale ? copyOf(host.read()) : null;
      takeInSaved();
    },

    /** Settles the clashing fields, and goes on with the save if anything is left of it. */
    choose(side: "mine" | "theirs" | "later") {
      const { saved = {}, clashes } = store.getState();
      store.setState({ clashes: [] });
      if (side === "later") return;
      const { seen, typed } = draft();
      const theirs = pickFields(saved, clashes);
      show({ seen: { ...seen, ...theirs }, typed: { ...typed, ...(side === "theirs" && theirs) } });
      if (editedIn(draft()).length > 0) save();
    },
  };
}

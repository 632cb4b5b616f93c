import { type Fields, isFields, sameValue } from "@store-stamp/contract/http/edits";

/** A form's fields: each as the person saw it saved, and as it stands in the form. */
export interface Draft {
  seen: Fields;
  typed: Fields;
}

const clash = Symbol("clash");

export function pickFields(from: object, fields: string[]): Fields {
  return Object.fromEntries(fields.map((field) => [field, (from as Fields)[field]]));
}

export function editedIn({ seen, typed }: Draft): string[] {
  return Object.keys(seen).filter((field) => !sameValue(typed[field], seen[field]));
}

function mergeWhole(seen: unknown, typed: unknown, saved: unknown): unknown {
  if (sameValue(typed, seen)) return saved;
  return sameValue(saved, seen) || sameValue(saved, typed) ? typed : clash;
}

const hasParts = (value: unknown): value is Fields => isFields(value) && !Array.isArray(value);

/** A field with named parts, as the hours have days, clashes only where both changed one part. */
function merge(seen: unknown, typed: unknown, saved: unknown): unknown {
  if (!hasParts(seen) || !hasParts(typed) || !hasParts(saved))
    return mergeWhole(seen, typed, saved);
  const parts = Object.keys({ ...typed, ...saved })
    .map((part) => [part, mergeWhole(seen[part], typed[part], saved[part])] as const)
    .filter(([, value]) => value !== undefined);
  return parts.some(([, value]) => value === clash) ? clash : Object.fromEntries(parts);
}

/** The fields that both this person and someone else have changed, each in their own way. */
export function clashesIn({ seen, typed }: Draft, saved: Fields): string[] {
  return Object.keys(seen).filter(
    (field) => merge(seen[field], typed[field], saved[field]) === clash,
  );
}

/** Takes in what is saved now. A field that clashes stays as it is, until the person chooses. */
export function catchUp(draft: Draft, saved: Fields): Draft {
  const [seen, typed] = [{ ...draft.seen }, { ...draft.typed }];
  for (const field of Object.keys(seen)) {
    const merged = merge(seen[field], typed[field], saved[field]);
    if (merged !== clash) [seen[field], typed[field]] = [saved[field], merged];
  }
  return { seen, typed };
}

/** Takes in the reply to a save of these fields. Whatever was typed since then stays. */
export function afterSave(draft: Draft, sent: Fields, saved: Fields): Draft {
  const fields = Object.keys(sent);
  const untouched = fields.filter((field) => sameValue(draft.typed[field], sent[field]));
  const seen = { ...draft.seen, ...pickFields(saved, fields) };
  return catchUp({ seen, typed: { ...draft.typed, ...pickFields(saved, untouched) } }, saved);
}

import { z } from "zod";

import { defineRefusals } from "./refusal";

export type Fields = Record<string, unknown>;

/** Some of a thing's fields, as the writer last read them. */
export const saw = z
  .record(z.string(), z.unknown())
  .meta({ description: "Fields as last read. If one has since changed, nothing is saved: 409." })
  .optional();

/** The body of an edit: any of the fields, which must have no defaults, and what the writer saw. */
export function editOf<Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) {
  return fields.partial().extend({ saw });
}

export type Edit<Values> = Partial<Values> & { saw?: Fields };

export const editRefusals = defineRefusals({
  changed_meanwhile: {
    status: 409,
    ko: "그사이 다른 곳에서 먼저 바꿨어요. 바뀐 내용을 확인해 주세요.",
    en: "This was changed elsewhere meanwhile. Please check what is new.",
  },
});

export function isFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null;
}

/** Equal as JSON, in any order of keys. */
export function sameValue(one: unknown, other: unknown): boolean {
  if (!isFields(one) || !isFields(other)) return one === other || Object.is(one, other);
  return (
    Array.isArray(one) === Array.isArray(other) &&
    Object.keys({ ...one, ...other }).every((key) => sameValue(one[key], other[key]))
  );
}

/**
 * Gives an edit's own fields, or refuses one that would undo a change that its writer never saw.
 * `current` is the thing as a reply shows it, read under its lock.
 */
export function acceptEdit<Body extends { saw?: Fields }>(
  current: object,
  { saw: seen = {}, ...change }: Body,
): Omit<Body, "saw"> {
  const isOvertaken = ([field, now]: [string, unknown]) =>
    seen[field] !== undefined &&
    !sameValue(now, seen[field]) &&
    !sameValue(now, (change as Fields)[field]);
  if (Object.entries(current).some(isOvertaken)) throw editRefusals.changed_meanwhile();
  return change;
}

import { z } from "zod";

import { wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";
import { type SizeRange, maxPartySize, partySize } from "./wait";

export const maxSeatingGroups = 4;
export const maxSeatMinutes = 240;

export const avgSeatMinutes = wholeNumber(
  { ko: "입장 간격(분)", en: "Minutes between seatings" },
  1,
  maxSeatMinutes,
);

export const seatingGroup = z.object({ maxSize: partySize, avgSeatMinutes });
export type SeatingGroup = z.infer<typeof seatingGroup>;

/** In any order. They are kept from the smallest up. */
export const seatingGroups = z
  .array(seatingGroup)
  .max(
    maxSeatingGroups,
    problem({
      ko: `인원별 줄은 ${maxSeatingGroups}개까지 나눌 수 있어요.`,
      en: `A line can have ${maxSeatingGroups} seating groups at most.`,
    }),
  )
  .refine(
    (groups) => new Set(groups.map(({ maxSize }) => maxSize)).size === groups.length,
    problem({
      ko: "최대 인원이 같은 줄이 둘 있어요.",
      en: "Two seating groups have the same largest size.",
    }),
  )
  .overwrite((groups) => [...groups].sort((one, other) => one.maxSize - other.maxSize));

export interface Seating {
  seatingGroups: SeatingGroup[];
  avgSeatMinutes: number;
}

/** Every size is in one: the last takes all larger parties, and a line with no groups is one. */
export function groupsOf({ seatingGroups, avgSeatMinutes }: Seating): (SeatingGroup & SizeRange)[] {
  const groups = seatingGroups.length > 0 ? seatingGroups : [{ maxSize: 0, avgSeatMinutes }];
  return groups.map((group, index) => ({
    ...group,
    minSize: (groups[index - 1]?.maxSize ?? 0) + 1,
    maxSize: index === groups.length - 1 ? maxPartySize : group.maxSize,
  }));
}

export function holds({ minSize, maxSize }: SizeRange, size: number): boolean {
  return minSize <= size && size <= maxSize;
}

export function groupIndexOf(seating: Seating, size: number): number {
  return groupsOf(seating).findIndex((group) => holds(group, size));
}

/** A text at the left of the paper, and one at the right. */
type Pair = [string, string];

export interface Ticket {
  heading: Pair;
  facts: Pair;
  note: string;
  dishes: { name: string; options: string; count: string; isLeftOut: boolean }[];
  total: Pair;
}

/** Only a browser can print. */
export const printTicket: ((ticket: Ticket) => void) | null = null;

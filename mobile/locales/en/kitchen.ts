import type ko from "../ko/kitchen";
import type { Translation } from "../translation";

export default {
  title: "Kitchen",
  open: "Kitchen view",
  totals: "To prepare",
  noTotals: "Picks add up here as parties choose.",
  empty: "Nothing to prepare now",
  emptyHelp: "This shows the picks of just-seated and called parties, and of the next {{count}}.",
  done: "Done picking",
  picking: "Still picking",
  changed: "Changed since started",
  paid: "These picks are paid for. See order No. {{orderNo}}.",
  start: "Start",
  started: "Started",
  unstart: "Undo start",
  print: "Print ticket",
  states: { seated: "Seated", called: "Called", waiting: "Waiting" },
} satisfies Translation<typeof ko>;

import type ko from "../ko/forms";
import type { Translation } from "../translation";

export default {
  checkFields: "Please check the fields marked in red.",
  clash: {
    title: "This was changed meanwhile",
    help: "Nothing is saved yet. Choose which to keep.",
    theirs: "Saved now",
    mine: "Your change",
    blank: "(empty)",
    keepTheirs: "Keep what is saved",
    saveMine: "Save my change",
  },
} satisfies Translation<typeof ko>;

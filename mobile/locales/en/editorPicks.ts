import type ko from "../ko/editorPicks";
import type { Translation } from "../translation";

export default {
  title: "Editor picks",
  stores: "Featured stores",
  empty: "No picks yet",
  emptyHelp: "Stores that our editors recommend will show here.",
  console: "Editor console",
  consoleHelp: "Write and publish picks",
  noneWritten: "Nothing written yet",
  noneWrittenHelp: "Start with a store that you would like people to know.",
  write: "New pick",
  edit: "Edit pick",
  titleField: "Title",
  body: "Body",
  cover: "Cover photo",
  link: "Link a store",
  unlink: "Unlink {{name}}",
  delete: "Delete pick",
  deleteHelp: "It goes with its cover, and cannot be brought back.",
  draft: "Draft",
  published: "Published",
  saveDraft: "Save draft",
  publish: "Publish",
  unpublish: "Unpublish",
} satisfies Translation<typeof ko>;

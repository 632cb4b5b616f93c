import { create } from "zustand";

/** Whether the server is telling this device of changes, so that it need hardly poll. */
export const useLive = create(() => false);

/** What changes with the time alone, such as a store closing, still needs a poll. */
export const livePollMs = 20_000;

import { defineRefusals } from "../http/refusal";

export const reportRefusals = defineRefusals({
  month_to_come: {
    status: 400,
    ko: "아직 시작되지 않은 달이에요.",
    en: "That month has not begun.",
  },
});

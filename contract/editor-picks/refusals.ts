import { defineRefusals } from "../http/refusal";

export const editorPickRefusals = defineRefusals({
  linked_store_unknown: {
    status: 400,
    ko: "연결한 매장 중에 찾을 수 없는 곳이 있어요.",
    en: "One of the linked stores cannot be found.",
  },
});

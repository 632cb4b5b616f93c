import { defineRefusals } from "../http/refusal";

export const operatorRefusals = defineRefusals({
  // Not a 503, which the app would keep retrying.
  disk_low: (megabytes: number) => ({
    status: 409,
    ko: `서버 컴퓨터의 저장 공간이 부족해요. ${megabytes} MB 이상 비워 둔 뒤 다시 시도해 주세요.`,
    en: `The server's computer is short of disk space. Try again when it has ${megabytes} MB free.`,
  }),
  clock_jumped: (seen: string, shown: string) => ({
    status: 503,
    ko: `서버 컴퓨터의 날짜가 ${seen}에서 ${shown}(으)로 바뀌어 저장을 멈췄어요. 사장님께 알려 주세요.`,
    en: `The date on the server's computer jumped from ${seen} to ${shown}, so nothing is being saved. Please tell the owner.`,
  }),
  operator_decides: {
    status: 409,
    ko: "여러 매장이 함께 쓰는 서버라서 서버 관리자만 할 수 있어요.",
    en: "Several stores share this server, so only whoever runs it can do that.",
  },
});

import { z } from "zod";

import type { Bilingual } from "../language";

export const refusalReply = z.object({ code: z.string(), message: z.string() });

/** A request that the product turns down on purpose, with the reason in each language. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Bilingual,
  ) {
    super(text.en);
  }
}

type Reason = Bilingual & { status: number };
type Reasons = Record<string, Reason | ((...details: never[]) => Reason)>;

type RefusalMakers<Table extends Reasons> = {
  [Code in keyof Table]: Table[Code] extends (...details: infer Details) => Reason
    ? (...details: Details) => Refusal
    : () => Refusal;
};

/** Turns a table of reasons, keyed by error code, into `throw refusals.some_code()`. */
export function defineRefusals<Table extends Reasons>(table: Table): RefusalMakers<Table> {
  const makers = Object.entries(table).map(([code, reason]) => [
    code,
    (...details: never[]) => {
      const { status, ...text } = typeof reason === "function" ? reason(...details) : reason;
      return new Refusal(status, code, text);
    },
  ]);
  return Object.fromEntries(makers) as RefusalMakers<Table>;
}

export const commonRefusals = defineRefusals({
  bad_input: (text: Bilingual) => ({ status: 400, ...text }),
  bad_json: {
    status: 400,
    ko: "요청 본문이 올바른 JSON이 아니에요.",
    en: "The request body is not valid JSON.",
  },
  bad_content_type: {
    status: 400,
    ko: "이 요청이 받지 않는 Content-Type이에요.",
    en: "This route does not take that Content-Type.",
  },
  bad_request: {
    status: 400,
    ko: "요청을 읽을 수 없어요.",
    en: "The request could not be read.",
  },
  not_signed_in: { status: 401, ko: "로그인이 필요해요.", en: "Please sign in." },
  bad_signature: {
    status: 401,
    ko: "서명이 올바르지 않거나 너무 오래됐어요.",
    en: "The signature is wrong or too old.",
  },
  link_expired: {
    status: 401,
    ko: "만료되었거나 올바르지 않은 링크예요.",
    en: "This link has expired or is not valid.",
  },
  forbidden: {
    status: 403,
    ko: "이 작업을 할 권한이 없어요.",
    en: "You are not allowed to do that.",
  },
  not_found: { status: 404, ko: "찾을 수 없어요.", en: "Not found." },
  too_large: (limit: string) => ({
    status: 413,
    ko: `너무 커요. ${limit}까지 보낼 수 있어요.`,
    en: `Too large. The limit is ${limit}.`,
  }),
  key_reused: {
    status: 422,
    ko: "이 Idempotency-Key는 다른 요청에 이미 쓰였어요.",
    en: "This Idempotency-Key was already used for a different request.",
  },
  overloaded: {
    status: 503,
    ko: "지금 요청이 너무 많아요. 잠시 후 다시 시도해 주세요.",
    en: "The server is too busy. Please try again in a moment.",
  },
  database_unavailable: {
    status: 503,
    ko: "서버가 데이터베이스에 연결하지 못했어요. 잠시 후 다시 시도해 주세요.",
    en: "The server cannot reach its database. Please try again in a moment.",
  },
  disk_full: {
    status: 503,
    ko: "서버의 디스크가 가득 차서 저장하지 못했어요. 공간을 비우면 바로 다시 쓸 수 있어요.",
    en: "The server's disk is full, so nothing was saved. It works again as soon as there is room.",
  },
  server_error: {
    status: 500,
    ko: "서버에 문제가 생겼어요. 잠시 후 다시 시도해 주세요.",
    en: "Something went wrong on the server. Please try again.",
  },
});

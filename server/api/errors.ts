import { Refusal, commonRefusals } from "@store-stamp/contract/http/refusal";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { cardFullState, isDiskFull, isUnreachable, sqlState } from "../db/errors";
import { keyReusedState } from "../http/idempotency";
import { languageOf } from "../http/language";

export const maxJsonKilobytes = 256;

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (sqlState(error) === keyReusedState) return commonRefusals.key_reused();
  if (sqlState(error) === cardFullState) return loyaltyRefusals.card_full();
  if (error.code === "FST_ERR_CTP_INVALID_JSON_BODY") return commonRefusals.bad_json();
  if (error.code === "FST_ERR_MAX_PARAM_LENGTH") return commonRefusals.not_found();
  if (error.statusCode === 413) return commonRefusals.too_large(`${maxJsonKilobytes} KB`);
  if (error.statusCode === 415) return commonRefusals.bad_content_type();
  return error.statusCode && error.statusCode < 500 ? commonRefusals.bad_request() : null;
}

function faultFor(error: unknown): Refusal {
  if (isDiskFull(error)) return commonRefusals.disk_full();
  return isUnreachable(error)
    ? commonRefusals.database_unavailable()
    : commonRefusals.server_error();
}

/** Every failure leaves as `{code, message}`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (!refusal) {
    request.log.error({ err: error, route: request.routeOptions.url }, "A request failed");
  }
  const { status, code, text } = refusal ?? faultFor(error);
  if (status === 503) void reply.header("retry-after", "1");
  void reply
    .code(status)
    .type("application/json")
    .send(JSON.stringify({ code, message: text[languageOf(request)] }));
}

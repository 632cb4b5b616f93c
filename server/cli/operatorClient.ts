import {
  type Endpoint,
  type ReplyOf,
  type RequestOf,
  pathOf,
} from "@store-stamp/contract/http/endpoint";
import { refusalReply } from "@store-stamp/contract/http/refusal";

import { OperatorError } from "../operatorError";
import { localUrl, readSettings } from "../settings";
import { readAdminToken } from "../auth/adminToken";

export class NoServerError extends OperatorError {}

interface AnyRequest {
  params?: Record<string, unknown>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Commands go through the running server, since only one process may open the embedded database. */
export async function fetchAsOperator(
  endpoint: Endpoint,
  { params, query, body }: AnyRequest = {},
): Promise<Response> {
  const settings = readSettings(process.env);
  const server = localUrl(settings);
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(
    `${server}/api${pathOf(endpoint, params)}?${new URLSearchParams(query)}`,
    {
      method: endpoint.method,
      headers: {
        authorization: `Bearer ${readAdminToken(settings)}`,
        "accept-language": "en",
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    },
  ).catch(() => {
    throw new NoServerError(
      `No server answers at ${server}. Start it, or set HOST and PORT as it has them.`,
    );
  });
  if (response.status === 401)
    throw new OperatorError(`The server at ${server} has another ADMIN_TOKEN or DATA_DIR.`);
  if (!response.ok) throw new OperatorError(refusalReply.parse(await response.json()).message);
  return response;
}

export async function callAsOperator<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
): Promise<ReplyOf<E>> {
  const response = await fetchAsOperator(endpoint, request as AnyRequest);
  return (endpoint.reply && endpoint.reply.parse(await response.json())) as ReplyOf<E>;
}

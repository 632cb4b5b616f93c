import { type Endpoint, isWrite } from "@store-stamp/contract/http/endpoint";
import { checkHealth } from "@store-stamp/contract/http/health";
import { Refusal, commonRefusals, refusalReply } from "@store-stamp/contract/http/refusal";
import { getMetrics } from "@store-stamp/contract/operator/endpoints";
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteOptions,
} from "fastify";
import { z } from "zod";

import { admit } from "../auth/admit";
import type { Caller } from "../auth/caller";
import { type Context, openScope } from "../context";
import { linkOriginFor } from "../http/lan";
import { languageOf } from "../http/language";
import type { Download, Route, Upload } from "../http/route";
import { capacityOf } from "./capacity";
import { isRetryOfCredentials } from "./requestKey";
import { type AnyCall, type Write, replayWrite, runWrite } from "./write";

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller;
    /** Its sign-in has ended, by the first try of this very request. */
    mayOnlyReplay: boolean;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

/** Routes are closed by default: the server does not start with one that has no access rule. */
export function requireAccessRule({ url, config }: Pick<RouteOptions, "url" | "config">): void {
  if (url.startsWith("/api") && !config?.endpoint?.access.length)
    throw new Error(`${url} declares no access rule`);
}

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { params, query, body, reply, download } = endpoint;
  const success = download
    ? { 200: { content: { [download]: { schema: z.file() } } } }
    : reply
      ? { 200: reply }
      : { 204: z.null() };
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...success, default: refusalReply },
  };
}

async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const tooLarge = commonRefusals.too_large(`${Math.round(maxBytes / 2 ** 20)} MB`);
  // The form's own lines come on top of the file.
  if (Number(request.headers["content-length"]) > maxBytes + 65_536) throw tooLarge;
  const read = async () => {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
    return part && { part, bytes: await part.toBuffer() };
  };
  const upload = await read().catch((error: { statusCode?: number }) => {
    if (error.statusCode === 413) throw tooLarge;
  });
  // `toBuffer` gives a file cut short, with no error, when a packet ends right at the limit.
  if (upload?.part.file.truncated) throw tooLarge;
  if (upload) return { name: upload.part.filename, bytes: upload.bytes };
  throw commonRefusals.bad_input({
    ko: "파일을 multipart의 file 항목으로 보내 주세요.",
    en: "Send the file as the multipart field `file`.",
  });
}

function sendDownload(reply: FastifyReply, mediaType: string, download: Download) {
  const { content, filename, immutable } = download;
  if (immutable) reply.header("cache-control", "public, max-age=31536000, immutable");
  if (filename) {
    reply.header(
      "content-disposition",
      `attachment; filename*=UTF-8''${encodeURIComponent(filename)}`,
    );
  }
  return reply.type(mediaType).send(content);
}

function run(
  route: Route,
  context: Context,
  request: FastifyRequest,
  file?: Upload,
): Promise<unknown> {
  const { endpoint, handler } = route;
  const { caller, params, query, body } = request;
  const language = languageOf(request);
  const call = Object.assign(openScope(context), {
    caller,
    params,
    query,
    body,
    file,
    request,
    language,
    publicUrl: linkOriginFor(context, request),
  });
  if (!isWrite(endpoint)) return (handler as (call: AnyCall) => Promise<unknown>)(call);
  if (request.mayOnlyReplay) return replayWrite(endpoint, call);
  return runWrite(endpoint, handler as Write, call);
}

async function admitOrReplay(context: Context, endpoint: Endpoint, request: FastifyRequest) {
  try {
    request.caller = await admit(context, endpoint, request);
  } catch (error) {
    const hasEnded = error instanceof Refusal && error.status === 401 && isWrite(endpoint);
    if (!hasEnded || !(await isRetryOfCredentials(context, endpoint, request))) throw error;
    request.caller = { kind: "guest" };
    request.mayOnlyReplay = true;
  }
}

/** The one way in which an API route reaches Fastify: admitted, validated, then handled. */
export function mount(app: FastifyInstance, context: Context, route: Route): void {
  const { endpoint } = route;
  const { upload, download } = endpoint;
  const capacity = capacityOf(context);
  // The operator has to be able to see into a server that is overloaded.
  const isNeverShed = endpoint === checkHealth || endpoint === getMetrics;
  const withinCapacity: typeof capacity.requests = isNeverShed
    ? (work) => work()
    : capacity.requests;

  app.route({
    method: endpoint.method,
    url: `/api${endpoint.path}`,
    schema: schemaOf(endpoint),
    config: { json: !download, endpoint },
    async onRequest(request) {
      await withinCapacity(() => admitOrReplay(context, endpoint, request));
    },
    async handler(request, reply) {
      const result = await (upload
        ? capacity.uploads(async () =>
            run(route, context, request, await readUpload(request, upload.maxBytes)),
          )
        : withinCapacity(() => run(route, context, request)));

      reply.header("cache-control", "no-store");
      if (download) return sendDownload(reply, download, result as Download);
      return endpoint.reply ? reply.send(result) : reply.code(204).send();
    },
  });
}

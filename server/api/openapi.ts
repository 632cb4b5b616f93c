import swagger, { type SwaggerTransform } from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import { type Endpoint, isWrite } from "@store-stamp/contract/http/endpoint";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

import manifest from "../../package.json";
import { outgoingCalls } from "./outgoingCalls";
import { maxKeyLength } from "./requestKey";

const keyHeader = z.object({
  "Idempotency-Key": z
    .string()
    .min(1)
    .max(maxKeyLength)
    .optional()
    .describe("A repeat with the same key does nothing, and gets the first reply"),
});

const signatureHeaders = z.object({
  "webhook-id": z.string(),
  "webhook-timestamp": z.string().describe("Seconds since 1970"),
  "webhook-signature": z
    .string()
    .describe("As Standard Webhooks specifies, with the shared secret"),
});

/** `POST /stores/:storeId/imports` is `postStoresByStoreIdImports`. */
function operationIdOf({ method, path }: Endpoint): string {
  const words = path.replaceAll(":", "by-");
  return (
    method.toLowerCase() + words.replace(/\W+(\w)/g, (_, first: string) => first.toUpperCase())
  );
}

function uploadForm(maxBytes: number) {
  const description = `Up to ${Math.round(maxBytes / 2 ** 20)} MB`;
  const file = { type: "string", format: "binary", description };
  const body = { type: "object", required: ["file"], properties: { file } };
  return { consumes: ["multipart/form-data"], body };
}

/** Adds what Fastify does not validate, and so has no schema for. */
const describeRoute: SwaggerTransform = (given) => {
  const { endpoint } = given.route.config ?? {};
  if (!endpoint) return jsonSchemaTransform(given);
  const { summary, access, path, upload } = endpoint;
  const headers = isWrite(endpoint) && (endpoint.signed ? signatureHeaders : keyHeader);
  const { schema, url } = jsonSchemaTransform({
    ...given,
    schema: { ...given.schema, ...(headers && { headers }) },
  });
  const signedIn = access.some((audience) => audience !== "guest") ? [{ bearer: [] }] : [];
  return {
    url,
    schema: {
      ...schema,
      ...(upload && uploadForm(upload.maxBytes)),
      summary,
      operationId: endpoint.operationId ?? operationIdOf(endpoint),
      description: `Who may call it: ${access.join(", ")}.`,
      tags: [path.split("/")[1] ?? ""],
      security: access.includes("guest") && signedIn.length > 0 ? [{}, ...signedIn] : signedIn,
    },
  };
};

function describeOutgoingCalls() {
  const json = (schema: z.ZodType) => ({
    content: { "application/json": { schema: z.toJSONSchema(schema, { io: "input" }) } },
  });
  const parameters = Object.entries(signatureHeaders.shape).map(([name, schema]) => ({
    ...{ name, in: "header", required: true },
    schema: z.toJSONSchema(schema),
  }));
  const calls = Object.entries(outgoingCalls).map(([operationId, { summary, body, reply }]) => {
    const responses = reply
      ? { 200: { description: "The outcome", ...json(reply) } }
      : { "2XX": { description: "Done" } };
    const requestBody = { required: true, ...json(body) };
    return [operationId, { post: { operationId, summary, parameters, requestBody, responses } }];
  });
  return Object.fromEntries(calls);
}

/** Serves the reference at `/api/docs` and its document at `/api/docs/json`. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Store Stamp API",
        description: manifest.description,
        version: manifest.version,
      },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
      webhooks: describeOutgoingCalls(),
    },
    transform: describeRoute,
  });
  await app.register(swaggerUi, { routePrefix: "/api/docs" });
}

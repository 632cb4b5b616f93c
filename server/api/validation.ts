import { explainInput } from "@store-stamp/contract/http/inputProblems";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { FastifyInstance } from "fastify";
import type { z } from "zod";

/** Requests and replies pass through the contract's schemas, which drop undeclared fields. */
export function useContractSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (given: unknown) => {
    const value = given ?? {};
    const parsed = schema.safeParse(value);
    if (parsed.success) return { value: parsed.data };
    // An id that cannot exist is as absent as one that does not.
    if (httpPart === "params") return { error: commonRefusals.not_found() };
    return { error: commonRefusals.bad_input(explainInput(schema, value)) };
  });
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );

  // Many clients name JSON as the type of a POST that has no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => {
      request.bodyText = text;
      if (text === "") done(null, undefined);
      else void parseJson(request, text, done);
    },
  );
  app.decorateRequest("bodyText", "");
}

declare module "fastify" {
  interface FastifyRequest {
    /** The JSON body as it was sent, which is what a signature covers. */
    bodyText: string;
  }
}

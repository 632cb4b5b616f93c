import type { Language } from "@store-stamp/contract/language";
import type { FastifyInstance } from "fastify";

import { type Context, type Scope, openScope } from "../context";
import { linkOriginFor } from "./lan";
import { languageOf } from "./language";

export type PageCall = Scope & { params: unknown; language: Language };

/** A public HTML page that the server renders, outside `/api`. */
export interface Page {
  path: string;
  render(call: PageCall): Promise<{ status: number; html: string }>;
}

export function mountPage(app: FastifyInstance, context: Context, page: Page): void {
  app.get(page.path, { schema: { hide: true } }, async (request, reply) => {
    const call = {
      ...openScope(context),
      params: request.params,
      language: languageOf(request),
      publicUrl: linkOriginFor(context, request),
    };
    const { status, html } = await page.render(call);
    return reply
      .code(status)
      .headers({ "cache-control": "no-cache", vary: "accept-language" })
      .type("text/html; charset=utf-8")
      .send(html);
  });
}

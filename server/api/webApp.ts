import { extname } from "node:path";

import staticFiles from "@fastify/static";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { FastifyInstance } from "fastify";

import { packagePath } from "../paths";

const namedByContent = /[\\/](_expo|assets)[\\/]/;

/** Serves the browser build. Whatever is neither a file nor under `/api` is a route of the app. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(staticFiles, {
    root: packagePath("dist/web"),
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const forever = "public, max-age=31536000, immutable";
      response.setHeader("cache-control", namedByContent.test(path) ? forever : "no-cache");
      response.setHeader("vary", "accept-encoding");
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const [path = ""] = request.url.split("?");
    const isPage = request.method === "GET" && !/^\/api(\/|$)/.test(path) && extname(path) === "";
    if (!isPage) throw commonRefusals.not_found();
    return reply.sendFile("index.html");
  });
}

import { hash } from "node:crypto";
import { readFile, readdir } from "node:fs/promises";
import { extname, join } from "node:path";

import staticFiles from "@fastify/static";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { FastifyInstance } from "fastify";

import { packagePath } from "../paths";

const namedByContent = /[\\/](_expo|assets)[\\/]/;

const root = packagePath("dist/web");

/** The worker's text changes with every release, which is how a browser learns to fetch the files. */
async function serviceWorker(): Promise<string> {
  const files = (await readdir(root, { recursive: true }))
    .map((path) => `/${path.replaceAll("\\", "/")}`)
    .filter((path) => namedByContent.test(path) && /\.(js|css|woff2|png)$/.test(path))
    .sort();
  const release = hash("sha256", files.join() + (await readFile(join(root, "index.html"), "utf8")));
  const worker = await readFile(join(root, "service-worker.js"), "utf8");
  return `const { release, files } = ${JSON.stringify({ release, files })};\n${worker}`;
}

/** Serves the browser build. Whatever is neither a file nor under `/api` is a route of the app. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const forever = "public, max-age=31536000, immutable";
      response.setHeader("cache-control", namedByContent.test(path) ? forever : "no-cache");
      response.setHeader("vary", "accept-encoding");
    },
  });

  app.get("/service-worker.js", { schema: { hide: true } }, async (_, reply) =>
    reply
      .type("text/javascript")
      .header("cache-control", "no-cache")
      .send(await serviceWorker()),
  );

  app.setNotFoundHandler((request, reply) => {
    const [path = ""] = request.url.split("?");
    const isPage = request.method === "GET" && !/^\/api(\/|$)/.test(path) && extname(path) === "";
    if (!isPage) throw commonRefusals.not_found();
    return reply.sendFile("index.html");
  });
}

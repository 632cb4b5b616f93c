import type { FastifyInstance } from "fastify";
import helmet from "helmet";

/** The browser build keeps its token in local storage, so no script but our own may ever run. */
export function sendSecurityHeaders(app: FastifyInstance, publicUrl: string | null): void {
  const setPageHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        // The silent video that keeps a tablet lit over plain HTTP.
        mediaSrc: ["data:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Over plain HTTP on a shop's own network, browsers only complain about these.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: Boolean(publicUrl?.startsWith("https:")) && {
      includeSubDomains: false,
    },
  });

  app.addHook("onRequest", (request, reply, done) => {
    // JSON is never rendered, and the hot paths are spared a dozen headers.
    if (!request.routeOptions.config.json)
      return setPageHeaders(request.raw, reply.raw, () => done());
    reply.header("x-content-type-options", "nosniff");
    done();
  });
}

declare module "fastify" {
  interface FastifyContextConfig {
    json?: boolean;
  }
}

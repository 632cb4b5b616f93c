import multipart from "@fastify/multipart";
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";

import type { Context } from "../context";
import { mountPage } from "../http/page";
import { serveLive } from "./live/serveLive";
import { measureRequests } from "../metrics";
import { serveAppLinks } from "./appLinks";
import { closePromptly } from "./closing";
import { maxJsonKilobytes, sendError } from "./errors";
import { mount, requireAccessRule } from "./mount";
import { serveOpenApi } from "./openapi";
import { sendSecurityHeaders } from "./securityHeaders";
import { useContractSchemas } from "./validation";
import { serveWebApp } from "./webApp";

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Addresses and bodies hold customers' data, so only faults are logged.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: maxJsonKilobytes * 1024,
    requestTimeout: 120_000,
    // "On" believes the one proxy next to us, never what a client wrote further back.
    trustProxy: context.trustProxy === true ? (_, hop) => hop === 0 : context.trustProxy,
    // While closing, requests that are already on a connection are still served.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  app.decorateRequest("caller");
  app.decorateRequest("mayOnlyReplay", false);
  app.setErrorHandler(sendError);
  closePromptly(app);
  useContractSchemas(app);
  sendSecurityHeaders(app, context.publicUrl);
  measureRequests(app, context);
  await app.register(multipart);
  await serveOpenApi(app);
  app.addHook("onRoute", requireAccessRule);
  for (const route of context.modules.flatMap((module) => module.routes))
    mount(app, context, route);
  for (const page of context.modules.flatMap((module) => module.pages ?? []))
    mountPage(app, context, page);
  serveLive(app, context);
  serveAppLinks(app, context.phoneApps);
  await serveWebApp(app);
  return app;
}

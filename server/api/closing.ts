import type { FastifyInstance } from "fastify";

const graceMs = 15_000;

/**
 * Closing lets the requests under way finish. Node would then keep their connections alive for
 * another minute, and would wait for ever on a client that has stopped reading.
 */
export function closePromptly(app: FastifyInstance): void {
  app.addHook("preClose", async () => {
    const sweeping = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    const deadline = setTimeout(() => app.server.closeAllConnections(), graceMs).unref();
    app.server.once("close", () => [sweeping, deadline].forEach(clearTimeout));
  });
}

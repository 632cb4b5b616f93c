import type { AddressInfo } from "node:net";

import { OperatorError } from "../operatorError";
import type { Server } from "../server";
import { type Settings, localUrl } from "../settings";

/** Serves and works until the process is told to stop. Gives the address on this machine. */
export async function listen(server: Server, { HOST, PORT }: Settings): Promise<string> {
  await server.app
    .listen({ host: HOST, port: PORT })
    .catch(async (error: NodeJS.ErrnoException) => {
      await server.close();
      throw new OperatorError(`Cannot listen on HOST ${HOST} and PORT ${PORT}: ${error.code}`);
    });
  server.worker.start();

  let closing: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => void (closing ??= server.close().then(() => process.exit())));
  }
  return localUrl({ HOST, PORT: (server.app.server.address() as AddressInfo).port });
}

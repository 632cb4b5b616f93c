import * as api from "@store-stamp/contract/operator/endpoints";
import { inSeoul } from "@store-stamp/contract/time/seoul";
import type { Command } from "commander";

import { readSettings } from "../settings";
import { NoServerError, callAsOperator } from "./operatorClient";

async function acceptWithNoServer(): Promise<Date> {
  const { openScope } = await import("../context");
  const { openServer } = await import("../openServer");
  const { acceptClock } = await import("../operator/clockMark");
  const server = await openServer(readSettings(process.env));
  return acceptClock(openScope(server.context)).finally(() => server.close());
}

export function addClockCommand(program: Command): void {
  program
    .command("accept-clock")
    .description("after a jump of the clock, take its date as right, so that saving goes on")
    .action(async () => {
      const now = await callAsOperator(api.acceptClock, {}).then(
        (reply) => new Date(reply.now),
        (error: unknown) =>
          error instanceof NoServerError ? acceptWithNoServer() : Promise.reject(error),
      );
      console.log(`Accepted: it is ${inSeoul(now).format("YYYY-MM-DD HH:mm")} in Seoul.`);
    });
}

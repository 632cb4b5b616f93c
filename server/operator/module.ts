import * as api from "@store-stamp/contract/operator/endpoints";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { rows } from "../db/query";
import { route } from "../http/route";
import { readMetrics } from "../metrics";
import type { Module } from "../module";
import { requireOneStore } from "../stores/onlyStore";
import { acceptClock, markTheTime } from "./clockMark";

const mostPerRule = 100;

/** Each rule is one statement, so it sees one moment of a database that is in use. */
export async function findProblems({ db, modules }: Scope) {
  const problems = [];
  for (const [rule, breakers] of modules.flatMap((module) =>
    Object.entries(module.invariants ?? {}),
  )) {
    const found = await rows<{ id: string }>(
      db,
      sql`select id::text from (${breakers}) b limit ${mostPerRule}`,
    );
    problems.push(...found.map(({ id }) => ({ rule, id })));
  }
  return problems;
}

export const operatorModule: Module = {
  routes: [
    route(api.getMetrics, async (call) => ({ content: await readMetrics(call) })),

    route(api.audit, async (call) => ({ problems: await findProblems(call) })),

    route(api.getServerInfo, async ({ demo, publicUrl, linksToLan = false, relay, gateway }) => ({
      demo,
      publicUrl,
      linksNeedWifi: linksToLan,
      canSendMessages: relay !== null,
      canTakePayments: gateway !== null,
      paymentMethods: [...(gateway?.methods ?? [])],
    })),

    route(api.acceptClock, async (call) => {
      if (call.caller.kind !== "operator") await requireOneStore(call);
      return { now: await acceptClock(call) };
    }),
  ],
  chores: [markTheTime],
};

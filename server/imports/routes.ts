import * as api from "@store-stamp/contract/imports/endpoints";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { and, desc, eq, lt, ne } from "drizzle-orm";

import { type CallerOf, actorIdOf, worksAt } from "../auth/caller";
import type { Scope } from "../context";
import { inTransaction } from "../db/query";
import { found } from "../http/found";
import { once, recallReply } from "../http/idempotency";
import { toPage } from "../http/paging";
import { type Call, route } from "../http/route";
import { currentRule, validThrough } from "../loyalty/rules";
import { loyaltyRules } from "../loyalty/tables";
import { commitList } from "./commit";
import { customerLines, ledgerLines, toCsv } from "./exports";
import { causeOf } from "./problems";
import { readListFile } from "./readListFile";
import { tidy } from "./reading/cells";
import { reviewList } from "./review";
import { finishImport } from "./steps";
import { imports } from "./tables";
import { beginUndo, readImport, refuseUnsoundUndo } from "./undo";

type StoreCall = Scope & { caller: CallerOf<"owner" | "operator">; params: { storeId: string } };

/** The operator may name any store that exists, and an owner their own. */
async function storeOf(call: StoreCall) {
  const { caller, params } = call;
  const mayUse = caller.kind === "operator" || worksAt(caller, params.storeId);
  const storeId = found(mayUse ? params.storeId : null);
  return { storeId, rule: await currentRule(call, storeId), staffId: actorIdOf(caller) };
}

async function importCustomers(call: Call<typeof api.importCustomers>) {
  const { query, file, requestKey, language } = call;
  const { storeId, rule, staffId } = await storeOf(call);
  const stored =
    query.commit && requestKey && (await recallReply<api.ImportResult>(call, requestKey));
  if (stored) return stored.reply;

  const { type } = rule;
  const today = seoulDay(call.now);
  const list = await readListFile(file.bytes, { ...query, type, today });
  const takesRulesDate = type === "point" && list.layout.expiryColumn === api.noColumn;
  const defaultValidThrough = takesRulesDate ? validThrough(rule.pointExpiryDays, today) : null;
  const destination = { storeId, type, existing: query.existing };
  const source = { staffId, fileName: tidy(file.name ?? ""), skipProblems: query.skipProblems };
  const { review, importId } = query.commit
    ? await commitList(call, { ...destination, ...source, defaultValidThrough }, list)
    : { review: await reviewList(call, destination, list), importId: null };

  const problems = review.problems.map((problem) => ({
    ...problem,
    message: causeOf(problem)[language],
  }));
  const result = { ...review, type, defaultValidThrough, importId, problems };
  if (!query.commit) return { ...result, layout: list.layout };

  // This reply is stored under the request's key, so it holds nothing of the file.
  const reply = await inTransaction(call, (within) =>
    once(within, requestKey, {}, async () => ({
      ...result,
      firstRows: undefined,
      problems: problems.map(({ row, code, message }) => ({ row, code, message })),
    })),
  );
  if (importId && !query.background) await finishImport(call, importId, storeId);
  return reply;
}

async function undoImport(call: Call<typeof api.undoImport>) {
  const { body, requestKey } = call;
  const { storeId, staffId } = await storeOf(call);
  const row = await readImport(call, storeId, Number(call.params.importId));
  if (!(requestKey && (await recallReply(call, requestKey)))) {
    await refuseUnsoundUndo(call, row, body.evenIfSpent);
    await inTransaction(call, (within) =>
      once(within, requestKey, {}, () => beginUndo(within, row.id, staffId)),
    );
  }
  if (!body.background) await finishImport(call, row.id, storeId);
  return readImport(call, storeId, row.id);
}

export const importRoutes = [
  route(api.importCustomers, importCustomers, { ownTransactions: true }),
  route(api.undoImport, undoImport, { ownTransactions: true }),

  route(api.listImports, async (call) => {
    const { storeId } = await storeOf(call);
    const { cursor, limit } = call.query;
    const isOlder = cursor ? lt(imports.id, Number(cursor)) : undefined;
    const past = await call.db
      .select()
      .from(imports)
      .where(and(eq(imports.storeId, storeId), ne(imports.state, "staging"), isOlder))
      .orderBy(desc(imports.id))
      .limit(limit + 1);
    return toPage(past, limit, ({ id }) => id);
  }),

  route(api.exportCustomers, async (call) => {
    const { storeId, rule } = await storeOf(call);
    const { type = rule.type } = call.query;
    return {
      content: await toCsv(call, customerLines(call, storeId, type, call.language)),
      filename: `customers-${type}s-${seoulDay(call.now)}.csv`,
    };
  }),

  route(api.exportLedger, async (call) => {
    const { storeId } = await storeOf(call);
    return {
      content: await toCsv(call, ledgerLines(call, storeId, call.query, call.language)),
      filename: `ledger-${seoulDay(call.now)}.csv`,
    };
  }),

  route(api.listCardTypes, async (call) => {
    const { storeId, rule } = await storeOf(call);
    const earlier = await call.db
      .selectDistinct({ type: loyaltyRules.type })
      .from(loyaltyRules)
      .where(and(eq(loyaltyRules.storeId, storeId), ne(loyaltyRules.type, rule.type)));
    return { types: [rule, ...earlier].map(({ type }) => type) };
  }),
];

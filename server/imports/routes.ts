import * as api from "@store-stamp/contract/imports/endpoints";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { and, desc, eq, lt, ne } from "drizzle-orm";

import { type CallerOf, actorIdOf, worksAt } from "../auth/caller";
import type { Scope } from "../context";
import { inTransaction } from "../db/query";
import { found } from "../http/found";
import { once, orFirstReply, recallReply } from "../http/idempotency";
import { toPage } from "../http/paging";
import { type Call, route } from "../http/route";
import { currentRule, validThrough } from "../loyalty/rules";
import { loyaltyRules } from "../loyalty/tables";
import { commitList } from "./commit";
import { customerLines, ledgerLines, toCsv } from "./exports";
import { causeOf } from "./problems";
import { readListFile } from "./readListFile";
import { tidy } from "./reading/cells";
import { type Review, reviewList } from "./review";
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

type ImportCall = Call<typeof api.importCustomers>;
type Store = Awaited<ReturnType<typeof storeOf>>;

async function previewOrCommit(call: ImportCall, { storeId, rule, staffId }: Store) {
  const { query, file, requestKey, language } = call;
  const { type } = rule;
  const today = seoulDay(call.now);
  const list = await readListFile(file.bytes, { ...query, type, today });
  const takesRulesDate = type === "point" && list.layout.expiryColumn === api.noColumn;
  const defaultValidThrough = takesRulesDate ? validThrough(rule.pointExpiryDays, today) : null;
  const destination = { storeId, type, existing: query.existing };
  const resultOf = (review: Review, importId: number | null) => ({
    ...{ ...review, type, defaultValidThrough, importId },
    problems: review.problems.map((problem) => ({
      ...problem,
      message: causeOf(problem)[language],
    })),
  });
  if (!query.commit)
    return { ...resultOf(await reviewList(call, destination, list), null), layout: list.layout };

  const source = { staffId, fileName: tidy(file.name ?? ""), skipProblems: query.skipProblems };
  const commit = { ...destination, ...source, defaultValidThrough, requestKey };
  // This reply is stored under the request's key, so it holds nothing of the file.
  return commitList(call, commit, list, (review, importId) => {
    const { problems, ...result } = resultOf(review, importId);
    return {
      ...result,
      firstRows: undefined,
      problems: problems.map(({ row, code, message }) => ({ row, code, message })),
    };
  });
}

async function importCustomers(call: ImportCall) {
  const { commit, background } = call.query;
  const store = await storeOf(call);
  const key = commit ? call.requestKey : null;
  const run = () => previewOrCommit(call, store);
  const stored = key && (await recallReply<Awaited<ReturnType<typeof run>>>(call, key));
  const reply = stored ? stored.reply : await orFirstReply(call, key, run);
  if (reply.importId && !background) await finishImport(call, reply.importId, store.storeId);
  return reply;
}

async function undoImport(call: Call<typeof api.undoImport>) {
  const { body, requestKey } = call;
  const { storeId, staffId } = await storeOf(call);
  const row = await readImport(call, storeId, Number(call.params.importId));
  await orFirstReply(call, requestKey, async () => {
    await refuseUnsoundUndo(call, row, body.evenIfSpent);
    await inTransaction(call, (within) =>
      once(within, requestKey, {}, () => beginUndo(within, row.id, staffId)),
    );
  });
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

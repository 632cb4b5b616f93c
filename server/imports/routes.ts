import * as api from "@store-stamp/contract/imports/endpoints";
import { importRefusals } from "@store-stamp/contract/imports/refusals";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { and, desc, eq, lt, ne } from "drizzle-orm";

import { type CallerOf, actorIdOf, worksAt } from "../auth/caller";
import type { Scope } from "../context";
import { found } from "../http/found";
import { toPage } from "../http/paging";
import { type Call, route, routeInSteps } from "../http/route";
import { currentRule, validThrough } from "../loyalty/rules";
import { loyaltyRules } from "../loyalty/tables";
import { commitStaged, dropIfStaging, stageList } from "./commit";
import { customerLines, ledgerLines, toCsv } from "./exports";
import { notePreview, refuseIfPreviewedOtherwise } from "./previews";
import { explain, withoutValues } from "./problems";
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

async function readUpload(call: ImportCall) {
  const { storeId, rule, staffId } = await storeOf(call);
  const { query, file, language } = call;
  const { type } = rule;
  const today = seoulDay(call.now);
  const read = { storeId, type, bytes: file.bytes };
  if (query.commit && !query.type) await refuseIfPreviewedOtherwise(call, read);
  if (query.commit && query.type && query.type !== type) throw importRefusals.import_type_changed();
  const list = await readListFile("customers", file.bytes, { ...query, type, today });
  const takesRulesDate = type === "point" && list.layout.expiryColumn === api.noColumn;
  const defaultValidThrough = takesRulesDate ? validThrough(rule.pointExpiryDays, today) : null;
  const destination = { storeId, type, existing: query.existing };
  const resultOf = (review: Review, importId: number | null) => ({
    ...{ ...review, type, defaultValidThrough, importId },
    problems: explain(review.problems, language),
  });
  return { list, destination, staffId, defaultValidThrough, resultOf };
}

async function preview(call: ImportCall) {
  const { list, destination, resultOf } = await readUpload(call);
  await notePreview(call, { ...destination, bytes: call.file.bytes });
  return { ...resultOf(await reviewList(call, destination, list), null), layout: list.layout };
}

export const importRoutes = [
  routeInSteps(api.importCustomers, {
    preview: (call) => (call.query.commit ? null : preview(call)),
    async before(call) {
      const { query, file, hasKey } = call;
      const { list, destination, resultOf, ...terms } = await readUpload(call);
      const source = { fileName: tidy(file.name ?? ""), skipProblems: query.skipProblems, hasKey };
      return {
        staged: await stageList(call, { ...destination, ...terms, ...source }, list),
        destination,
        resultOf,
      };
    },
    async commit(call, { staged, destination, resultOf }) {
      const importId = await commitStaged(call, destination, staged);
      // This is stored under the request's key, so it holds nothing of the file.
      const problems = withoutValues(staged.review.problems);
      return { ...resultOf({ ...staged.review, problems }, importId), firstRows: undefined };
    },
    cleanUp: (call, { staged }) => dropIfStaging(call, staged.importId),
    async after(call, result) {
      const { storeId } = await storeOf(call);
      if (result.importId && !call.query.background)
        await finishImport(call, result.importId, storeId);
      return result;
    },
  }),

  routeInSteps(api.undoImport, {
    async before(call) {
      const { storeId } = await storeOf(call);
      const row = await readImport(call, storeId, Number(call.params.importId));
      await refuseUnsoundUndo(call, row, call.body.evenIfSpent);
      return row;
    },
    commit: (call, row) => beginUndo(call, row.id, actorIdOf(call.caller)),
    async after(call) {
      const { storeId } = await storeOf(call);
      const importId = Number(call.params.importId);
      if (!call.body.background) await finishImport(call, importId, storeId);
      return readImport(call, storeId, importId);
    },
  }),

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

  route(api.getSkippedRows, async (call) => {
    const { storeId } = await storeOf(call);
    const { skipped, skippedCount } = await readImport(call, storeId, Number(call.params.importId));
    return { problems: explain(skipped, call.language), problemCount: skippedCount };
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

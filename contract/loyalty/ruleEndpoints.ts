import { z } from "zod";

import { editOf } from "../http/edits";
import { endpoint } from "../http/endpoint";
import { instant, pageOf, pageQuery, storeParams } from "../http/fields";
import { cardLook } from "./look";
import { offer } from "./promotion";
import { ruleChange, ruleInput, seenVersion, versionedRule } from "./rule";
import { reward } from "./terms";

export const ruleUndoHours = 24;

/** All that a counter or a store's screen needs to say what an earn would give right now. */
const ruleNow = z.intersection(
  versionedRule,
  z.object({
    promotion: offer.nullable(),
    /** The store's business day. */
    today: z.string(),
    look: cardLook,
  }),
);
export type RuleNow = z.output<typeof ruleNow>;

export const getRule = endpoint({
  method: "GET",
  path: "/stores/:storeId/rule",
  summary: "A store's loyalty rule, the promotion that is running, and the look of its card",
  access: ["guest"],
  reads: ["rule", "store"],
  params: storeParams,
  reply: ruleNow,
});

export const setRule = endpoint({
  method: "PUT",
  path: "/stores/:storeId/rule",
  summary: "Change the loyalty rule. Cards keep what they had reached or begun",
  access: ["staff"],
  changes: ["rule", "cards"],
  params: storeParams,
  body: ruleChange,
  reply: ruleNow,
});

export const undoRule = endpoint({
  method: "POST",
  path: "/stores/:storeId/rule/undo",
  summary: "Take back the last change of rule, as its author or an owner, within a day",
  access: ["staff"],
  changes: ["rule", "cards"],
  params: storeParams,
  body: z.object({ seenVersion }),
  reply: ruleNow,
});

const ruleEffects = z.object({
  /** Cards that could redeem something more as soon as the rule is saved. */
  cardsGaining: z.int(),
  /** The goals that cards would keep beside the new one, and how many keep each. */
  kept: z.array(reward.extend({ cards: z.int() })),
  /** Under a points rule: the stamps beyond whole rewards, and the cards that hold them. */
  loose: z.object({ cards: z.int(), stamps: z.int() }),
  /** Under a stamp rule: the points that are left to spend. */
  leftPoints: z.object({ cards: z.int(), points: z.int() }),
});
export type RuleEffects = z.infer<typeof ruleEffects>;

export const previewRule = endpoint({
  method: "POST",
  path: "/stores/:storeId/rule/preview",
  summary: "What a rule would do to the cards that customers hold. It changes nothing",
  access: ["staff"],
  reads: ["rule"],
  params: storeParams,
  body: ruleInput,
  reply: ruleEffects,
});

const colleague = z.object({ name: z.string().nullable(), maskedPhone: z.string() }).nullable();

const ruleRecord = z.object({
  id: z.string(),
  rule: versionedRule,
  /** What a stamp was converted at, if this change converted any. */
  pointsPerStamp: z.int().nullable(),
  createdAt: instant,
  /** Null for a store's first rule, and where the author was not recorded. */
  author: colleague,
  undoneAt: instant.nullable(),
  undoneBy: colleague,
  /** The caller may undo it now. */
  undoable: z.boolean(),
});
export type RuleRecord = z.infer<typeof ruleRecord>;

export const listRuleHistory = endpoint({
  method: "GET",
  path: "/stores/:storeId/rule/history",
  summary: "Who changed the rule to what, newest first",
  access: ["staff"],
  reads: ["rule"],
  params: storeParams,
  query: pageQuery(z.string().regex(/^\d{1,9}$/)),
  reply: pageOf(ruleRecord),
});

export const getLastRules = endpoint({
  method: "GET",
  path: "/stores/:storeId/rule/last",
  summary: "The rule in force, and the store's last rule of the other type",
  access: ["staff"],
  reads: ["rule"],
  params: storeParams,
  reply: z.object({ current: versionedRule, other: versionedRule.nullable() }),
});

export const setCardLook = endpoint({
  method: "PATCH",
  path: "/stores/:storeId/card-look",
  summary: "Choose the colour of the store's card, or the icon of its stamp",
  access: ["owner"],
  changes: ["rule"],
  params: storeParams,
  body: editOf(cardLook),
  reply: cardLook,
});

import * as promotionApi from "@store-stamp/contract/loyalty/promotionEndpoints";
import * as api from "@store-stamp/contract/loyalty/ruleEndpoints";

import { toPage } from "../http/paging";
import { route } from "../http/route";
import { readRuleNow } from "./earningTerms";
import { changeLook } from "./look";
import { createPromotion, endPromotion, listPromotions, updatePromotion } from "./promotions";
import { changeRule, readRuleHistory, undoRuleChange } from "./ruleChanges";
import { effectsOf } from "./ruleEffects";
import { currentRule, ruleInForce, toRule } from "./rules";

export const ruleRoutes = [
  route(api.getRule, (call) => readRuleNow(call, call.params.storeId)),

  route(api.setRule, async (call) => {
    await changeRule(call, call.caller, call.body);
    return readRuleNow(call, call.caller.storeId);
  }),

  route(api.undoRule, async (call) => {
    await undoRuleChange(call, call.caller, call.body.seenVersion);
    return readRuleNow(call, call.caller.storeId);
  }),

  route(api.previewRule, (call) => effectsOf(call, call.caller.storeId, call.body)),

  route(api.listRuleHistory, async (call) => {
    const { cursor, limit } = call.query;
    const records = await readRuleHistory(call, call.caller, cursor, limit + 1);
    return toPage(records, limit, ({ id }) => id);
  }),

  route(api.getLastRules, async (call) => {
    const { storeId } = call.caller;
    const current = await currentRule(call, storeId);
    const other = await ruleInForce(call, storeId, current.type === "stamp" ? "point" : "stamp");
    return { current, other: other ? toRule(other) : null };
  }),

  route(api.setCardLook, (call) => changeLook(call, call.caller.storeId, call.body)),

  route(promotionApi.listPromotions, (call) => listPromotions(call, call.caller.storeId)),

  route(promotionApi.createPromotion, (call) =>
    createPromotion(call, call.caller.storeId, call.body),
  ),

  route(promotionApi.updatePromotion, (call) =>
    updatePromotion(call, call.caller.storeId, call.params.id, call.body),
  ),

  route(promotionApi.endPromotion, (call) =>
    endPromotion(call, call.caller.storeId, call.params.id),
  ),
];

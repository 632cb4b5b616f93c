import type { Module } from "../module";
import { cardRoutes } from "./cardRoutes";
import { convertStamps } from "./conversion";
import { counterRoutes } from "./counterRoutes";
import { eraseCards } from "./erase";
import { expirePoints, remindOfExpiry } from "./expiry";
import { loyaltyInvariants } from "./invariants";
import { loyaltyNotices } from "./notices";
import { ruleRoutes } from "./ruleRoutes";
import { addRule } from "./rules";

export const loyaltyModule: Module = {
  routes: [...cardRoutes, ...counterRoutes, ...ruleRoutes],
  routines: [
    "loyalty/terms.sql",
    "loyalty/ledger.sql",
    "loyalty/visits.sql",
    "loyalty/conversion.sql",
    "loyalty/imported.sql",
    "loyalty/earn.sql",
  ],
  chores: [expirePoints, remindOfExpiry, convertStamps],
  notices: loyaltyNotices,
  invariants: loyaltyInvariants,
  erase: eraseCards,
  storeCreated: (scope, storeId, { rule }) => addRule(scope, storeId, rule),
};

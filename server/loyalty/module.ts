import type { Module } from "../module";
import { cardRoutes } from "./cardRoutes";
import { counterRoutes } from "./counterRoutes";
import { eraseCards } from "./erase";
import { expirePoints, remindOfExpiry } from "./expiry";
import { loyaltyInvariants } from "./invariants";
import { loyaltyNotices } from "./notices";
import { addRule } from "./rules";

export const loyaltyModule: Module = {
  routes: [...cardRoutes, ...counterRoutes],
  routines: ["loyalty/ledger.sql", "loyalty/earn.sql"],
  chores: [expirePoints, remindOfExpiry],
  notices: loyaltyNotices,
  invariants: loyaltyInvariants,
  erase: eraseCards,
  storeCreated: (scope, storeId, { rule }) => addRule(scope, storeId, rule),
};

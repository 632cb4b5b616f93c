import type { Language } from "@store-stamp/contract/language";
import type { NewStore } from "@store-stamp/contract/stores/endpoints";
import { storeRefusals } from "@store-stamp/contract/stores/refusals";
import { sql } from "drizzle-orm";

import { sameSecret } from "../auth/keyring";
import type { Requested } from "../auth/signInLabel";
import { signInNumber } from "../auth/users";
import type { Scope } from "../context";
import { createStore } from "./stores";
import { stores } from "./tables";

/** The set-up link's token while no store exists, and null ever after. */
export async function setupTokenIfNeeded({ db, keyring }: Scope): Promise<string | null> {
  const [anyStore] = await db.select({ id: stores.id }).from(stores).limit(1);
  return anyStore ? null : keyring.digest("set-up link", "");
}

/** For a store that gives no stamps yet. Nobody earns under it until earning is switched on. */
function ruleForLater(language: Language): NewStore["rule"] {
  return {
    type: "stamp",
    stampsForReward: 10,
    smallerRewards: [],
    rewardText: { ko: "사은품", en: "A free gift" }[language],
  };
}

export async function setUpFirstStore(
  scope: Requested,
  token: string,
  store: Omit<NewStore, "rule"> & Partial<Pick<NewStore, "rule">>,
  language: Language,
) {
  await scope.db.execute(sql`select pg_advisory_xact_lock(hashtext('first store'))`);
  const expected = await setupTokenIfNeeded(scope);
  if (!expected) throw storeRefusals.already_set_up();
  if (!sameSecret(token, expected)) throw storeRefusals.setup_link_invalid();
  await createStore(
    scope,
    store.rule
      ? { ...store, rule: store.rule }
      : { ...store, rule: ruleForLater(language), services: { ...store.services, stamps: false } },
  );
  return signInNumber(scope, store.ownerPhone, language);
}

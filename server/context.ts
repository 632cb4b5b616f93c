import type { Keyring } from "./auth/keyring";
import type { Clock } from "./clock";
import type { Change } from "./db/changes";
import type { Database, Db } from "./db/database";
import type { Log } from "./log";
import type { Module } from "./module";
import type { Relay } from "./notices/relay";
import type { PaymentGateway } from "./orders/gateway";

/** The operator's own builds of the app, which links open where they are installed. */
export interface PhoneApps {
  iosId?: string;
  androidId?: string;
  androidFingerprints?: string[];
}

/** What a running server is made of. The process, the demo and the tests each choose the parts. */
export interface Parts {
  database: Database;
  clock: Clock;
  log: Log;
  modules: Module[];
  relay: Relay | null;
  /** Without it, no store can take orders. */
  gateway: PaymentGateway | null;
  adminToken: string;
  /** Where links point. Without it, none is offered. */
  publicUrl: string | null;
  /** There is no public address, so each request is given the server's own on the shop's network. */
  linksToLan?: boolean;
  phoneApps?: PhoneApps;
  trustProxy: boolean | string[];
  demo: boolean;
}

export interface Context extends Parts {
  keyring: Keyring;
}

/**
 * One request or one step of due work. Query through `db`, never `database`: inside a transaction
 * `db` is that transaction, and the embedded database would wait on itself for ever.
 */
export interface Scope extends Context {
  db: Db;
  now: Date;
  /** Within a transaction: what `noteChange` holds back until the commit. */
  uncommitted?: Change[];
}

export function openScope(context: Context): Scope {
  return Object.assign({}, context, {
    db: context.database.db,
    now: context.clock.now(),
    uncommitted: undefined,
  });
}

/** Makes a thing once for each running server, such as a loader or a set of sends under way. */
export function perServer<Thing>(make: (context: Context) => Thing): (context: Context) => Thing {
  const made = new WeakMap<Keyring, Thing>();
  return (context) => {
    const thing = made.get(context.keyring) ?? make(context);
    made.set(context.keyring, thing);
    return thing;
  };
}

import { issueCode, verifyCode } from "../../contract/auth/endpoints";
import type { User } from "../../contract/auth/user";
import {
  type DemoRole,
  listDemoMessages,
  setDemoClock,
  signInToDemo,
} from "../../contract/demo/endpoints";
import type { Device, DeviceKind } from "../../contract/devices/device";
import { issuePairingCode, pair } from "../../contract/devices/pairing";
import { type Endpoint, pathOf, type ReplyOf, type RequestOf } from "../../contract/http/endpoint";
import { earn } from "../../contract/loyalty/counterEndpoints";
import { createStore } from "../../contract/stores/endpoints";

export const adminToken = "admin-token-of-the-browser-tests-0123456789";

export interface SignedIn {
  token: string;
  user: User;
}

/** What the app keeps of a sign-in. A person's is as release 0.1.0 wrote it. */
export function storedSession(as: {
  token: string;
  user: User | null;
  device?: Device | null;
}): string {
  const { token, user, device } = as;
  const facingThePublic = device &&
    device.kind !== "staff" && {
      lockedStoreId: device.storeId,
      lockedHome: `/locked/${device.kind}`,
    };
  const state = { token, user, device, lockedStoreId: null, ...facingThePublic };
  return JSON.stringify({ state, version: 0 });
}

// Above the demo's sample customers. Each worker has its own servers, and so its own count.
let lastNumber = 8000;

/** A number that no other test on this server has, as `010-0000-8001`. */
export function newPhone(): string {
  return `010-0000-${++lastNumber}`;
}

export const stampRule = {
  type: "stamp",
  stampsForReward: 10,
  rewardText: "아메리카노 1잔",
} as const;
export const pointRule = {
  type: "point",
  pointRatePct: 5,
  minRedeemPoints: 1000,
  pointExpiryDays: 365,
} as const;

type StoreFields = Partial<RequestOf<typeof createStore>["body"]>;

/** Sets a test's scene through the server's API. */
export class Api {
  /** Every code and token seen, none of which may reach the server's log. */
  readonly secrets = new Set([adminToken]);

  constructor(private readonly url: string) {}

  /** Calls an endpoint as a user, the operator or a guest. A refusal throws. */
  async call<E extends Endpoint>(
    endpoint: E,
    input: Partial<RequestOf<E>> = {},
    as?: { token: string },
  ): Promise<ReplyOf<E>> {
    const { params, query, body } = input as Record<string, Record<string, string> | undefined>;
    const token = endpoint.access.includes("operator") ? (as?.token ?? adminToken) : as?.token;
    const search = query ? `?${new URLSearchParams(query)}` : "";
    const response = await fetch(`${this.url}/api${pathOf(endpoint, params)}${search}`, {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(endpoint.body && { "content-type": "application/json" }),
      },
      body: endpoint.body && JSON.stringify(body ?? {}),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${endpoint.method} ${endpoint.path}: ${response.status} ${text}`);
    return endpoint.reply?.parse(JSON.parse(text)) as ReplyOf<E>;
  }

  async issueCode(phone: string): Promise<string> {
    const { code } = await this.call(issueCode, { body: { phone } });
    this.secrets.add(code);
    return code;
  }

  async signIn(phone = newPhone()): Promise<SignedIn & { phone: string }> {
    const code = await this.issueCode(phone);
    const signedIn = await this.call(verifyCode, { body: { phone, code } });
    this.secrets.add(signedIn.token);
    return { ...signedIn, phone };
  }

  signInToDemo(role: DemoRole, store?: "cafe" | "grill"): Promise<SignedIn> {
    return this.call(signInToDemo, { body: { role, store } });
  }

  /** A new store, by default a café that gives stamps, with its owner signed in. */
  async createStore(fields: StoreFields = {}) {
    const body = {
      name: "모퉁이 커피",
      category: "카페",
      ownerPhone: newPhone(),
      rule: stampRule,
      ...fields,
    };
    const { id } = await this.call(createStore, { body });
    return { id, name: body.name, owner: await this.signIn(body.ownerPhone) };
  }

  /** Pairs a device with the owner's store. Pass the result as a page's `as`. */
  async pairDevice(owner: SignedIn, kind: DeviceKind, name = `${kind} tablet`) {
    const input = { params: { storeId: owner.user.storeId ?? "" }, body: { name, kind } };
    const { code } = await this.call(issuePairingCode, input, owner);
    this.secrets.add(code);
    return this.call(pair, { body: { code } });
  }

  /** `amount` is stamps, or won paid. */
  earn(staff: SignedIn, phone: string, amount: number) {
    return this.call(earn, { body: { phone, amount } }, staff);
  }

  /** What the demo's test phone shows for a number, newest first. */
  async messagesTo(phone: string) {
    return (await this.call(listDemoMessages, { query: { phone } })).items;
  }
}

/** For a server that one test has to itself, since the clock never goes back. */
export class PrivateApi extends Api {
  async setClock(now: Date | string): Promise<void> {
    await this.call(setDemoClock, { body: { now: new Date(now).toISOString() } });
  }
}

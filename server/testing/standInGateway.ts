import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import { Webhook } from "standardwebhooks";

import type { Charge, ChargeOutcome, Refund, RefundOutcome } from "../orders/gateway";

export type GatewayCall = (Charge & { type: "pay" }) | (Refund & { type: "refund" });

/** `fail` is a 500 before any money moves. After it has moved, `drop` and `hang` lose the reply. */
export type Behaviour = "answer" | "decline" | "fail" | "drop" | "hang" | Unfinished;

/** Replies that move no money, and leave the call open. */
type Unfinished =
  Extract<ChargeOutcome, { status: "awaiting_payer" }> | { status: "needs_account" };

const accountLastsMs = 30 * 60_000;

/** A gateway on loopback that follows docs/orders.md and keeps books that a test can check. */
export class StandInGateway {
  readonly secret = `whsec_${randomBytes(24).toString("base64")}`;
  url = "";
  /** Every correctly signed call, retries included. */
  readonly calls: GatewayCall[] = [];
  /** By the call's id, each once. */
  readonly charges = new Map<string, Charge & { outcome: ChargeOutcome }>();
  readonly refunds = new Map<string, Refund>();
  /** By `depositRef`. */
  readonly deposits = new Map<string, { orderId: string; amount: number }>();
  /** Replace it to make calls go wrong. */
  behave: (call: GatewayCall) => Behaviour = () => "answer";

  private readonly hanging: (() => void)[] = [];
  private readonly server = createServer((request, response) => {
    const answer = async () => {
      const headers = request.headers as Record<string, string>;
      const body = await text(request);
      new Webhook(this.secret).verify(body, headers);
      const call = JSON.parse(body) as GatewayCall;
      this.calls.push(call);
      const behaviour = this.behave(call);
      if (behaviour === "fail") return response.writeHead(500).end();
      if (typeof behaviour === "object") return response.end(JSON.stringify(behaviour));
      const outcome = call.type === "pay" ? this.pay(call, behaviour) : this.refund(call);
      if (behaviour === "drop") return response.destroy();
      if (behaviour === "hang") await new Promise<void>((resume) => this.hanging.push(resume));
      response.writeHead(200, { "content-type": "application/json" });
      return response.end(JSON.stringify(outcome));
    };
    answer().catch(() => response.writeHead(401).end());
  });

  /** `now` dates the accounts' deadlines. */
  constructor(private readonly now: () => Date = () => new Date()) {}

  async start(): Promise<this> {
    await once(this.server.listen(0, "127.0.0.1"), "listening");
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, "close");
  }

  get settings() {
    return { PAYMENT_URL: this.url, PAYMENT_SECRET: this.secret };
  }

  /** Answers the calls that hang, and every call from now on. */
  recover(): void {
    this.behave = () => "answer";
    for (const resume of this.hanging.splice(0)) resume();
  }

  /** Takes a deposit, and gives the signed callback to post to `/api/payments/deposits`. */
  deposit(orderId: string, amount: number, depositRef: string = randomUUID()) {
    this.deposits.set(depositRef, { orderId, amount });
    return this.sign({ orderId, depositRef, amount });
  }

  /** Any callback, ready to post. */
  sign(callback: object) {
    const id = randomUUID();
    const body = JSON.stringify(callback);
    const sentAt = new Date();
    const headers = {
      "webhook-id": id,
      "webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
      "webhook-signature": new Webhook(this.secret).sign(id, sentAt, body),
    };
    return { body, headers };
  }

  /** Won taken less won given back, for one order or for all. */
  held(orderId?: string): number {
    const sum = (moves: { orderId: string; amount: number }[]) =>
      moves.reduce(
        (won, move) => won + (move.orderId === (orderId ?? move.orderId) ? move.amount : 0),
        0,
      );
    const paid = [...this.charges.values()].filter(({ outcome }) => outcome.status === "paid");
    return sum([...paid, ...this.deposits.values()]) - sum([...this.refunds.values()]);
  }

  private pay(charge: Charge, behaviour: Behaviour): ChargeOutcome {
    const outcome = this.charges.get(charge.id)?.outcome ?? this.decide(charge, behaviour);
    this.charges.set(charge.id, { ...charge, outcome });
    return outcome;
  }

  private decide({ method, abandoned }: Charge, behaviour: Behaviour): ChargeOutcome {
    if (behaviour === "decline" || abandoned) return { status: "declined" };
    const paymentRef = randomUUID();
    if (method !== "vaccount") return { status: "paid", paymentRef };
    const deadline = new Date(this.now().getTime() + accountLastsMs).toISOString();
    return {
      status: "awaiting_deposit",
      paymentRef,
      bank: "대역은행",
      account: "111-222",
      deadline,
    };
  }

  private refund(refund: Refund): RefundOutcome {
    this.refunds.set(refund.id, refund);
    return { status: "refunded" };
  }
}

import { after, seoulMoment } from "@store-stamp/contract/time/seoul";
import { afterAll, afterEach, beforeAll, beforeEach, expect } from "vitest";

import { grantRole } from "../auth/users";
import { SettableClock } from "../clock";
import { openScope } from "../context";
import { rows } from "../db/query";
import { createLog } from "../log";
import { modules } from "../modules";
import { channelHealth } from "../notices/tables";
import { findProblems } from "../operator/module";
import { localGateway } from "../orders/localGateway";
import { assembleServer } from "../server";
import { defaultDailyMessages } from "../settings";
import { runDueWork } from "../work/worker";
import { injectingClient } from "./client";
import { migratedDatabase } from "./databases";
import { adminToken, people } from "./people";

/** A Friday, at noon in Seoul. Every test starts here. */
export const startOfTest = seoulMoment("2027-01-08", "12:00");

/** Records every attempt. Replace `accepts` to make it fail, hang, or give a whole result. */
function recordingRelay() {
  return {
    channels: ["messenger", "sms"],
    dailyLimit: defaultDailyMessages,
    attempts: [],
    sent: [],
    accepts: () => true,
    async send(message) {
      this.attempts.push(message);
      const accepted = await this.accepts(message);
      if (accepted === true) this.sent.push(message);
      return accepted.outcome ? accepted : { outcome: accepted ? "sent" : "failed" };
    },
  };
}

/**
 * One server for a test file, on the database of the running project, with a clock that stands
 * still. After each test the audit must be clean and no error logged. `parts` replaces any part.
 */
export function useServer(parts = {}) {
  const clock = new SettableClock();
  const relay = recordingRelay();
  const logged = [];
  let server;

  const clientFor = (token) => injectingClient(server.app, token);
  const scope = () => openScope(server.context);
  const work = () => runDueWork(server.context);
  const { signIn, openStore } = people(clientFor);

  beforeAll(async () => {
    const log = createLog({ write: (line) => logged.push(JSON.parse(line)) });
    const database = await migratedDatabase(log);
    const publicUrl = "https://shop.example";
    server = await assembleServer({
      database,
      clock,
      log,
      modules,
      relay,
      gateway: localGateway(clock),
      adminToken,
      publicUrl,
      trustProxy: false,
      demo: false,
      ...parts,
    });
  });
  beforeEach(async () => {
    clock.set(startOfTest);
    Object.assign(relay, recordingRelay());
    await scope().db.delete(channelHealth);
  });
  afterEach(async () => {
    expect(logged.splice(0).filter(({ level }) => level >= 50)).toEqual([]);
    expect(await findProblems(scope())).toEqual([]);
  });
  afterAll(() => server?.close());

  return {
    ...{ clock, relay, logged, clientFor, scope, work, signIn, openStore },
    get app() {
      return server.app;
    },
    get guest() {
      return clientFor();
    },
    get operator() {
      return clientFor(adminToken);
    },
    query: (statement) => rows(scope().db, statement),

    /** Moves the clock and runs no due work: call `work` for that. */
    advance: (ms) => clock.set(after(clock.now(), ms)),
    /** The same, to a time in Seoul such as "2027-03-31 23:59". */
    setTime: (seoulTime) => clock.set(seoulMoment(...seoulTime.split(" "))),

    /** What the relay has taken for a number once the due work has run, oldest first. */
    async messagesTo(phone) {
      await work();
      const sent = relay.sent.filter(({ to }) => to === phone);
      // Sends overlap and may end in any order, so notices are put back as they were queued.
      const numberOf = ({ id }) => Number(id.split("_")[2]);
      const notices = sent.filter(numberOf).sort((a, b) => numberOf(a) - numberOf(b));
      return sent.map((message) => (numberOf(message) ? notices.shift() : message));
    },

    /** Signs in an employee of the store who is not its owner. */
    async hire(store) {
      const employee = await signIn();
      await grantRole(scope(), employee.id, { role: "staff", storeId: store.id });
      return employee;
    },
  };
}

/** A client that holds the link in a message. */
export function linkIn(server, message) {
  return server.clientFor(message.body.split("#").at(-1));
}

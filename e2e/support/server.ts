import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect } from "@playwright/test";
import getPort from "get-port";

import { shortLivedFlags } from "../../scripts/serverProcess";
import { adminToken, type Api } from "./api";
import { lanHost } from "./browser";

export interface ServerOptions {
  /** `serve` keeps its data in a temporary directory, and starts with no store. */
  mode?: "demo" | "serve";
  /** `serve --lan`, which pages reach over plain HTTP by a name, and so in no secure context. */
  lan?: boolean;
  env?: Record<string, string>;
}

const setupLink = /\/setup#\S+/;

/** The built server, as a process of its own on a free port. */
export class TestServer<Helpers extends Api = Api> {
  readonly url: string;
  private readonly localUrl: string;
  readonly api: Helpers;
  private log = "";
  private process?: ChildProcess;

  private constructor(
    private readonly port: number,
    private readonly dataDir: string,
    private readonly options: ServerOptions,
    helpers: new (url: string) => Helpers,
  ) {
    this.localUrl = `http://127.0.0.1:${port}`;
    this.url = options.lan ? `http://${lanHost}:${port}` : this.localUrl;
    this.api = new helpers(this.localUrl);
  }

  static async create<Helpers extends Api>(
    helpers: new (url: string) => Helpers,
    options: ServerOptions = {},
  ) {
    const dataDir = await mkdtemp(join(tmpdir(), "store-stamp-e2e-"));
    return new TestServer(await getPort({ host: "127.0.0.1" }), dataDir, options, helpers);
  }

  async start(): Promise<void> {
    // Only these settings, so that a developer's own DATABASE_URL or relay is never touched.
    const env = {
      PORT: String(this.port),
      DATA_DIR: this.dataDir,
      ADMIN_TOKEN: adminToken,
      ...this.options.env,
    };
    const command = this.options.lan ? ["serve", "--lan"] : [this.options.mode ?? "demo"];
    const child = spawn(process.execPath, [...shortLivedFlags, "dist/store-stamp.js", ...command], {
      env,
    });
    this.process = child;
    for (const output of [child.stdout, child.stderr])
      output.on("data", (text) => (this.log += text));

    const answers = () =>
      fetch(`${this.localUrl}/api/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    await expect
      .poll(async () => child.exitCode !== null || answers(), { timeout: 80_000, intervals: [100] })
      .toBe(true);
    if (child.exitCode !== null) throw new Error(`The server did not start:\n${this.log}`);
  }

  async stop(): Promise<void> {
    const child = this.process;
    if (!child || child.exitCode !== null || child.signalCode !== null) return;
    child.kill();
    await once(child, "exit");
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  async dispose(): Promise<void> {
    await this.stop();
    await rm(this.dataDir, { recursive: true, force: true });
  }

  /** The one-time link that `serve` prints until a store exists. */
  async setupUrl(): Promise<string> {
    await expect.poll(() => this.log).toMatch(setupLink);
    return this.url + (setupLink.exec(this.log)?.[0] ?? "");
  }

  /** Takes the lines logged since the last call that hold a phone number, a code or a token. */
  takeLeaks(): string[] {
    const lines = this.log.split("\n");
    this.log = "";
    const secrets = [...this.api.secrets].map(
      (secret) => `(?<![\\w.])${secret.replaceAll(".", "\\.")}(?![\\w.])`,
    );
    const leak = new RegExp(["(?<![\\d.])(0|82 ?)10[- ]?0000[- ]?\\d{4}", ...secrets].join("|"));
    return lines.filter((line) => leak.test(line));
  }
}

import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import https from "node:https";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { parseEnv } from "node:util";

import getPort from "get-port";
import { expect, onTestFinished, test } from "vitest";
import which from "which";

import { installDebianPackages } from "../../scripts/debian";
import { emptyPostgresUrl, scratchFolder } from "../testing/databases";
import { adminToken, people } from "../testing/people";
import { serve } from "../testing/processes";

const recipe = (name) => fs.readFileSync(join("deploy", name), "utf8");
const has = (program) => which.sync(program, { nothrow: true }) !== null;
const [host, domain] = ["127.0.0.1", "shop.example"];

/** The recipe as it stands, under options that keep Caddy to loopback and to an authority of its own. */
async function startCaddy(upstream) {
  const [folder, httpPort, httpsPort] = [
    scratchFolder(),
    await getPort({ host }),
    await getPort({ host }),
  ];
  const options = [
    ...["admin off", "local_certs", "skip_install_trust", `default_bind ${host}`],
    ...[`http_port ${httpPort}`, `https_port ${httpsPort}`, `storage file_system ${folder}`],
  ];
  const site = recipe("Caddyfile").replace("127.0.0.1:4000", upstream);
  fs.writeFileSync(join(folder, "Caddyfile"), `{\n${options.join("\n")}\n}\n${site}`);
  const caddy = spawn("caddy", ["run"], {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: folder },
    stdio: "ignore",
  });
  const ended = once(caddy, "exit");
  onTestFinished(() => caddy.kill("SIGKILL") && ended);

  function send(protocol, options, body) {
    const headers = { host: domain, ...options.headers };
    return new Promise((resolve, reject) => {
      protocol
        .request({ host, ...options, headers }, resolve)
        .on("error", reject)
        .end(body);
    }).then(async (reply) => ({
      status: reply.statusCode,
      headers: reply.headers,
      body: await text(reply),
    }));
  }
  const authority = () => fs.readFileSync(join(folder, "pki/authorities/local/root.crt"));
  return {
    plain: (path) => send(http, { port: httpPort, path }),
    secure: async (path, options = {}, body) =>
      send(https, { port: httpsPort, path, servername: domain, ca: authority(), ...options }, body),
  };
}

test.runIf(has("caddy") || installDebianPackages("caddy"))(
  "the Caddy recipe serves the shop over HTTPS",
  async () => {
    const server = await serve({
      ...parseEnv(recipe("store-stamp.env")),
      ...{ DATABASE_URL: await emptyPostgresUrl(), ADMIN_TOKEN: adminToken },
    });
    expect(server.output()).toContain("https://shop.example/setup#");
    const { id, owner } = await people(server.clientFor).openStore();
    const { plain, secure } = await startCaddy(new URL(server.url).host);
    await expect
      .poll(() => secure("/api/ready"), { timeout: 60_000 })
      .toMatchObject({ status: 204 });

    expect(await plain("/staff")).toMatchObject({
      status: 308,
      headers: { location: expect.stringMatching(/^https:\/\/shop\.example(:\d+)?\/staff$/) },
    });
    expect(await secure(`/s/${id}`)).toMatchObject({
      headers: { "strict-transport-security": expect.stringContaining("max-age") },
      body: expect.stringContaining(`https://shop.example/s/${id}`),
    });

    const post = (path, type, body) =>
      secure(
        path,
        {
          method: "POST",
          headers: { authorization: `Bearer ${owner.token}`, "content-type": type },
        },
        body,
      );
    const earned = await post(
      "/api/earn",
      "application/json",
      JSON.stringify({ phone: "010-0000-5678", amount: 2 }),
    );
    expect(JSON.parse(earned.body).balance).toBe(2);

    // Nearly the largest upload arrives whole, and it is the server that judges it.
    const form = new FormData();
    form.append("file", new Blob([Buffer.alloc(14_000_000)]), "photo.jpg");
    const upload = new Response(form);
    const judged = await post(
      "/api/photos",
      upload.headers.get("content-type"),
      Buffer.from(await upload.arrayBuffer()),
    );
    expect(JSON.parse(judged.body).code).toBe("not_a_picture");
  },
);

test.runIf(has("systemd-analyze"))("systemd finds no fault in the service file", () => {
  const { status, stderr } = spawnSync(
    "systemd-analyze",
    ["verify", "deploy/store-stamp.service"],
    { encoding: "utf8" },
  );
  expect({
    status,
    faults: stderr.split("\n").filter((line) => line.includes("store-stamp")),
  }).toEqual({ status: 0, faults: [] });
});

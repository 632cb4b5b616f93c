import { expect, test } from "vitest";

import { scratchFolder } from "../testing/databases";
import { serve } from "../testing/processes";

const fingerprint = (pair) => Array(32).fill(pair).join(":");

test("a server names the phone apps that its settings do, and no others", async () => {
  const DATA_DIR = scratchFolder();
  async function filesWith(settings) {
    const server = await serve({ DATA_DIR, PUBLIC_URL: "https://shop.example", ...settings });
    const files = [];
    for (const name of ["apple-app-site-association", "assetlinks.json"]) {
      const reply = await fetch(`${server.url}/.well-known/${name}`, { redirect: "error" });
      expect(reply.headers.get("content-type")).toMatch(/^application\/json/);
      files.push(reply.ok ? await reply.json() : reply.status);
    }
    await server.stop();
    return files;
  }

  const appID = "ABCDE12345.example.shop";
  const components = ["/w", "/c", "/pair", "/wait/*", "/store/*", "/orders/*"].map((path) => ({
    "/": path,
  }));
  expect(await filesWith({ IOS_APP_ID: appID })).toEqual([
    { applinks: { details: [{ appIDs: [appID], components }] } },
    404,
  ]);

  const target = {
    namespace: "android_app",
    package_name: "example.shop",
    sha256_cert_fingerprints: [fingerprint("AB"), fingerprint("0C")],
  };
  expect(
    await filesWith({
      ANDROID_APP_ID: "example.shop",
      ANDROID_FINGERPRINTS: `${fingerprint("AB")}, ${fingerprint("0c")}`,
    }),
  ).toEqual([404, [{ relation: ["delegate_permission/common.handle_all_urls"], target }]]);
});

import appLinkPaths from "@store-stamp/contract/appLinkPaths.json" with { type: "json" };
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { FastifyInstance } from "fastify";

import type { PhoneApps } from "../context";

/** Tells iOS and Android which apps may open this server's links. */
export function serveAppLinks(app: FastifyInstance, apps: PhoneApps = {}): void {
  const components = appLinkPaths.map((path) => ({ "/": path }));
  const files = {
    "apple-app-site-association": apps.iosId && {
      applinks: { details: [{ appIDs: [apps.iosId], components }] },
    },
    "assetlinks.json": apps.androidId && [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: apps.androidId,
          sha256_cert_fingerprints: apps.androidFingerprints,
        },
      },
    ],
  };
  for (const [name, content] of Object.entries(files)) {
    app.get(`/.well-known/${name}`, { schema: { hide: true } }, () => {
      if (!content) throw commonRefusals.not_found();
      return content;
    });
  }
}

import fs from "node:fs";
import { join } from "node:path";

import { randomToken } from "./keyring";
import { OperatorError } from "../operatorError";
import type { Settings } from "../settings";

const tokenFile = ({ DATA_DIR }: Settings) => join(DATA_DIR, "admin-token");

export function readAdminToken(settings: Settings): string {
  if (settings.ADMIN_TOKEN) return settings.ADMIN_TOKEN;
  const file = tokenFile(settings);
  if (fs.existsSync(file)) return fs.readFileSync(file, "utf8").trim();
  throw new OperatorError(
    `ADMIN_TOKEN is not set and ${file} is missing. Use the server's DATA_DIR.`,
  );
}

export function readOrCreateAdminToken(settings: Settings): string {
  const file = tokenFile(settings);
  if (!settings.ADMIN_TOKEN && !fs.existsSync(file)) {
    fs.mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    // Linked into place, so that servers that start together agree on one whole token.
    const draft = `${file}.${process.pid}`;
    fs.writeFileSync(draft, randomToken(), { mode: 0o600, flush: true });
    try {
      fs.linkSync(draft, file);
    } catch (error) {
      if (!fs.existsSync(file)) throw error;
    } finally {
      fs.rmSync(draft);
    }
  }
  return readAdminToken(settings);
}

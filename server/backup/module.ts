import { downloadBackup } from "@store-stamp/contract/operator/endpoints";

import { route } from "../http/route";
import type { Module } from "../module";
import { streamBackup } from "./dump";

export const backupModule: Module = {
  routes: [route(downloadBackup, async (call) => ({ content: streamBackup(call) }))],
};

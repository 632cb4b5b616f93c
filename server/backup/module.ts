import { downloadBackup } from "@store-stamp/contract/operator/endpoints";
import { downloadOwnBackup } from "@store-stamp/contract/owner/endpoints";

import { route } from "../http/route";
import type { Module } from "../module";
import { requireOneStore } from "../stores/onlyStore";
import { streamBackup } from "./dump";

export const backupModule: Module = {
  routes: [
    route(downloadBackup, async (call) => ({ content: streamBackup(call) })),

    route(downloadOwnBackup, async (call) => {
      await requireOneStore(call);
      return { content: streamBackup(call) };
    }),
  ],
};

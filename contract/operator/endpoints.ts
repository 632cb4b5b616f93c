import { z } from "zod";

import { endpoint } from "../http/endpoint";

export const audit = endpoint({
  method: "GET",
  path: "/admin/audit",
  summary: "List every broken invariant in the data",
  access: ["operator"],
  reads: [],
  reply: z.object({ problems: z.array(z.object({ rule: z.string(), id: z.string() })) }),
});

export const getServerInfo = endpoint({
  method: "GET",
  path: "/server",
  summary: "What this server is able to do",
  access: ["guest"],
  reads: [],
  reply: z.object({
    demo: z.boolean(),
    /** Where links point. Null means that no link or QR code can be offered. */
    publicUrl: z.string().nullable(),
    canSendMessages: z.boolean(),
    canTakePayments: z.boolean(),
  }),
});

export const getMetrics = endpoint({
  method: "GET",
  path: "/admin/metrics",
  summary: "This process's metrics, for Prometheus",
  access: ["operator"],
  reads: [],
  download: "text/plain; version=0.0.4",
});

export const downloadBackup = endpoint({
  method: "GET",
  path: "/admin/backup",
  summary: "A backup of everything as it stands at one moment",
  access: ["operator"],
  reads: [],
  download: "application/gzip",
});

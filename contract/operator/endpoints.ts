import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { instant } from "../http/fields";
import { paymentMethods } from "../orders/order";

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
    /** That address is on the shop's own network, so a phone must be on its Wi-Fi. */
    linksNeedWifi: z.boolean(),
    canSendMessages: z.boolean(),
    canTakePayments: z.boolean(),
    paymentMethods: z.array(z.enum(paymentMethods)),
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

export const acceptClock = endpoint({
  method: "POST",
  path: "/server/accept-clock",
  summary:
    "Take the date on the server's clock as right after a jump. An owner may if theirs is the only store",
  access: ["owner", "operator"],
  changes: ["store"],
  reply: z.object({ now: instant }),
});

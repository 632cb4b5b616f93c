import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { id, pageOf, pageQuery, serialId } from "../http/fields";
import { phone } from "../phone";
import { notice } from "./notice";

/** How often an open screen, or the local Notifier, asks the server again. */
export const pollMs = 5_000;

export const localPushTokenPrefix = "local:";

const pushToken = z.string().regex(/^[\x21-\x7e]{1,500}$/);

export const listNotices = endpoint({
  method: "GET",
  path: "/notices",
  summary: "The caller's inbox, newest first",
  access: ["customer"],
  reads: ["notices"],
  query: pageQuery(serialId),
  reply: pageOf(notice).extend({ unread: z.int() }),
});

export const markNoticesRead = endpoint({
  method: "POST",
  path: "/notices/read",
  summary: "Mark the inbox as read up to a notice",
  access: ["customer"],
  changes: ["notices"],
  body: z.object({ throughId: serialId }),
});

export const registerPushToken = endpoint({
  method: "PUT",
  path: "/me/push-token",
  summary: "Send pushes to this sign-in. A token that starts with `local:` must collect them",
  access: ["customer"],
  changes: [],
  body: z.object({ token: pushToken }),
});

export const collectPushes = endpoint({
  method: "POST",
  path: "/notices/collect",
  summary: "Take the pushes that wait for the local Notifier, and tell the server that it listens",
  access: ["customer"],
  changes: [],
  body: z.object({ token: pushToken.startsWith(localPushTokenPrefix) }),
  reply: z.object({ items: z.array(notice) }),
});

export const getLink = endpoint({
  method: "GET",
  path: "/link",
  summary: "The card or wait that the caller's link opens, and the link's full token",
  access: ["cardLink", "waitLink", "companionLink"],
  reads: [],
  reply: z.object({ subjectId: id, token: z.string() }),
});

export const reportDelivery = endpoint({
  method: "POST",
  path: "/messages/reports",
  summary: "For the relay, signed as Standard Webhooks: whether a message that it took has arrived",
  access: ["guest"],
  changes: [],
  signed: true,
  body: z.object({ id: z.string().max(200), delivered: z.boolean() }),
});

export const sendTestMessage = endpoint({
  method: "POST",
  path: "/admin/test-message",
  summary: "Send one text now, and tell what the provider answered. Nothing is stored",
  access: ["operator"],
  reads: [],
  body: z.object({ phone }),
  reply: z.object({ outcome: z.enum(["sent", "later", "failed"]), answer: z.string().optional() }),
});

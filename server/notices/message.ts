import { linkUrl } from "@store-stamp/contract/links";
import { type Channel, channels } from "@store-stamp/contract/notices/notice";

import type { Context } from "../context";
import type { Due } from "./due";
import type { RelayMessage } from "./relay";
import { renderNotice, templateOf, withLink } from "./render";
import { shortLinkToken } from "./shortLinks";
import { toSmsText } from "./smsText";

/**
 * The time keeps it unique after a restore, which can hand out a notice's number again. A reminder
 * that starts again needs new ids, or a relay would ignore it as one that it has already taken.
 */
function messageId({ id, createdAtMs, channel, restarts }: Due): string {
  return `notice_${createdAtMs}_${id}_${channel}${restarts > 0 ? `_${restarts}` : ""}`;
}

const idPattern = new RegExp(
  `^notice_(\\d{1,13})_(\\d{1,15})_(${channels.join("|")})(?:_(\\d{1,3}))?$`,
);

export function readMessageId(text: string) {
  const [, createdAtMs, id, channel, restarts = 0] = idPattern.exec(text) ?? [];
  if (!channel) return null;
  const createdAt = new Date(Number(createdAtMs));
  return { id: Number(id), createdAt, channel: channel as Channel, restarts: Number(restarts) };
}

/** A provider's template takes only text and numbers. */
const isPlain = ([, value]: [string, unknown]) => value !== undefined && typeof value !== "object";

export function messageFor(context: Context, notice: Due, storeName: string): RelayMessage {
  const { channel, language } = notice;
  const { link } = templateOf(context, notice.template);
  const { publicUrl } = context;
  const url = link && publicUrl && linkUrl(publicUrl, link.kind, shortLinkToken(context, notice));
  const { kind, template, variables, body } = renderNotice(context, notice, storeName, language);
  const text = url ? withLink(body, url) : body;
  return {
    id: messageId(notice),
    channel,
    to: (channel === "push" ? notice.pushToken : notice.phone) ?? "",
    kind,
    template,
    language,
    variables: Object.fromEntries(Object.entries({ ...variables, link: url }).filter(isPlain)),
    body: channel === "sms" ? toSmsText(text) : text,
  };
}

// Runs while the app is still loading, which takes seconds on a slow phone. It shows a link's number
// or balance from the first reply. It must stay tiny: no React, no zod, nothing but types and texts.
import { isShortLink, linkSubjectId } from "@store-stamp/contract/links";
import type { Card } from "@store-stamp/contract/loyalty/card";
import type { Wait } from "@store-stamp/contract/waitlist/wait";

import { cardPreview, waitPreview } from "./previews";

const root = document.getElementById("root");

// The app empties the root as it starts. A fault before that means that this browser cannot run it.
addEventListener("error", () => document.getElementById("too-old")?.removeAttribute("class"));

async function read<Reply>(path: string, token: string): Promise<Reply> {
  const reply = await fetch(`/api${path}`, { headers: { authorization: `Bearer ${token}` } });
  if (!reply.ok) throw new Error(reply.statusText);
  return reply.json();
}

/** The app has drawn a screen that is no longer waiting for its first reply. */
function hasTakenOver(storeName: string): boolean {
  const screen = root?.querySelector("[role=main]");
  if (!screen) return false;
  return screen.textContent.includes(storeName) || !screen.querySelector("[role=progressbar]");
}

async function previewLink(): Promise<void> {
  const token = location.hash.slice(1);
  const isWait = /^\/(w|wait\/[\w-]+)$/.test(location.pathname);
  if (!root || !(isWait || location.pathname === "/c")) return;
  const id = isShortLink(token)
    ? (await read<{ subjectId: string }>("/link", token)).subjectId
    : linkSubjectId(token);
  if (!id) return;
  const subject = await read<Wait | (Card & { maskedPhone: string })>(
    `/${isWait ? "waitlist" : "cards"}/${id}`,
    token,
  );
  if (hasTakenOver(subject.storeName)) return;

  const preview = "queueNo" in subject ? waitPreview(subject) : cardPreview(subject);
  document.body.append(preview);
  const watcher = new MutationObserver(() => {
    if (!hasTakenOver(subject.storeName)) return;
    watcher.disconnect();
    preview.remove();
  });
  watcher.observe(root, { childList: true, subtree: true });
}

// The app asks again, and says what is wrong.
previewLink().catch(() => {});

// Runs while the app is still loading, which takes seconds on a slow phone. It shows a link's number
// or balance from the first reply. It must stay tiny: no React, no zod, nothing but types and texts.
import { isShortLink, linkSubjectId } from "@store-stamp/contract/links";
import type { Card } from "@store-stamp/contract/loyalty/card";
import type { Wait } from "@store-stamp/contract/waitlist/wait";

import { keepEarlyReply } from "@/services/api/earlyReplies";

import { fetchSharedCode, hasAppStarted, loadApp } from "./loadApp";
import { cardPreview, waitPreview } from "./previews";

const root = document.getElementById("root");

// The app empties the root as it starts. A fault before that means that this browser cannot run it.
addEventListener("error", () => document.getElementById("too-old")?.removeAttribute("class"));

loadApp();

/** The app draws its first screen from the same reply. */
async function read<Reply>(path: string, token: string | null = null): Promise<Reply> {
  const headers = token ? { authorization: `Bearer ${token}` } : undefined;
  const reply = await fetch(`/api${path}`, { headers });
  if (!reply.ok) throw new Error(reply.statusText);
  const data = (await reply.json()) as Reply;
  if (!hasAppStarted()) keepEarlyReply(path, token, data);
  return data;
}

/** The app has drawn a screen that is no longer waiting for its first reply. */
function hasTakenOver(storeName: string): boolean {
  const screen = root?.querySelector("[role=main]");
  if (!screen) return false;
  return screen.textContent.includes(storeName) || !screen.querySelector("[role=progressbar]");
}

function show(preview: HTMLElement, storeName: string): void {
  if (!root || hasTakenOver(storeName)) return;
  document.body.append(preview);
  const watcher = new MutationObserver(() => {
    if (!hasTakenOver(storeName)) return;
    watcher.disconnect();
    preview.remove();
  });
  watcher.observe(root, { childList: true, subtree: true });
}

async function readLink<Subject>(collection: string) {
  const given = location.hash.slice(1);
  const token = isShortLink(given) ? (await read<{ token: string }>("/link", given)).token : given;
  const id = linkSubjectId(token);
  if (!id) throw new Error("No link");
  return { token, subject: await read<Subject>(`/${collection}/${id}`, token) };
}

async function openCard(): Promise<void> {
  const { subject: card } = await readLink<Card & { maskedPhone: string }>("cards");
  show(cardPreview(card), card.storeName);
}

async function openWait(): Promise<void> {
  const { token, subject: wait } = await readLink<Wait>("waitlist");
  if (hasAppStarted()) return show(waitPreview(wait), wait.storeName);

  function openMenu() {
    history.pushState(null, "", `/wait/${wait.id}/menu#${token}`);
    void Promise.allSettled([
      read(`/waitlist/${wait.id}/cart`, token),
      read(`/stores/${wait.storeId}/menu`),
      read(`/stores/${wait.storeId}/content`),
    ]);
  }

  show(waitPreview(wait, openMenu), wait.storeName);
  history.replaceState(null, "", `/wait/${wait.id}#${token}`);
}

// After a failure the app asks again, and says what is wrong.
if (/^\/(w|wait\/[\w-]+)$/.test(location.pathname)) openWait().catch(() => {});
else if (location.pathname === "/c") openCard().catch(() => {});
else if (!location.pathname.startsWith("/wait/")) fetchSharedCode();

import { onlineManager } from "@tanstack/react-query";

/** Longer than any receipt or ticket stays on a screen. */
const idleMs = 70_000;
const checkEveryMs = 30_000;

/** A script's name holds a hash of its content, and the first ones name all the others. */
const scriptsOf = (page: Document) =>
  Array.from(page.scripts, (script) => script.getAttribute("src"));

async function isOutdated(): Promise<boolean> {
  const reply = await fetch("/index.html");
  if (!reply.ok) return false;
  const served = new DOMParser().parseFromString(await reply.text(), "text/html");
  const running = scriptsOf(document);
  return scriptsOf(served).some((script) => !running.includes(script));
}

/**
 * Keeps the whole app on the device, so that it reloads with no network, and reloads it for a new
 * release once nobody is using it. Returns a way to stop.
 */
export function followReleases(mayReload: () => boolean): () => void {
  // Browsers have service workers only over HTTPS.
  if (!__DEV__) navigator.serviceWorker?.register("/service-worker.js").catch(() => {});

  let touchedAt = Date.now();
  const noteTouch = () => (touchedAt = Date.now());
  const isIdle = () =>
    Date.now() - touchedAt > idleMs &&
    onlineManager.isOnline() &&
    !document.querySelector('[role="dialog"], [role="alertdialog"]') &&
    mayReload();

  async function check() {
    if (isIdle() && (await isOutdated()) && isIdle()) location.reload();
  }

  const timer = setInterval(() => void check().catch(() => {}), checkEveryMs);
  const touches = ["pointerdown", "keydown"];
  for (const touch of touches) document.addEventListener(touch, noteTouch, true);
  return () => {
    clearInterval(timer);
    for (const touch of touches) document.removeEventListener(touch, noteTouch, true);
  };
}

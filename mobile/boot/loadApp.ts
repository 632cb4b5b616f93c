import { sayOffline } from "./previews";

const waiting = Array.from(document.querySelectorAll("script[data-stage]"));
let toStart = waiting.length;

const retryMs = 2_000;
let retry: ReturnType<typeof setTimeout> | undefined;

/** A reload with no network would swap the preview for the browser's error page. */
async function reloadIfServed(): Promise<void> {
  const reply = await fetch("/api/health").catch(() => null);
  if (reply?.ok) return location.reload();
  sayOffline();
  setTimeout(reloadIfServed, retryMs);
}

/** The later scripts will fail without this one, which is no fault of the browser's. */
function startAgain(): void {
  document.getElementById("too-old")?.remove();
  retry ??= setTimeout(reloadIfServed, retryMs);
}

function requestNext(): void {
  const src = waiting.shift()?.getAttribute("src");
  const inOrder = { src, async: false, onerror: startAgain };
  if (src) document.head.append(Object.assign(document.createElement("script"), inOrder));
}

/** Loads the scripts of `start/` two at a time. All at once, they would all arrive at the end. */
export function loadApp(): void {
  addEventListener("stage", () => {
    toStart -= 1;
    requestNext();
  });
  requestNext();
  requestNext();
}

/** The router reads the address as it starts, so only until then can this script choose the screen. */
export const hasAppStarted = () => toStart === 0;

/** Every screen but a link's needs these scripts, which would otherwise wait for the app to ask. */
export function fetchSharedCode(): void {
  for (const script of document.querySelectorAll("script[data-shared]")) {
    const hint = { rel: "preload", as: "script", href: script.getAttribute("src") };
    document.head.append(Object.assign(document.createElement("link"), hint));
  }
}

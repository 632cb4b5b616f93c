/* global release, files */
// Keeps one release of the app on a store's device. The server puts `release` and its `files` above.

const page = "/index.html";
/** A shop's Wi-Fi often hangs rather than fails. */
const patienceMs = 4_000;

self.addEventListener("install", (event) => {
  const stored = caches.open(release).then((cache) => cache.addAll([page, ...files]));
  event.waitUntil(stored.then(() => self.skipWaiting()));
});

self.addEventListener("activate", (event) => {
  const dropOthers = (names) =>
    Promise.all(names.filter((name) => name !== release).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOthers)
      .then(() => self.clients.claim()),
  );
});

/** The server's page, so that a new release is never held back. The stored one only in its absence. */
async function openPage(request) {
  const timeUp = new Promise((resolve) => setTimeout(resolve, patienceMs));
  const served = fetch(request);
  const reply = await Promise.race([served, timeUp]).catch(() => {});
  // A proxy answers 502 for a server that is down.
  if (reply && reply.status < 500) return reply;
  return (await caches.match(page, { ignoreVary: true })) ?? served;
}

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === "navigate" && !/^\/(api|s)\//.test(pathname)) {
    event.respondWith(openPage(request));
  } else if (files.includes(pathname)) {
    event.respondWith(
      caches.match(pathname, { ignoreVary: true }).then((kept) => kept ?? fetch(request)),
    );
  }
});

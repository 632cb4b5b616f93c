import type NoSleep from "nosleep.js";

interface Hold {
  take(): Promise<unknown>;
  release(): void;
}

function wakeLock(): Hold {
  let lock: Promise<WakeLockSentinel> | undefined;
  return {
    async take() {
      const held = await lock?.catch(() => undefined);
      if (!held || held.released) await (lock = navigator.wakeLock.request("screen"));
    },
    release: () =>
      void lock?.then(
        (held) => held.release(),
        () => {},
      ),
  };
}

/** Plain HTTP has no wake locks. A silent video does the same, once a touch lets it play. */
function silentVideo(): Hold {
  let video: NoSleep | undefined;
  import("nosleep.js").then(
    ({ default: Video }) => (video = new Video()),
    () => {},
  );
  return { take: async () => video?.enable(), release: () => video?.disable() };
}

// A hold ends whenever the page is hidden, and some browsers grant one only at a touch.
const occasions = ["visibilitychange", "click"];

export function keepAwake(): () => void {
  const hold = "wakeLock" in navigator ? wakeLock() : silentVideo();
  const take = () => void hold.take().catch(() => {});
  take();
  for (const occasion of occasions) document.addEventListener(occasion, take, true);
  return () => {
    for (const occasion of occasions) document.removeEventListener(occasion, take, true);
    hold.release();
  };
}

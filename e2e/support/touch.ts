import type { Locator, Page } from "@playwright/test";

/** Marks a double tap's second touch. */
const secondTapRadius = 7;

/**
 * Runs in the page. A busy machine may deliver a second tap so late that it is no double tap, and the
 * app would rightly act on it. Such a tap is withheld.
 */
function watchTouches(radius) {
  const touches = { last: { x: 0, y: 0, at: 0 }, isSecond: false, doubleTaps: 0 };
  Object.assign(window, { touches });
  const options = { capture: true, passive: false };
  const withholdIfLate = (event) => {
    if (!touches.isSecond || performance.now() - touches.last.at < 690) return false;
    event.preventDefault();
    event.stopImmediatePropagation();
    return true;
  };
  const onLift = (event) => {
    const [{ clientX: x, clientY: y, radiusX }] = event.changedTouches;
    touches.isSecond = Math.round(radiusX) === radius;
    if (!touches.isSecond) touches.last = { x, y, at: performance.now() };
    else if (!withholdIfLate(event)) touches.doubleTaps += 1;
  };
  addEventListener("touchend", onLift, options);
  addEventListener("click", withholdIfLate, options);
  for (const type of ["pointerdown", "keydown"])
    addEventListener(type, () => (touches.isSecond = false), options);
}

export async function prepareTouchScreen(page: Page): Promise<void> {
  await page.addInitScript(watchTouches, secondTapRadius);
}

/**
 * Taps a control, then the same place again, whatever is there by then. The page must be a `touch`
 * device. Says whether the second tap came in time to reach the page.
 */
export async function doubleTap(
  control: Locator,
  gapMs = 200,
  position?: { x: number; y: number },
): Promise<boolean> {
  const page = control.page();
  const devtools = await page.context().newCDPSession(page);
  await control.tap({ position });
  const { x, y, sinceMs, before } = await page.evaluate(() => {
    const { last, doubleTaps } = window["touches"];
    return { ...last, sinceMs: performance.now() - last.at, before: doubleTaps };
  });
  await new Promise((resolve) => setTimeout(resolve, gapMs - sinceMs));
  // A finger never lands twice on the same point.
  const finger = { x: x + 3, y: y - 2, radiusX: secondTapRadius, radiusY: secondTapRadius };
  await Promise.all([
    devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [finger] }),
    devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
  ]);
  await devtools.detach();
  return (await page.evaluate(() => window["touches"].doubleTaps)) > before;
}

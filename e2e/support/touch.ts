import type { Locator, Page } from "@playwright/test";

/** Marks a double tap's second touch. */
const secondTapRadius = 7;

/**
 * Runs in the page, and withholds two kinds of tap that only a busy test machine makes: a first tap
 * on a control that has changed since the test aimed at it, and a second tap so late that it is no
 * double tap. The app would rightly act on both.
 */
function watchTouches(radius) {
  const touches = { aim: null, isSecond: false, landed: null, doubleTaps: 0 };
  Object.assign(window, { touches });
  const options = { capture: true, passive: false };

  function withholds(event) {
    const { aim, isSecond, landed } = touches;
    const isAstray = isSecond
      ? !landed || performance.now() - landed.at >= 690
      : aim && !(aim.control.contains(event.target) && aim.control.ariaLabel === aim.label);
    if (!isAstray) return false;
    if (!isSecond) touches.landed = null;
    event.preventDefault();
    event.stopImmediatePropagation();
    return true;
  }

  function onLift(event) {
    const [{ clientX: x, clientY: y, radiusX }] = event.changedTouches;
    touches.isSecond = Math.round(radiusX) === radius;
    if (withholds(event)) return;
    if (touches.isSecond) touches.doubleTaps += 1;
    else touches.landed = { x, y, at: performance.now() };
  }

  addEventListener("touchend", onLift, options);
  addEventListener("click", withholds, options);
  for (const type of ["pointerdown", "keydown"])
    addEventListener(type, () => (touches.isSecond = false), options);
}

export async function prepareTouchScreen(page: Page): Promise<void> {
  await page.addInitScript(watchTouches, secondTapRadius);
}

type Position = { x: number; y: number };

/** Taps a control of a `touch` device, and aims again if it changed in the instant before. */
export async function aimedTap(control: Locator, position?: Position) {
  for (;;) {
    await control.evaluate((element) => {
      const aim = { control: element, label: element.ariaLabel };
      Object.assign(window["touches"], { aim, landed: null });
    });
    await control.tap({ position });
    const tap = await control.page().evaluate(() => {
      const { landed, doubleTaps } = Object.assign(window["touches"], { aim: null });
      return landed && { ...landed, sinceMs: performance.now() - landed.at, doubleTaps };
    });
    if (tap) return tap;
  }
}

/**
 * Taps a control, then the same place again, whatever is there by then. Says whether the second tap
 * came in time to reach the page.
 */
export async function doubleTap(control: Locator, gapMs = 200, position?: Position) {
  const page = control.page();
  const devtools = await page.context().newCDPSession(page);
  const { x, y, sinceMs, doubleTaps } = await aimedTap(control, position);
  await new Promise((resolve) => setTimeout(resolve, gapMs - sinceMs));
  // A finger never lands twice on the same point.
  const finger = { x: x + 3, y: y - 2, radiusX: secondTapRadius, radiusY: secondTapRadius };
  await Promise.all([
    devtools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [finger] }),
    devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
  ]);
  await devtools.detach();
  return (await page.evaluate(() => window["touches"].doubleTaps)) > doubleTaps;
}

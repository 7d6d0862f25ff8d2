/** A locator's centre, or a point `{x, y}` as it is. */
export async function pointOf(target) {
  if (!target.boundingBox) return target;
  await target.waitFor();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Waits until the first element that a selector finds has stood still for some frames. */
export const standsStill = (page, selector) =>
  page.evaluate(async (part) => {
    const place = () => JSON.stringify(document.querySelector(part).getBoundingClientRect());
    for (let still = 0, last; still < 8;) {
      await new Promise(requestAnimationFrame);
      still = place() === last ? still + 1 : 0;
      last = place();
    }
  }, selector);

/** Runs in the page. Timers that fall due between `holdTimers()` and `releaseTimers()` fire at the latter. */
function installTimerHold() {
  const { setTimeout: set, clearTimeout: clear } = window;
  let due;
  window.setTimeout = (callback, ms, ...values) => {
    const id = set(() => (due ? due.set(id, () => callback(...values)) : callback(...values)), ms);
    return id;
  };
  window.clearTimeout = (id) => {
    due?.delete(id);
    clear(id);
  };
  window.holdTimers = () => (due = new Map());
  window.releaseTimers = () => {
    due.forEach((fire) => fire());
    due = undefined;
  };
}

/** Real touch input, through the browser's own gesture handling. Targets are locators or points. */
export async function touchFor(page, cdp) {
  await page.addInitScript(installTimerHold);
  let fingers = [];
  const send = (type) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: fingers.map((at, id) => ({ ...at, id })) });
  const frame = () => page.evaluate(() => new Promise(requestAnimationFrame));

  const touch = {
    /** Puts a finger on each target. */
    async down(...targets) {
      fingers = await Promise.all(targets.map(pointOf));
      await send('touchStart');
      return fingers[0];
    },
    /** Moves each finger to its target, a step per frame. */
    async move(targets, steps = 8) {
      const from = fingers;
      const to = await Promise.all([targets].flat().map(pointOf));
      for (let step = 1; step <= steps; step++) {
        const between = (axis, n) => from[n][axis] + ((to[n][axis] - from[n][axis]) * step) / steps;
        fingers = to.map((_, n) => ({ x: between('x', n), y: between('y', n) }));
        await send('touchMove');
        await frame();
      }
    },
    /** Keeps the fingers still. The time is part of the gesture, which the browser and the app both measure. */
    rest: (ms) => page.waitForTimeout(ms),
    /** Lifts the fingers after they have come to rest. A lift in motion is a fling, which swallows the next tap. */
    async drop() {
      await touch.rest(120);
      await touch.up();
    },
    async up() {
      fingers = [];
      await send('touchEnd');
    },
    /** Holds a target until `until` has passed, which is an assertion of what the hold brings about. */
    async hold(target, until) {
      await touch.down(target);
      await until();
      await touch.up();
    },
    /** A quick swipe. Its events carry their own times, so its speed does not depend on the machine's. */
    async flick(from, to) {
      const began = Date.now() / 1000;
      const at = (step) => ({ x: from.x + ((to.x - from.x) * step) / 8, y: from.y + ((to.y - from.y) * step) / 8 });
      const sendAt = (step, type, touchPoints = [at(step)]) =>
        cdp.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: began + step * 0.012 });
      for (let step = 0; step < 8; step++) await sendAt(step, step ? 'touchMove' : 'touchStart');
      await Promise.all([sendAt(8, 'touchMove'), sendAt(8, 'touchEnd', [])]);
    },
    /** Makes touches while the page's timers stand still, so that they are quick ones however slow the machine is. */
    async quickly(makeTouches) {
      await page.evaluate(() => window.holdTimers());
      await makeTouches();
      await page.evaluate(() => window.releaseTimers());
    },
    /** Taps each target in quick succession. All are located first, and each finger slips by `slip`. */
    async tapQuickly(targets, slip = { x: 0, y: 0 }) {
      const points = await Promise.all(targets.map(pointOf));
      const sendAt = (type, ...touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
      await touch.quickly(async () => {
        for (const { x, y } of points) {
          // Sent in one go, since the browser takes a finger that lingers for a long press.
          const slipped = { x: x + slip.x, y: y + slip.y };
          await Promise.all([sendAt('touchStart', { x, y }), sendAt('touchMove', slipped), sendAt('touchEnd')]);
          await frame();
        }
      });
    },
    async drag(from, to, steps) {
      await touch.down(from);
      await touch.move(to, steps);
      await touch.up();
    },
  };
  return touch;
}

/** The browser's Back button. Unlike `page.goBack`, it does not wait for a navigation, which the app may decline. */
export async function pressBack(page) {
  const cdp = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await cdp.send('Page.getNavigationHistory');
  await cdp.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

// The app's clock stands still unless a test moves it, and while the server answers. So no test waits or races.
import { act } from '@testing-library/react-native';
import { layOut } from './layout';
import { answered } from './network';

/** Every test starts on Monday 1 March 2027, at 08:00 in Berlin. */
const TODAY = Date.parse('2027-03-01T07:00:00Z');
const FRAME_MS = 16;
const STEP_MS = 100;
/** Long enough for a sheet to leave, and for an edit to be sent. */
const SETTLE_MS = 400;
const PATIENCE_MS = 15_000;

const { setImmediate: nodeSetImmediate } = globalThis;

export function startClock() {
  jest.useFakeTimers({ now: TODAY, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(performance.now()), FRAME_MS);
  globalThis.cancelAnimationFrame = (frame) => clearTimeout(frame);
}

/** Runs all that needs no time: promises, renders, layout, and requests. */
async function flush() {
  for (let busy = true; busy;) {
    await act(async () => {
      do await new Promise(nodeSetImmediate);
      while (await answered());
    });
    busy = layOut();
  }
}

/** Lets time pass for the app. */
export async function wait(ms = SETTLE_MS) {
  await flush();
  for (let left = ms; left > 0; left -= STEP_MS) {
    act(() => jest.advanceTimersByTime(Math.min(left, STEP_MS)));
    await flush();
  }
}

/** Lets time pass until `check` stops throwing, and gives its result. */
export async function eventually(check) {
  for (let waited = 0; ; waited += STEP_MS) {
    try {
      return await check();
    } catch (error) {
      if (waited >= PATIENCE_MS) throw error;
    }
    await wait(STEP_MS);
  }
}

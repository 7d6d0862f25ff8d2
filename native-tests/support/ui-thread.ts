// Under Jest, Reanimated runs a worklet as the closure that it is, so one that would crash a phone passes. Here
// Gantry's worklets run as on the UI thread: from their source text, with only the values that they captured.

/** Library functions that are worklets on a phone, but not in the builds that Jest loads. */
const WORKLETS_ON_A_PHONE = ['scheduleOnRN', 'scheduleOnUI', 'runOnJS', 'runOnUI', 'cancelAnimation'];
/** Library functions whose function arguments run on the UI thread. */
const TAKE_WORKLETS = [
  'scheduleOnUI',
  'runOnUI',
  'useAnimatedProps',
  'useAnimatedReaction',
  'useAnimatedScrollHandler',
  'useAnimatedStyle',
  'useDerivedValue',
  'useFrameCallback',
];
/** Those whose last argument is a callback, for when the animation has ended. */
const ANIMATIONS = ['withDecay', 'withSpring', 'withTiming'];
/** Those that hand a plain function back to the JavaScript thread. */
const HAND_BACK = ['scheduleOnRN', 'runOnJS'];
const COPIED_WHOLE = /^(Map|Set|RegExp|Error|ArrayBuffer|\w+Array)$/;

const copies = new WeakMap();
const plainFunctions = new WeakMap();
const compiled = new Map();

const isOurs = (worklet) => worklet.__initData && !worklet.__initData.location.includes('node_modules');

/** What a value becomes on the UI thread. A plain function can only be handed back, and a class instance is lost. */
export function onUiThread(value) {
  if (typeof value === 'function') return copyFunction(value);
  if (value === null || typeof value !== 'object' || value._isReanimatedSharedValue) return value;
  if (Array.isArray(value)) return value.map(onUiThread);
  const kind = value.constructor?.name ?? 'Object';
  if (COPIED_WHOLE.test(kind)) return value;
  if (kind !== 'Object') throw new Error(`A worklet captured an instance of ${kind}`);
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, onUiThread(part)]));
}

function copyFunction(original) {
  // The libraries' own worklets, and animated refs, are used as they are.
  if ((original.__workletHash && !isOurs(original)) || 'current' in original) return original;
  if (!copies.has(original)) {
    const copy = original.__workletHash ? fromSource(original) : uncallable(original);
    copies.set(original, copy).set(copy, copy);
  }
  return copies.get(original);
}

function uncallable(plain) {
  const copy = () => {
    throw new Error(`A worklet called ${plain.name || 'a function'}, which is not a worklet`);
  };
  plainFunctions.set(copy, plain);
  return copy;
}

function fromSource({ __closure, __workletHash, __initData: { code } }) {
  if (!compiled.has(code)) compiled.set(code, new Function(`return (${code}\n)`)());
  const run = (...values) => compiled.get(code).apply(self, values);
  const self = { __closure: onUiThread(__closure), _recur: run };
  // Reanimated finds the shared values that a hook depends on in its worklet's closure.
  return Object.assign(run, { __closure, __workletHash });
}

/** The exports of Reanimated or Worklets, with each worklet that is passed to them moved to the UI thread. */
export function withUiThread(library) {
  const changed = { __esModule: true, ...library, default: library.default };
  const changeArguments = (names, change) =>
    names
      .filter((name) => name in library)
      .forEach((name) => {
        const changing = (...values) => library[name](...values.map(change));
        copies.set(changing, changing);
        changed[name] = changing;
      });
  // A hook's list of dependencies stays on the JavaScript thread.
  changeArguments(TAKE_WORKLETS, (value) => (Array.isArray(value) ? value : onUiThread(value)));
  // A callback that a running worklet has made is on the UI thread already.
  changeArguments(ANIMATIONS, (value) => (value?.__workletHash ? onUiThread(value) : value));
  changeArguments(HAND_BACK, (value) => plainFunctions.get(value) ?? value);
  for (const name of WORKLETS_ON_A_PHONE) if (changed[name]) copies.set(changed[name], changed[name]);
  return changed;
}

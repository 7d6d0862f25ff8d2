import { nativeViews } from './layout';

/** React's flag on a component whose function ran. */
const PERFORMED_WORK = 1;

function countIn(fiber, counts) {
  const component = fiber.type?.render ?? fiber.type;
  if (typeof component === 'function' && fiber.flags & PERFORMED_WORK) {
    const name = component.displayName ?? component.name;
    counts[name] = (counts[name] ?? 0) + 1;
    counts.total++;
  }
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) countIn(child, counts);
}

/** How often each component rendered during an action, by its name, and the `total`. */
export async function countRenders(action) {
  const counts = { total: 0 };
  const devTools = globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__;
  devTools.onCommitFiberRoot = (_renderer, root) => countIn(root.current, counts);
  await action().finally(() => delete devTools.onCommitFiberRoot);
  return counts;
}

/** How many native views are mounted in a view, or in the whole app. */
export const countViews = (within) => nativeViews(within).length;

// What only phones have, a screen reader's actions and haptics, on the real controllers with the native modules faked.
import { beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { barOf, layOut, sideOf } from '@/core/gantt/layout';
import { DEFAULT_PREFS } from '@/core/queries/prefs';
import { at, planWith } from '@/core/testing/plans';
import { DAY } from '@/core/time/wall';
import { useToast } from '@/ui/Toast';
import { Interaction } from './interaction';
import { Viewport } from './viewport';

const felt = vi.hoisted(() => []);
vi.mock('@/platform/haptics', () => ({ haptics: new Proxy({}, { get: (_, kind) => () => felt.push(kind) }) }));
vi.mock('react-native', () => ({ Keyboard: { dismiss() {} } }));
vi.mock('react-native-worklets', () => ({ scheduleOnUI: (job) => job() }));
vi.mock('react-native-reanimated', () => ({
  makeMutable: (value) => ({ get: () => value, set: (next) => void (value = next) }),
  clamp: (value, least, most) => Math.min(Math.max(value, least), most),
  cancelAnimation() {},
  Easing: { out() {}, poly() {} },
}));
vi.mock('@/ui/theme', () => ({ TOUCH_TARGET: 44 }));
vi.mock('./labels', () => ({ labelWidth: () => 0 }));

const now = at('2027-03-01 09:00');
const plan = planWith(Array.from({ length: 50 }, (_, n) => ({ name: `T${n}`, start: now + n * 30 * DAY })));
const metrics = { nameWidth: 130, width: 230, maxHeight: 440, rowHeight: 44, headerHeight: 56, fontScale: 1 };
const nameAt = (row) => ({ x: 50, y: 56 + 44 * row + 22 });

let viewport, interaction, commands;
beforeEach(() => {
  const content = { layout: layOut(plan, plan.tasks), metrics, now, query: [] };
  commands = { link: vi.fn(), unlink: vi.fn(), edit: vi.fn(), labelOf: () => '' };
  viewport = new Viewport({ state: createStore(() => ({ prefs: DEFAULT_PREFS })) }, content, true);
  interaction = new Interaction(viewport, content, commands);
  felt.length = 0;
});

test('a screen reader shows a bar, edits, links and unlinks', () => {
  const [, parent, child] = plan.tasks;
  const side = () => sideOf(barOf(child, viewport.camera.zoom.get()), viewport.view);
  expect(side()).toBe(1);
  interaction.act(child, 'show');
  expect(side()).toBe(0);
  interaction.act(child, 'edit');
  expect(commands.edit).toHaveBeenCalledWith('T2');
  interaction.act(parent, 'link');
  interaction.act(child, 'activate');
  expect(commands.link).toHaveBeenCalledWith('T1', 'T2', expect.any(Function));
  interaction.act(child, 'unlink');
  expect(commands.unlink).toHaveBeenCalledWith('T2', expect.any(Function));
});

test('a screen reader turns pages of rows, each with one row of the last', () => {
  const places = ['nextRows', 'nextRows', 'previousRows'].map((action) => {
    interaction.act(plan.tasks[0], action);
    return viewport.camera.y.get() / 44;
  });
  expect(places).toEqual([9, 18, 9]);
});

test('a name tap, a lift and each new target are felt', () => {
  interaction.touches.tap(nameAt(3), false);
  interaction.touches.hold(nameAt(0));
  for (const row of [0, 1, 2]) interaction.dragOver(row);
  interaction.touches.drop(nameAt(2));
  expect(felt).toEqual(['navigate', 'lift', 'select', 'select']);
  expect(commands.link).toHaveBeenCalledWith('T0', 'T2', expect.any(Function));
});

test('a link’s result goes to the link bar while children are tapped, and else to a toast above the rows', () => {
  viewport.setFrame(100, 500);
  interaction.act(plan.tasks[0], 'link');
  interaction.act(plan.tasks[1], 'activate');
  const show = commands.link.mock.lastCall[2];
  show({ text: 'Linked', detail: 'In place of T5' });
  expect(interaction.state.getState().mode).toEqual({ kind: 'tapLinking', result: 'Linked. In place of T5' });
  expect(useToast.getState().current).toBeUndefined();

  interaction.stopLinking();
  show({ text: 'Linked' });
  expect(useToast.getState().current).toEqual({ text: 'Linked', above: 156 });
  interaction.leave();
  expect(useToast.getState().current).toBeUndefined();
});

test('a cancelled drag goes back to tapping the children of the earlier parent', () => {
  interaction.act(plan.tasks[0], 'link');
  interaction.touches.hold(nameAt(3));
  expect(interaction.state.getState()).toMatchObject({ focusId: 'T3', mode: { kind: 'dragLinking' } });
  interaction.touches.cancel();
  expect(interaction.state.getState()).toMatchObject({ focusId: 'T0', mode: { kind: 'tapLinking' } });
  expect(interaction.drag.on.get()).toBe(false);
});

import { Keyboard } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import { barOf, sideOf } from '@/core/gantt/layout';
import type { Task } from '@/core/plan/plan';
import { haptics } from '@/platform/haptics';
import { TOUCH_TARGET } from '@/ui/theme';
import { dismissToast } from '@/ui/Toast';
import { isSelecting, selectRangeTo, toggleSelected } from '@/components/shared/batch/selection';
import { rowAt, type Point } from './camera';
import type { LinkDrag, TouchHandlers } from './gestures';
import { labelWidth } from './labels';
import type { LinkCommands } from './useLinkCommands';
import type { ChartContent, Viewport } from './viewport';

export interface InteractionState {
  /** The highlighted task. While linking, it is the parent. */
  focusId: string | null;
  pressedId: string | null;
  /** Where the keyboard was last, and comes back to. */
  cursorId: string | null;
  /** Whether children are being chosen, by dragging to one or by tapping them. */
  linking: 'drag' | 'tap' | null;
  /** Where the drag began, and the task that it is over. */
  heldAt: Point | null;
  targetId: string | null;
  /** What the last tap on a child did. */
  result: string | null;
}

interface ChartCommands extends LinkCommands {
  edit(id: string): void;
  labelOf(task: Task): string;
}

export type RowAction = 'activate' | 'focus' | 'show' | 'edit' | 'link' | 'unlink' | 'nextRows' | 'previousRows';

/** A touch that turns into a swipe within this time does not light its row. */
const PRESS_DELAY_MS = 70;

/** What taps and holds on the chart mean. */
export class Interaction {
  readonly state = createStore<InteractionState>(() => ({
    focusId: null,
    pressedId: null,
    cursorId: null,
    linking: null,
    heldAt: null,
    targetId: null,
    result: null,
  }));
  readonly drag: LinkDrag = { on: makeMutable(false), finger: makeMutable<Point | null>(null) };
  private pressTimer?: ReturnType<typeof setTimeout>;
  /** The parent whose children were being tapped when a drag began. */
  private resumeId: string | null = null;
  private hasLeftRow = false;
  private rowUnderFinger = -1;

  constructor(
    private readonly viewport: Viewport,
    private content: ChartContent,
    private commands: ChartCommands,
  ) {}

  update(content: ChartContent, commands: ChartCommands): void {
    const rowsChanged = content.layout.rows !== this.content.layout.rows;
    this.content = content;
    this.commands = commands;
    // Another task may now be under the finger, and the caption must name the one that a drop would take.
    if (rowsChanged && this.hasLeftRow) this.dragOver(this.rowUnderFinger);
  }

  get focused(): Task | undefined {
    const { rows, rowOf } = this.content.layout;
    return rows[rowOf.get(this.state.getState().focusId ?? '') ?? -1];
  }

  readonly touches: TouchHandlers = {
    press: (point) => {
      clearTimeout(this.pressTimer);
      if (this.state.getState().pressedId) this.state.setState({ pressedId: null });
      if (point) Keyboard.dismiss();
      const hit = point && this.hit(point);
      if (!hit || hit.part === 'row') return;
      this.pressTimer = setTimeout(() => this.state.setState({ pressedId: hit.task.id }), PRESS_DELAY_MS);
    },
    tap: (point, stoppedScroll) => {
      this.touches.press(null);
      const hit = this.hit(point);
      const choosing = isSelecting() || this.state.getState().linking;
      if (stoppedScroll && (choosing || hit?.part !== 'name')) return;
      if (!hit || (hit.part === 'row' && !choosing)) return void (choosing || this.dismiss());
      this.act(hit.task, hit.part === 'bar' && !choosing ? 'edit' : 'activate');
    },
    hold: (point) => {
      this.touches.press(null);
      const hit = this.hit(point);
      if (hit && isSelecting()) return selectRangeTo(hit.task.id, this.content.layout.rows);
      if (!hit || hit.part === 'row') return;
      const { linking, focusId } = this.state.getState();
      this.resumeId = linking ? focusId : null;
      haptics.lift();
      dismissToast();
      this.drag.finger.set(null);
      this.drag.on.set(true);
      this.state.setState({ focusId: hit.task.id, linking: 'drag', heldAt: point, targetId: null });
    },
    drop: (point) => {
      const { linking, focusId } = this.state.getState();
      if (linking !== 'drag') return;
      const child = point && this.hit(point)?.task;
      // A finger that has only strayed within its own row has not moved.
      const stayed = !point || (child?.id === focusId && !this.hasLeftRow);
      const held = this.focused;
      if (this.resumeId) this.touches.cancel();
      else this.stopLinking(stayed ? 'tap' : null);
      // While children are being tapped, a hold without a drag is only a slow tap.
      if (stayed && this.resumeId && held) this.activate(held);
      else if (!stayed && child && child.id !== focusId) this.commands.link(focusId!, child.id, this.report);
    },
    cancel: () => {
      this.touches.press(null);
      if (this.state.getState().linking !== 'drag') return;
      this.stopLinking(this.resumeId ? 'tap' : null);
      this.state.setState({ focusId: this.resumeId });
    },
  };

  /** The drag has come over another row. */
  readonly dragOver = (row: number): void => {
    const { linking, focusId } = this.state.getState();
    if (linking !== 'drag') return;
    this.rowUnderFinger = row;
    const id = this.content.layout.rows[row]?.id ?? null;
    const targetId = id === focusId ? null : id;
    this.hasLeftRow ||= id !== focusId;
    if (targetId) haptics.select();
    this.state.setState({ targetId });
  };

  readonly act = (task: Task, action: RowAction): void => {
    const { commands, viewport } = this;
    const actions: Record<RowAction, () => void> = {
      activate: () => this.activate(task),
      focus: () => {
        viewport.showRow(this.content.layout.rowOf.get(task.id) ?? 0);
        this.state.setState({ cursorId: task.id });
      },
      show: () => this.reveal(task),
      edit: () => commands.edit(task.id),
      link: () => this.state.setState({ focusId: task.id, linking: 'tap' }),
      unlink: () => commands.unlink(task.id),
      nextRows: () => viewport.turnPage(1),
      previousRows: () => viewport.turnPage(-1),
    };
    actions[action]();
  };

  stopLinking(linking: 'tap' | null = null): void {
    this.drag.on.set(false);
    this.hasLeftRow = false;
    this.state.setState({ linking, heldAt: null, targetId: null, result: null });
  }

  /** Ends linking, and drops the highlight. */
  dismiss(): void {
    this.stopLinking();
    this.state.setState({ focusId: null });
  }

  /** While children are being tapped, results go to the link bar: a toast would lie on the next rows. */
  private get report(): ((result: string) => void) | undefined {
    return this.state.getState().linking === 'tap' ? (result) => this.state.setState({ result }) : undefined;
  }

  private activate(task: Task): void {
    const { linking, focusId } = this.state.getState();
    if (isSelecting()) toggleSelected(task.id);
    else if (!linking || task.id === focusId) this.reveal(task);
    else if (task.parentId === focusId) this.commands.unlink(task.id, this.report);
    else this.commands.link(focusId!, task.id, this.report);
  }

  private reveal(task: Task): void {
    haptics.navigate();
    // It may lie where the bar is going.
    dismissToast();
    this.viewport.reveal(task, this.labelWidthOf(task), this.state.getState().focusId === task.id);
    this.state.setState({ focusId: task.id, cursorId: task.id });
  }

  private labelWidthOf(task: Task): number {
    return labelWidth(this.commands.labelOf(task), this.content.metrics.fontScale);
  }

  /** A bar takes the touches on its label, and is at least a thumb wide. An arrow counts as its row's name. */
  private hit(point: Point): { task: Task; part: 'name' | 'bar' | 'row' } | undefined {
    const { camera, view } = this.viewport;
    const task = this.content.layout.rows[rowAt(camera, point)];
    if (!task) return undefined;
    const x = view.left + point.x - this.content.metrics.nameWidth;
    const bar = barOf(task, camera.zoom.get());
    const side = sideOf(bar, view);
    if (x < view.left + (side < 0 ? TOUCH_TARGET : 0) || (side > 0 && x > view.right - TOUCH_TARGET))
      return { task, part: 'name' };
    const reach = Math.max((TOUCH_TARGET - (bar.right - bar.left)) / 2, 6);
    const onBar = side >= 0 && x >= bar.left - reach && x <= bar.right + Math.max(reach, this.labelWidthOf(task));
    return { task, part: onBar ? 'bar' : 'row' };
  }
}

import { Keyboard } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import { barOf, sideOf } from '@/core/gantt/layout';
import type { Task } from '@/core/plan/plan';
import { haptics } from '@/platform/haptics';
import { TOUCH_TARGET } from '@/ui/theme';
import { dismissToast, showToast, useToast, type ToastOptions } from '@/ui/Toast';
import { isSelecting, selectRangeTo, toggleSelected } from '@/components/shared/batch/selection';
import { rowAt, type Point } from './camera';
import type { LinkDrag, TouchHandlers } from './gestures';
import { labelWidth } from './labels';
import type { LinkCommands } from './useLinkCommands';
import type { ChartContent, Viewport } from './viewport';

/** What touches on the chart do at the moment. In both ways of linking, the highlighted task is the parent. */
export type ChartMode =
  | { kind: 'browsing' }
  /** Each tapped task becomes a child, or stops being one. */
  | {
      kind: 'tapLinking';
      /** What the last tap did. */
      result: string | null;
    }
  /** A held task is being dragged onto its child. */
  | {
      kind: 'dragLinking';
      heldAt: Point;
      /** The row under the finger, or −1. */
      row: number;
      /** The task that a drop would link. */
      targetId: string | null;
      hasLeftRow: boolean;
      /** The parent whose children were being tapped when the drag began. That goes on after the drag. */
      resumeId: string | null;
    };

const BROWSING: ChartMode = { kind: 'browsing' };
const TAP_LINKING: ChartMode = { kind: 'tapLinking', result: null };

export interface InteractionState {
  mode: ChartMode;
  /** The highlighted task. */
  focusId: string | null;
  pressedId: string | null;
  /** Where the keyboard was last, and comes back to. */
  cursorId: string | null;
}

export const isLinking = ({ mode }: InteractionState): boolean => mode.kind !== 'browsing';

export const dropTargetOf = ({ mode }: InteractionState): string | null =>
  mode.kind === 'dragLinking' ? mode.targetId : null;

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
    mode: BROWSING,
    focusId: null,
    pressedId: null,
    cursorId: null,
  }));
  readonly drag: LinkDrag = { on: makeMutable(false), finger: makeMutable<Point | null>(null) };
  private pressTimer?: ReturnType<typeof setTimeout>;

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
    const { mode } = this.state.getState();
    if (rowsChanged && mode.kind === 'dragLinking' && mode.hasLeftRow) this.dragOver(mode.row);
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
      const choosing = isSelecting() || isLinking(this.state.getState());
      if (stoppedScroll && (choosing || hit?.part !== 'name')) return;
      if (!hit || (hit.part === 'row' && !choosing)) return void (choosing || this.dismiss());
      this.act(hit.task, hit.part === 'bar' && !choosing ? 'edit' : 'activate');
    },
    hold: (point) => {
      this.touches.press(null);
      const hit = this.hit(point);
      if (hit && isSelecting()) return selectRangeTo(hit.task.id, this.content.layout.rows);
      if (!hit || hit.part === 'row') return;
      const { mode, focusId } = this.state.getState();
      const resumeId = mode.kind === 'browsing' ? null : focusId;
      haptics.lift();
      dismissToast();
      this.drag.finger.set(null);
      this.setMode(
        { kind: 'dragLinking', heldAt: point, row: -1, targetId: null, hasLeftRow: false, resumeId },
        hit.task.id,
      );
    },
    drop: (point) => {
      const { mode, focusId } = this.state.getState();
      if (mode.kind !== 'dragLinking') return;
      const child = point && this.hit(point)?.task;
      // A finger that has only strayed within its own row has not moved.
      const stayed = !point || (child?.id === focusId && !mode.hasLeftRow);
      const held = this.focused;
      if (mode.resumeId) this.touches.cancel();
      else this.setMode(stayed ? TAP_LINKING : BROWSING);
      // While children are being tapped, a hold without a drag is only a slow tap.
      if (stayed && mode.resumeId && held) this.activate(held);
      else if (!stayed && child && child.id !== focusId) this.commands.link(focusId!, child.id, this.showResult);
    },
    cancel: () => {
      this.touches.press(null);
      const { mode } = this.state.getState();
      if (mode.kind === 'dragLinking') this.setMode(mode.resumeId ? TAP_LINKING : BROWSING, mode.resumeId);
    },
  };

  /** The drag has come over another row. */
  readonly dragOver = (row: number): void => {
    const { mode, focusId } = this.state.getState();
    if (mode.kind !== 'dragLinking') return;
    const id = this.content.layout.rows[row]?.id ?? null;
    const targetId = id === focusId ? null : id;
    if (targetId) haptics.select();
    this.state.setState({ mode: { ...mode, row, targetId, hasLeftRow: mode.hasLeftRow || id !== focusId } });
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
      link: () => this.state.setState({ focusId: task.id, mode: TAP_LINKING }),
      unlink: () => commands.unlink(task.id, this.showResult),
      nextRows: () => viewport.turnPage(1),
      previousRows: () => viewport.turnPage(-1),
    };
    actions[action]();
  };

  stopLinking(): void {
    this.setMode(BROWSING);
  }

  /** Ends linking, and drops the highlight. */
  dismiss(): void {
    this.setMode(BROWSING, null);
  }

  /** Takes the last result out of the link bar. */
  clearResult(): void {
    if (this.state.getState().mode.kind === 'tapLinking') this.setMode(TAP_LINKING);
  }

  /** Call as the chart unmounts. In another view, a toast that stands above its rows would be in the way. */
  leave(): void {
    if (useToast.getState().current?.above) dismissToast();
  }

  private setMode(mode: ChartMode, focusId = this.state.getState().focusId): void {
    this.drag.on.set(mode.kind === 'dragLinking');
    this.state.setState({ mode, focusId });
  }

  /** Keeps a link's result off the rows, where the next link begins: in the link bar if that shows, else above them. */
  private readonly showResult = (result: ToastOptions): void => {
    if (result.error || this.state.getState().mode.kind !== 'tapLinking')
      showToast({ ...result, above: this.viewport.rowsTop });
    else this.setMode({ kind: 'tapLinking', result: result.detail ? `${result.text}. ${result.detail}` : result.text });
  };

  private activate(task: Task): void {
    const { mode, focusId } = this.state.getState();
    if (isSelecting()) toggleSelected(task.id);
    else if (mode.kind === 'browsing' || task.id === focusId) this.reveal(task);
    else if (task.parentId === focusId) this.commands.unlink(task.id, this.showResult);
    else this.commands.link(focusId!, task.id, this.showResult);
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

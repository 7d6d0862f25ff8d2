import { Keyboard } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import { saveTask } from '@/core/edits/save-task';
import { gripPatch, limitSteps, stepAt, stepsFor, type Grip } from '@/core/gantt/grips';
import { isHeading, shownTask, type Heading, type Row } from '@/core/gantt/layout';
import type { Task } from '@/core/plan/plan';
import { haptics } from '@/platform/haptics';
import { shieldLastTap } from '@/ui/Overlay/TapShield';
import { dismissToast, showToast, useToast, type ToastOptions } from '@/ui/Toast';
import { isSelecting, selectRangeTo, toggleAll, toggleSelected } from '@/components/shared/batch/selection';
import type { Point } from './camera';
import type { DragValues, TouchHandlers } from './gestures';
import { hitAt, type Gripped, type Hit } from './hit-test';
import {
  BROWSING,
  dateDragOf,
  INSPECTING,
  isInspecting,
  isLinking,
  TAP_LINKING,
  type ChartMode,
  type DateDrag,
  type InteractionState,
} from './modes';
import type { ChartCommands } from './useChartCommands';
import type { ChartContent, Viewport } from './viewport';

export type RowAction =
  'activate' | 'focus' | 'show' | 'edit' | 'link' | 'unlink' | 'addAfter' | 'nextRows' | 'previousRows';

/** A touch that turns into a swipe within this time does not light its row. */
const PRESS_DELAY_MS = 70;

/** What taps, holds and drags on the chart mean. */
export class Interaction {
  readonly state = createStore<InteractionState>(() => ({
    mode: BROWSING,
    focusId: null,
    pressedId: null,
    cursorId: null,
  }));
  readonly drag: DragValues = {
    isLinking: makeMutable(false),
    gripped: makeMutable<Gripped | null>(null),
    finger: makeMutable<Point | null>(null),
    grabbedAt: makeMutable(0),
  };
  /** As in `drag`, which this thread reads only slowly. */
  private gripped: Gripped | null = null;
  private pressTimer?: ReturnType<typeof setTimeout>;
  /** A task to go to as soon as it has a row. */
  private awaitedId: string | null = null;

  constructor(
    private readonly viewport: Viewport,
    private content: ChartContent,
    private commands: ChartCommands,
  ) {}

  update(content: ChartContent, commands: ChartCommands): void {
    const hasChanged = content.layout !== this.content.layout;
    this.content = content;
    this.commands = commands;
    if (!hasChanged) return;
    // The caption must say what letting go would do now, also to another task that has come under the finger.
    const { mode } = this.state.getState();
    if (mode.kind === 'dragLinking' && mode.hasLeftRow) this.dragOver(mode.row);
    else if (mode.kind === 'dragDates') this.previewDrag(mode);
    this.shareState();
    const awaited = shownTask(content.layout, this.awaitedId);
    this.awaitedId = null;
    if (awaited) this.inspect(awaited);
  }

  get focused(): Task | undefined {
    return shownTask(this.content.layout, this.state.getState().focusId);
  }

  readonly touches: TouchHandlers = {
    press: (point) => {
      clearTimeout(this.pressTimer);
      if (this.state.getState().pressedId) this.state.setState({ pressedId: null });
      if (point) Keyboard.dismiss();
      const hit = point && this.hit(point);
      if (!hit || hit.part === 'ground') return;
      this.pressTimer = setTimeout(() => this.state.setState({ pressedId: hit.row.id }), PRESS_DELAY_MS);
    },
    tap: (point, stoppedScroll) => {
      this.touches.press(null);
      const hit = this.hit(point);
      const choosing = isSelecting() || isLinking(this.state.getState());
      if (hit?.part === 'arrow') return this.act(hit.row, 'show');
      if (stoppedScroll && (choosing || hit?.part !== 'name' || isHeading(hit.row))) return;
      if (hit && (choosing || hit.part === 'name' || isHeading(hit.row))) this.activate(hit.row);
      else if (hit?.part === 'bar') this.act(hit.row, 'edit');
      else if (!choosing) this.dismiss();
    },
    hold: (point) => {
      this.touches.press(null);
      const hit = this.hit(point);
      if (!hit || isHeading(hit.row)) return;
      if (isSelecting())
        return selectRangeTo(
          hit.row.id,
          this.content.layout.rows.filter((row) => !isHeading(row)),
        );
      if (hit.part === 'ground') return;
      const state = this.state.getState();
      const resumeId = isLinking(state) ? state.focusId : null;
      haptics.lift();
      dismissToast();
      this.drag.finger.set(null);
      this.setMode(
        { kind: 'dragLinking', heldAt: point, row: -1, targetId: null, hasLeftRow: false, resumeId },
        hit.row.id,
      );
    },
    drop: (point) => {
      const { mode, focusId } = this.state.getState();
      if (mode.kind !== 'dragLinking') return;
      const child = point && this.hit(point)?.row;
      // A finger that has only strayed within its own row has not moved.
      const stayed = !point || (child?.id === focusId && !mode.hasLeftRow);
      const held = this.focused;
      if (mode.resumeId) this.touches.cancel();
      else this.setMode(stayed ? TAP_LINKING : BROWSING);
      // While children are being tapped, a hold without a drag is only a slow tap.
      if (stayed && mode.resumeId && held)
        this.act(held, this.hit(mode.heldAt)?.part === 'arrow' ? 'show' : 'activate');
      else if (!stayed && child && !isHeading(child) && child.id !== focusId) {
        this.commands.link(focusId!, child.id, this.showResult);
      }
    },
    grab: (grip, heldAt) => {
      this.touches.press(null);
      if (!isInspecting(this.state.getState())) return;
      haptics.lift();
      dismissToast();
      this.previewDrag({ grip, heldAt, steps: 0 });
    },
    release: (distance) => {
      const [drag, task] = [dateDragOf(this.state.getState()), this.focused];
      if (!drag) return;
      if (task) this.moveGrip(task, drag.grip, stepsFor(this.calendar, task, drag.grip, this.stepOf(task), distance));
      this.setMode(INSPECTING);
    },
    cancel: () => {
      this.touches.press(null);
      const { mode } = this.state.getState();
      if (mode.kind === 'dragLinking') this.setMode(mode.resumeId ? TAP_LINKING : BROWSING, mode.resumeId);
      else if (mode.kind === 'dragDates') this.setMode(INSPECTING);
    },
  };

  /** A link's drag has come over another row. */
  readonly dragOver = (row: number): void => {
    const { mode, focusId } = this.state.getState();
    if (mode.kind !== 'dragLinking') return;
    const { layout } = this.content;
    const id = shownTask(layout, layout.rows[row]?.id ?? null)?.id ?? null;
    const targetId = id === focusId ? null : id;
    if (targetId) haptics.select();
    this.state.setState({ mode: { ...mode, row, targetId, hasLeftRow: mode.hasLeftRow || id !== focusId } });
  };

  /** A grip has been dragged by this many minutes of the time axis. */
  dragGrip(distance: number): void {
    const [drag, task] = [dateDragOf(this.state.getState()), this.focused];
    if (!drag || !task) return;
    const steps = stepsFor(this.calendar, task, drag.grip, this.stepOf(task), distance);
    if (steps === drag.steps) return;
    haptics.select();
    this.previewDrag({ ...drag, steps });
  }

  /** One step of a grip, by the keyboard or a screen reader. */
  stepGrip(grip: Grip, direction: 1 | -1): void {
    const task = this.focused;
    if (!task) return;
    const after = this.moveGrip(task, grip, limitSteps(task, grip, this.stepOf(task), direction));
    if (after) this.viewport.showTime(grip === 'end' ? after.end : after.start);
  }

  readonly act = (row: Row, action: RowAction): void => {
    const { commands, viewport } = this;
    const actions: Record<RowAction, () => void> = {
      activate: () => this.activate(row),
      focus: () => {
        viewport.showRow(this.content.layout.rowOf.get(row.id) ?? 0);
        this.state.setState({ cursorId: row.id });
      },
      show: () => {
        if (!isHeading(row) && !isSelecting() && !isLinking(this.state.getState())) return this.inspect(row);
        haptics.navigate();
        viewport.reveal(row);
      },
      edit: () => commands.edit(row.id),
      link: () => this.setMode(TAP_LINKING, row.id),
      unlink: () => commands.unlink(row.id, this.showResult),
      addAfter: () => commands.addAfter(row.id, this.goTo),
      nextRows: () => viewport.turnPage(1),
      previousRows: () => viewport.turnPage(-1),
    };
    actions[action]();
  };

  /** Highlights a task and scrolls to it, wherever its row is. */
  readonly goTo = (id: string): void => {
    const task = shownTask(this.content.layout, id);
    if (task) this.inspect(task);
    else if (this.commands.uncover(id)) this.awaitedId = id;
  };

  stopLinking(): void {
    this.setMode(BROWSING);
  }

  /** Ends a drag of dates, or else whatever is going on and the highlight. */
  dismiss(): void {
    if (dateDragOf(this.state.getState()) && this.focused) this.setMode(INSPECTING);
    else this.setMode(BROWSING, null);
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
    this.state.setState({ mode, focusId });
    if (!isLinking(this.state.getState())) this.commands.forgetLinks();
    this.shareState();
  }

  /** Tells the gesture and the viewport what they need to know of the state. */
  private shareState(): void {
    const state = this.state.getState();
    const task = isInspecting(state) ? this.focused : undefined;
    const outcome = dateDragOf(state)?.outcome;
    const span = task && outcome?.ok ? outcome.spanOf(task.id) : task;
    const row = this.content.layout.rowOf.get(task?.id ?? '')!;
    this.gripped = task && span ? { row, start: span.start, end: span.end, milestone: task.milestone } : null;
    this.drag.gripped.set(this.gripped);
    this.drag.isLinking.set(state.mode.kind === 'dragLinking');
    // A link's drag takes the card away, but the rows must not slide under the finger.
    if (state.mode.kind !== 'dragLinking') this.viewport.makeRoomForCard(task !== undefined);
  }

  /** Keeps a result off the rows, where the next gesture begins: in the link bar if that shows, else above them. */
  private readonly showResult = (result: ToastOptions): void => {
    if (result.error || this.state.getState().mode.kind !== 'tapLinking')
      showToast({ ...result, above: this.viewport.rowsTop });
    else this.setMode({ kind: 'tapLinking', result });
  };

  private activate(row: Row): void {
    const state = this.state.getState();
    if (isHeading(row)) this.activateHeading(row);
    else if (isSelecting()) toggleSelected(row.id);
    else if (!isLinking(state) || row.id === state.focusId) this.act(row, 'show');
    else this.commands.toggleLink(state.focusId!, row.id, this.showResult);
  }

  private activateHeading(heading: Heading): void {
    if (isSelecting()) toggleAll(heading.tasks);
    else this.commands.fold(heading.id);
  }

  private inspect(task: Task): void {
    const before = this.state.getState();
    haptics.navigate();
    // It may lie where the bar is going.
    dismissToast();
    this.setMode(INSPECTING, task.id);
    this.state.setState({ cursorId: task.id });
    const { movesRow } = this.viewport.reveal(task, isInspecting(before) && before.focusId === task.id);
    if (movesRow) shieldLastTap();
  }

  private get calendar() {
    return this.content.layout.plan.calendar;
  }

  private stepOf(task: Task): number {
    return stepAt(this.calendar, task, this.viewport.scene.getState().view.zoom);
  }

  private patchOf(task: Task, grip: Grip, steps: number) {
    return steps === 0 ? {} : gripPatch(this.calendar, task, grip, steps * this.stepOf(task));
  }

  /** The preview is the edit itself, not yet applied. */
  private previewDrag(drag: Pick<DateDrag, 'grip' | 'heldAt' | 'steps'>): void {
    const task = this.focused;
    if (!task) return this.dismiss();
    const outcome = saveTask(this.content.layout.plan, task.id, this.patchOf(task, drag.grip, drag.steps));
    this.setMode({ ...drag, kind: 'dragDates', outcome });
  }

  private moveGrip(task: Task, grip: Grip, steps: number) {
    return steps === 0 ? undefined : this.commands.move(task.id, this.patchOf(task, grip, steps), this.showResult);
  }

  private hit(point: Point): Hit | undefined {
    return hitAt(this.viewport.camera, this.content, this.gripped, point);
  }
}

import { scheduleOnUI } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { barOf, type PixelSpan, type Layout } from '@/core/gantt/layout';
import { MIN_ZOOM, scaleAt, ZOOMS, type GanttScale } from '@/core/gantt/scale';
import { firstInView, fitted, MARGIN, openingAt, revealAt, todayAt } from '@/core/gantt/view';
import { sameValue } from '@/core/model/groups';
import type { Task } from '@/core/plan/plan';
import { DAY, type Wall } from '@/core/time/wall';
import type { SurfaceInput } from '@/platform/surface';
import type { ProjectStore } from '@/store/project-store';
import {
  createCamera,
  glideTo,
  stopMotion,
  jumpTo,
  lowestY,
  panBy,
  positionOf,
  zoomBy,
  type Bounds,
  type Camera,
  type Position,
} from './camera';
import type { Metrics } from './metrics';
import { sceneOf, type Scene } from './scene';

export interface ChartContent {
  layout: Layout;
  metrics: Metrics;
  now: Wall;
  /** The search, filter and sort order. When they change, the rows are shown from the top. */
  query: readonly unknown[];
}

/** Where each project's chart was left, for coming back from another view. */
const lastPositions = new WeakMap<ProjectStore, Position & Pick<ChartContent, 'query'>>();

/** Moves the camera on the user's commands, and keeps the scene that is drawn. */
export class Viewport implements SurfaceInput {
  readonly camera: Camera;
  readonly scene: StoreApi<Scene>;
  /** Where the rows begin in the window. */
  rowsTop = 0;
  private height: number;

  constructor(
    private readonly project: ProjectStore,
    private content: ChartContent,
    private readonly reducedMotion: boolean,
  ) {
    const { metrics, now } = content;
    this.height = metrics.maxHeight;
    const zoom = ZOOMS[project.state.getState().prefs.ganttScale ?? 'day'];
    // The height is not measured yet, and the last rows that may fit may also lie behind other bars.
    const surelyFit = content.layout.rows.slice(0, Math.max(Math.floor(this.height / metrics.rowHeight) - 2, 1));
    const x = Math.round(openingAt(surelyFit, now, zoom, metrics.width));
    const last = lastPositions.get(project);
    const bounds = this.bounds();
    const position =
      last && sameValue(last.query, content.query)
        ? { x: last.x, y: Math.min(last.y, lowestY(bounds)), zoom: last.zoom }
        : { x, y: 0, zoom };
    this.camera = createCamera(position, bounds);
    this.scene = createStore(() => sceneOf(this.camera));
  }

  /** The part of the time axis that is in view. */
  get view(): PixelSpan {
    const left = this.camera.x.get();
    return { left, right: left + this.content.metrics.width };
  }

  /** `keptId` is a task to keep in view if the rows are chosen anew. */
  show(content: ChartContent, keptId: string | null = null, height = this.height): void {
    const isNewList = !sameValue(content.query, this.content.query);
    this.content = content;
    this.height = height;
    const { camera } = this;
    const bounds = this.bounds();
    const before = camera.bounds.get();
    if (!(Object.keys(bounds) as (keyof Bounds)[]).every((key) => bounds[key] === before[key]))
      camera.bounds.set(bounds);
    if (isNewList) this.showNewList(content.layout.rowOf.get(keptId ?? ''));
    else if (bounds.rowCount < before.rowCount || bounds.height > before.height) this.scrollBy(0, 0);
  }

  /** The chart's place in the window. */
  setFrame(top: number, height: number): void {
    const { headerHeight } = this.content.metrics;
    this.rowsTop = top + headerHeight;
    this.show(this.content, null, Math.max(height - headerHeight, 1));
  }

  readonly draw = (scene: Scene): void => {
    this.scene.setState(scene);
    const ganttScale = scaleAt(scene.zoom);
    if (ganttScale !== this.project.state.getState().prefs.ganttScale) this.project.setPrefs({ ganttScale });
  };

  leave(): void {
    lastPositions.set(this.project, { ...positionOf(this.camera), query: this.content.query });
    scheduleOnUI(stopMotion, this.camera);
  }

  scrollBy(x: number, y: number): void {
    this.run(panBy, x, y);
  }

  zoomBy(factor: number, x: number): void {
    this.run(zoomBy, factor, Math.max(x - this.content.metrics.nameWidth, 0));
  }

  turnPage(direction: 1 | -1): void {
    this.scrollBy(0, direction * (this.height - this.content.metrics.rowHeight));
  }

  /** Scrolls no more than it takes to show a row and its two neighbours. */
  showRow(row: number): void {
    const { rowHeight } = this.content.metrics;
    const y = this.camera.y.get();
    this.scrollBy(0, Math.min((row - 1) * rowHeight - y, 0) + Math.max((row + 2) * rowHeight - y - this.height, 0));
  }

  reveal(task: Task, labelWidth: number, again: boolean): void {
    const { y, zoom } = positionOf(this.camera);
    this.moveTo(revealAt(barOf(task, zoom), labelWidth, this.view, again), y);
  }

  /** Goes to the first row that is under way about today, unless one of those in view is. */
  showToday(): void {
    const { layout, metrics, now } = this.content;
    const { y, zoom } = positionOf(this.camera);
    const left = todayAt(now, zoom, metrics.width);
    const view = { left, right: left + metrics.width };
    const row = firstInView(this.rowsFrom(y), zoom, view) < 0 ? firstInView(layout.rows, zoom, view) : -1;
    this.moveTo(left, row < 0 ? y : row * metrics.rowHeight);
  }

  fit(): void {
    const { zoom, left } = fitted(this.content.layout, this.content.metrics.width);
    this.run(jumpTo, { x: left, y: this.camera.y.get(), zoom });
  }

  /** A bar's start keeps its place if it shows: the preferred task's, else that of the first bar in view. */
  setScale(scale: GanttScale, preferred?: Task): void {
    const { x, y, zoom } = positionOf(this.camera);
    const shown = this.rowsFrom(y);
    const tasks = preferred && shown.includes(preferred) ? [preferred, ...shown] : shown;
    const anchor = tasks[firstInView(tasks, zoom, this.view)];
    const start = anchor ? barOf(anchor, zoom).left - x : -1;
    const focus = start >= 0 ? start : this.content.metrics.width / 3;
    this.run(jumpTo, { x: ((x + focus) * ZOOMS[scale]) / zoom - focus, y, zoom: ZOOMS[scale] });
  }

  /** Scrolls to a row or else to the top, and sideways to its bar if no bar would be in view. */
  private showNewList(row?: number): void {
    const { layout, metrics } = this.content;
    const { x, zoom } = positionOf(this.camera);
    const y = Math.min(Math.max((row ?? 0) - 2, 0) * metrics.rowHeight, lowestY(this.bounds()));
    const rows = row === undefined ? this.rowsFrom(0) : [layout.rows[row]!];
    const stays = !rows[0] || firstInView(rows, zoom, this.view) >= 0;
    this.run(jumpTo, { x: stays ? x : barOf(rows[0]!, zoom).left - MARGIN, y, zoom });
  }

  private moveTo(x: number, y: number): void {
    const from = positionOf(this.camera);
    if (this.reducedMotion || (x === from.x && y === from.y)) this.run(jumpTo, { ...from, x, y });
    else this.run(glideTo, x, y);
  }

  /** Stops the camera and moves it, on the UI thread. */
  private run<Values extends unknown[]>(move: (camera: Camera, ...values: Values) => void, ...values: Values): void {
    const { camera } = this;
    scheduleOnUI(() => {
      'worklet';
      stopMotion(camera);
      move(camera, ...values);
    });
  }

  private rowsFrom(y: number): readonly Task[] {
    const { layout, metrics } = this.content;
    return layout.rows.slice(Math.floor(y / metrics.rowHeight), Math.ceil((y + this.height) / metrics.rowHeight));
  }

  private bounds(): Bounds {
    const { layout, metrics, now } = this.content;
    return {
      left: metrics.nameWidth,
      top: metrics.headerHeight,
      width: metrics.width,
      height: this.height,
      rowHeight: metrics.rowHeight,
      rowCount: layout.rows.length,
      firstDay: Math.floor(Math.min(layout.start, now) / DAY),
      lastDay: Math.ceil(Math.max(layout.end, now) / DAY),
      minZoom: Math.min(MIN_ZOOM, fitted(layout, metrics.width).zoom),
    };
  }
}

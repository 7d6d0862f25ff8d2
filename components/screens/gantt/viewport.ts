import { scheduleOnUI } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { gripReach } from '@/core/gantt/grips';
import { barOf, isHeading, type Layout, type Row } from '@/core/gantt/layout';
import { LABEL_GAP } from '@/core/gantt/routes';
import { MIN_ZOOM, scaleAt, xOf, ZOOMS, type GanttScale } from '@/core/gantt/scale';
import {
  firstInView,
  fitted,
  MARGIN,
  openingAt,
  openingScale,
  revealAt,
  todayAt,
  withGripsInView,
} from '@/core/gantt/view';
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
  pullBack,
  viewOf,
  zoomBy,
  type Bounds,
  type Camera,
  type Position,
} from './camera';
import { labelWidth } from './labels';
import type { Metrics } from './metrics';
import { sceneOf, type Scene } from './scene';

export interface ChartContent {
  layout: Layout;
  metrics: Metrics;
  now: Wall;
  labelOf(task: Task): string;
  /** The search, filter, sort order and grouping. When they change, the rows are shown from the top. */
  query: readonly unknown[];
}

/** How much wider than estimated a label can be. */
const WIDEST_LETTERS = 2;

/** Where each project's chart was left, for coming back from another view. */
const lastPositions = new WeakMap<ProjectStore, Position & Pick<ChartContent, 'query'>>();

/** Moves the camera on the user's commands, and keeps the scene that is drawn. */
export class Viewport implements SurfaceInput {
  readonly camera: Camera;
  readonly scene: StoreApi<Scene>;
  /** The scale that the zoom belongs to. It waits for the end of a pinch. */
  readonly scale: StoreApi<GanttScale>;
  /** Where the rows begin in the window. */
  rowsTop = 0;
  private height: number;
  private hasCard = false;
  private labelRoom = 0;
  private lastBounds: Bounds;

  constructor(
    private readonly project: ProjectStore,
    private content: ChartContent,
    private readonly reducedMotion: boolean,
  ) {
    const { metrics, now } = content;
    this.height = metrics.maxHeight;
    // The height is not measured yet, and the last rows that may fit may also lie behind other bars.
    const surelyFit = content.layout.rows.slice(0, Math.max(Math.floor(this.height / metrics.rowHeight) - 2, 1));
    const zoom = ZOOMS[project.state.getState().prefs.ganttScale ?? openingScale(surelyFit, now, metrics.width)];
    const x = Math.round(openingAt(surelyFit, now, zoom, metrics.width));
    const last = lastPositions.get(project);
    const bounds = (this.lastBounds = this.bounds());
    const position =
      last && sameValue(last.query, content.query)
        ? { x: last.x, y: Math.min(last.y, lowestY(bounds)), zoom: last.zoom }
        : { x, y: 0, zoom };
    this.camera = createCamera(position, bounds);
    this.scene = createStore(() => sceneOf(this.camera));
    this.scale = createStore(() => scaleAt(position.zoom));
  }

  /** `keptId` is a task to keep in view if the rows are chosen anew. */
  show(content: ChartContent, keptId: string | null = null): void {
    const isNewList = !sameValue(content.query, this.content.query);
    this.content = content;
    this.fitBounds();
    if (isNewList) this.showNewList(content.layout.rowOf.get(keptId ?? ''));
    this.makeRoomForLabels();
  }

  /** The chart's place in the window. */
  setFrame(top: number, height: number): void {
    const { headerHeight } = this.content.metrics;
    this.rowsTop = top + headerHeight;
    this.height = Math.max(height - headerHeight, 1);
    this.fitBounds();
  }

  /** Lets the last rows be scrolled clear of the card. */
  makeRoomForCard(hasCard: boolean): void {
    if (hasCard === this.hasCard) return;
    this.hasCard = hasCard;
    this.fitBounds();
  }

  readonly draw = (scene: Scene): void => {
    this.scene.setState(scene);
    if (scene.pinching) return;
    this.makeRoomForLabels();
    const scale = scaleAt(scene.view.zoom);
    if (scale !== this.scale.getState()) this.chooseScale(scale);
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
    this.scrollBy(0, Math.min((row - 1) * rowHeight - y, 0) + Math.max((row + 2) * rowHeight - y - this.freeHeight, 0));
  }

  /** Shows a row's bar, and its grips if it has them. The row stays where it is, unless it is out of sight. */
  reveal(row: Row, again = false): { movesRow: boolean } {
    const { layout, metrics } = this.content;
    const { y, zoom } = positionOf(this.camera);
    const bar = barOf(row, zoom);
    const hasGrips = this.hasCard && !isHeading(row);
    const label = this.labelWidthOf(row) + (hasGrips ? gripReach(bar.right - bar.left) - LABEL_GAP : 0);
    const left = revealAt(bar, label, viewOf(this.camera), again);
    const top = layout.rowOf.get(row.id)! * metrics.rowHeight;
    const lowest = Math.max(this.freeHeight - metrics.rowHeight, 0);
    const isNear = top > y - metrics.rowHeight && top < y + this.height;
    const wanted = isNear ? (this.hasCard ? Math.max(y, top - lowest) : y) : top - Math.round(lowest / 2);
    this.moveTo(hasGrips ? withGripsInView(bar, left, metrics.width) : left, wanted);
    return { movesRow: wanted !== y };
  }

  /** Scrolls no more than it takes to show a time, with room for a grip. */
  showTime(time: Wall): void {
    const { y, zoom } = positionOf(this.camera);
    const { left, right } = viewOf(this.camera);
    const [x, room] = [xOf(time, zoom), gripReach(0)];
    this.moveTo(left + Math.min(x - room - left, 0) + Math.max(x + room - right, 0), y);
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
    const anchor = tasks[firstInView(tasks, zoom, viewOf(this.camera))];
    const start = anchor ? barOf(anchor, zoom).left - x : -1;
    const focus = start >= 0 ? start : this.content.metrics.width / 3;
    this.run(jumpTo, { x: ((x + focus) * ZOOMS[scale]) / zoom - focus, y, zoom: ZOOMS[scale] });
    if (scale === this.scale.getState()) this.chooseScale(scale);
  }

  private chooseScale(ganttScale: GanttScale): void {
    this.scale.setState(ganttScale, true);
    this.project.setPrefs({ ganttScale });
  }

  private get freeHeight(): number {
    return this.height - this.lastBounds.covered;
  }

  private labelWidthOf(row: Row): number {
    return isHeading(row) ? 0 : labelWidth(this.content.labelOf(row), this.content.metrics.fontScale);
  }

  /** Once the plan's end is in view, the view may go on as far as the longest label beside it needs. */
  private makeRoomForLabels(): void {
    const { zoom, time, rows } = this.scene.getState().view;
    if (time[1] < this.lastBounds.lastDay * zoom) return;
    const widths = this.content.layout.rows.slice(rows[0], rows[1] + 1).map((row) => this.labelWidthOf(row));
    const room = Math.max(0, ...widths) * WIDEST_LETTERS;
    if (room <= this.labelRoom) return;
    this.labelRoom = room;
    this.fitBounds();
  }

  private fitBounds(): void {
    const [before, bounds] = [this.lastBounds, this.bounds()];
    if ((Object.keys(bounds) as (keyof Bounds)[]).every((key) => bounds[key] === before[key])) return;
    this.lastBounds = bounds;
    this.camera.bounds.set(bounds);
    if (lowestY(bounds) < lowestY(before))
      scheduleOnUI(pullBack, this.camera, !this.reducedMotion && before.covered > bounds.covered);
  }

  /** Scrolls to a row or else to the top, and sideways to its bar if no bar would be in view. */
  private showNewList(row?: number): void {
    const { layout, metrics } = this.content;
    const { x, zoom } = positionOf(this.camera);
    const y = Math.min(Math.max((row ?? 0) - 2, 0) * metrics.rowHeight, lowestY(this.bounds()));
    const rows = row === undefined ? this.rowsFrom(0) : [layout.rows[row]!];
    const stays = !rows[0] || firstInView(rows, zoom, viewOf(this.camera)) >= 0;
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

  private rowsFrom(y: number): readonly Row[] {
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
      tileWidth: metrics.tileWidth,
      tileRows: metrics.tileRows,
      covered: this.hasCard ? metrics.cardHeight : 0,
      labelRoom: this.labelRoom,
      firstDay: Math.floor(Math.min(layout.start, now) / DAY),
      lastDay: Math.ceil(Math.max(layout.end, now) / DAY),
      minZoom: Math.min(MIN_ZOOM, fitted(layout, metrics.width).zoom),
    };
  }
}

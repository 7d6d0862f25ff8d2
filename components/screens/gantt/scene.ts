import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { contains, rangeToDraw, roundOutward, type Range } from '@/core/gantt/range';
import { betweenFrames, DRAW_AHEAD } from '@/platform/surface';
import { positionOf, type Bounds, type Camera } from './camera';

/** What is in view, or drawn: a zoom, the pixels of the time axis at that zoom, and the rows. */
export interface Area {
  zoom: number;
  time: Range;
  rows: Range;
}

/** A layer's drawing. It stays until the view is about to leave it, and a zoom stretches it up to a point. */
export interface Sheet extends Area {
  /** Views are placed from here, since phones hold positions as 32-bit floats. */
  origin: number;
  /** The number of rows jumped over. Taken off a row's number it gives its key, so views are reused after a jump. */
  skippedRows: number;
}

interface Rule {
  /** By how much a pinch may stretch it: text by little, and lines by more. */
  stretch: number;
  /** Whether it is drawn for only some of the time axis, and for only some of the rows. */
  across: boolean;
  down: boolean;
  /** It is drawn in whole tiles, which cost memory on phones, and so less far ahead. */
  tiled: boolean;
}

/** Of those that are due, the first is drawn first. */
const RULES = {
  dates: { stretch: 1.17, across: true, down: false, tiled: false },
  bars: { stretch: 1.2, across: false, down: true, tiled: false },
  names: { stretch: Infinity, across: false, down: true, tiled: false },
  links: { stretch: 1.6, across: true, down: true, tiled: true },
  backdrop: { stretch: 1.7, across: true, down: false, tiled: false },
} satisfies Record<string, Rule>;

export type SheetName = keyof typeof RULES;
const SHEET_NAMES = Object.keys(RULES) as SheetName[];

/** What React draws: the camera's view in coarse steps. Between two scenes the layers only move. */
export interface Scene {
  view: Area;
  /** The view that decides which rows get an arrow to their bar. It waits for a frame that draws nothing else. */
  arrowView: Area;
  pinching: boolean;
  /** Whether it must be drawn in this very frame. */
  isUrgent: boolean;
  /** The day from which the layers are placed. */
  anchor: number;
  sheets: Record<SheetName, Sheet>;
}

/** A scene's view begins up to this far before the camera's, and ends up to this far after it. */
export const SCENE_STEP = 8;
/** How much more is drawn on the side that the view moves to. */
const LEAD = { pixels: 256, rows: 5 };
/** At this many pixels between two scenes, no sheet can wait for another. */
const RACING_FROM = 100;
const FARTHEST_FROM_ORIGIN = 100_000;
const FARTHEST_FROM_ANCHOR = 1_000_000;
/** The share of its stretch by which a pinch draws a sheet ahead. The rest is left for fingers that tremble. */
const ZOOM_LEAD = 0.75;
const ARROWS_STRETCH = 1.5;

function stretchBetween(one: Area, other: Area): number {
  'worklet';
  return Math.max(one.zoom / other.zoom, other.zoom / one.zoom);
}

function timeAt({ time, zoom }: Area, otherZoom: number): Range {
  'worklet';
  return zoom === otherZoom ? time : [(time[0] * otherZoom) / zoom, (time[1] * otherZoom) / zoom];
}

function distanceBetween(one: Area, other: Area, { rowHeight }: Bounds): number {
  'worklet';
  return Math.max(
    Math.abs(timeAt(one, other.zoom)[0] - other.time[0]),
    Math.abs(one.rows[0] - other.rows[0]) * rowHeight,
  );
}

function aheadOf(rule: Rule): number {
  'worklet';
  return rule.tiled ? DRAW_AHEAD / 2 : DRAW_AHEAD;
}

/** `now` if the view shows a gap or a plain distortion, and `soon` if it is about to. */
function whenDue(rule: Rule, sheet: Sheet, view: Area, pinching: boolean, bounds: Bounds): 'now' | 'soon' | 'later' {
  'worklet';
  const time = timeAt(view, sheet.zoom);
  const stretch = rule.stretch === Infinity ? 1 : stretchBetween(sheet, view);
  const covers = (across: number, down: number) =>
    (!rule.across || contains(sheet.time, time, across)) && (!rule.down || contains(sheet.rows, view.rows, down));
  if (!covers(0, 0) || stretch > rule.stretch ** 2) return 'now';
  const ahead = pinching ? 0 : aheadOf(rule);
  const isFar = rule.stretch !== Infinity && Math.abs(time[0] - sheet.origin) > FARTHEST_FROM_ORIGIN;
  const stays = covers(ahead, Math.ceil(ahead / bounds.rowHeight)) && stretch <= (pinching ? rule.stretch : 1);
  return stays && !isFar ? 'later' : 'soon';
}

/** A pinch soon draws a sheet again. So it is drawn for a zoom that is yet to come, and little more than the view. */
function pinchedArea(rule: Rule, view: Area, last: Sheet, bounds: Bounds): Area {
  'worklet';
  const zoomsOut = view.zoom < last.zoom;
  const zoom = view.zoom * rule.stretch ** (zoomsOut ? -ZOOM_LEAD : ZOOM_LEAD);
  const [from, to] = timeAt(view, zoom);
  const spare = aheadOf(rule) / 4;
  const coming = zoomsOut ? bounds.width * rule.stretch - (to - from) : 0;
  const time: Range = [Math.floor(from), Math.ceil(to)];
  return {
    zoom,
    time: rangeToDraw(time, Math.ceil(coming + spare) + 2 * SCENE_STEP, 0),
    rows: rangeToDraw(view.rows, Math.ceil(spare / bounds.rowHeight), 0),
  };
}

function scrolledArea(rule: Rule, view: Area, bounds: Bounds, last?: Sheet, lastView?: Area): Area {
  'worklet';
  const [ahead, lead] = [aheadOf(rule), rule.tiled ? 0 : 1];
  const isAlike = last?.zoom === view.zoom && lastView?.zoom === view.zoom;
  const timeBefore = isAlike ? { view: lastView.time, drawn: last.time } : undefined;
  const rowsBefore = last && lastView && { view: lastView.rows, drawn: last.rows };
  return {
    zoom: view.zoom,
    time: rangeToDraw(view.time, ahead, lead * LEAD.pixels, timeBefore),
    rows: rangeToDraw(view.rows, Math.ceil(ahead / bounds.rowHeight), lead * LEAD.rows, rowsBefore),
  };
}

function drawSheet(rule: Rule, view: Area, pinching: boolean, bounds: Bounds, last?: Sheet, lastView?: Area): Sheet {
  'worklet';
  const isPinched = pinching && last && last.zoom !== view.zoom && rule.stretch !== Infinity;
  const { zoom, time, rows } = isPinched
    ? pinchedArea(rule, view, last, bounds)
    : scrolledArea(rule, view, bounds, last, lastView);
  const left = Math.floor(timeAt(view, zoom)[0]);
  const jumped = last && (rows[0] > last.rows[1] || rows[1] < last.rows[0]);
  return {
    zoom,
    origin: last?.zoom === zoom && Math.abs(left - last.origin) <= FARTHEST_FROM_ORIGIN ? last.origin : left,
    time: rule.tiled ? roundOutward(time, bounds.tileWidth) : time,
    rows: rule.tiled ? roundOutward(rows, bounds.tileRows) : rows,
    skippedRows: (last?.skippedRows ?? 0) + (jumped ? Math.max(rows[0], 0) - Math.max(last.rows[0], 0) : 0),
  };
}

function sameArea(one: Area, other: Area): boolean {
  'worklet';
  return (
    one.zoom === other.zoom &&
    one.time[0] === other.time[0] &&
    one.time[1] === other.time[1] &&
    one.rows[0] === other.rows[0] &&
    one.rows[1] === other.rows[1]
  );
}

/** While the chart moves fast, the arrows follow only now and then. */
function arrowViewOf(camera: Camera, view: Area, last: Area, hasTime: boolean): Area {
  'worklet';
  const views = Math.abs(view.time[0] - timeAt(last, view.zoom)[0]) / camera.bounds.get().width;
  const isFast = camera.pinching.get() || Date.now() < camera.coastsUntil.get();
  const isStale = !isFast || views > 1 || stretchBetween(last, view) > ARROWS_STRETCH;
  return views > 2 || (hasTime && isStale) ? view : last;
}

/**
 * The scene for the camera's view, which is `last` if that will do. So that no frame has much to draw, a sheet that
 * can wait is drawn only if no other is, and only after a frame without any, when the chart is `rested`.
 */
export function sceneOf(camera: Camera, last?: Scene, rested = true): Scene {
  'worklet';
  const { x, y, zoom } = positionOf(camera);
  const bounds = camera.bounds.get();
  const pinching = camera.pinching.get();
  const left = Math.floor(x / SCENE_STEP) * SCENE_STEP;
  const top = Math.floor(y / bounds.rowHeight);
  const view: Area = {
    zoom,
    time: [left, left + Math.ceil(bounds.width) + SCENE_STEP],
    rows: [top, top + Math.ceil(bounds.height / bounds.rowHeight)],
  };
  const due = SHEET_NAMES.map((name) =>
    last ? whenDue(RULES[name], last.sheets[name], view, pinching, bounds) : 'now',
  );
  const isRacing = last !== undefined && !pinching && distanceBetween(last.view, view, bounds) >= RACING_FROM;
  const pressing = SHEET_NAMES.filter((_, at) => due[at] === 'now' || (isRacing && due[at] === 'soon'));
  const isUrgent = pressing.length > 0;
  const drawn = isUrgent || !rested ? pressing : SHEET_NAMES.filter((_, at) => at === due.indexOf('soon'));
  const sheets = drawn.length > 0 ? { ...last?.sheets } : last!.sheets;
  for (const name of drawn)
    sheets[name] = drawSheet(RULES[name], view, pinching, bounds, last?.sheets[name], last?.view);
  const arrowView = last
    ? arrowViewOf(camera, view, last.arrowView, isUrgent || (rested && sheets === last.sheets))
    : view;
  const keepsAnchor = last && (pinching || Math.abs(x - last.anchor * zoom) < FARTHEST_FROM_ANCHOR);
  const isSame = keepsAnchor && sheets === last.sheets && pinching === last.pinching;
  if (isSame && (pinching || sameArea(view, last.view)) && sameArea(arrowView, last.arrowView)) return last;
  const anchor = keepsAnchor ? last.anchor : Math.floor(x / zoom);
  return { view, arrowView, pinching, isUrgent, anchor, sheets: sheets as Scene['sheets'] };
}

/** Hands each new scene to `draw`. While one is being drawn the next waits, so a slow phone skips some. */
export function useScenes(camera: Camera, first: Scene, draw: (scene: Scene) => void): void {
  const sent = useSharedValue(first);
  const busy = useSharedValue(false);
  const rested = useSharedValue(true);
  const deliver = (scene: Scene, hasNewSheet: boolean) => {
    const show = () => {
      draw(scene);
      busy.set(false);
      if (hasNewSheet) requestAnimationFrame(() => requestAnimationFrame(() => rested.set(true)));
    };
    if (scene.isUrgent) show();
    else betweenFrames(show);
  };
  const { x, y, zoom, bounds, pinching, coastsUntil } = camera;
  useAnimatedReaction(
    () => [x.get(), y.get(), zoom.get(), bounds.get(), pinching.get(), coastsUntil.get(), busy.get(), rested.get()],
    () => {
      if (busy.get()) return;
      const last = sent.get();
      const next = sceneOf(camera, last, rested.get());
      if (next === last) return;
      const hasNewSheet = next.sheets !== last.sheets;
      sent.set(next);
      busy.set(true);
      if (hasNewSheet) rested.set(false);
      scheduleOnRN(deliver, next, hasNewSheet);
    },
  );
}

import { closeOf, endAtCount, isWorkDay, openingOf, startAtCount, workCount, type Calendar } from '../time/calendar';
import { durationBetween, unitMinutes } from '../time/duration';
import { minutesOf, spanFrom, spanOf, startForEnd, type Length, type Span } from '../time/schedule';
import { DAY, dayOf, lastDayOf, type Wall } from '../time/wall';
import { existingWall } from '../time/zone';
import type { Remark } from './remarks';
import type { Moment, SourceTask } from './source';

export function statedLength({ duration, milestone = false, start, end }: SourceTask): Length {
  // MS Project lets a task of several days carry the mark too.
  const lasts = duration ? duration.value > 0 : start && end && end.day > start.day;
  return {
    durationValue: duration?.value || Number(!duration || milestone),
    durationUnit: duration?.unit ?? 'day',
    durationMode: duration?.mode ?? 'working',
    milestone: milestone && !lasts,
  };
}

export interface Fitted {
  span: Span;
  length: Length;
  /** How it differs from what the source says. */
  remark?: Remark;
}

const wallOf = ({ day, time }: Moment, otherwise: Wall) => (time === undefined ? otherwise : day * DAY + time);

/** The other edge of a task that has one date, on a day off. That day counts as worked. */
function acrossDayOff(calendar: Calendar, wall: Wall, minutes: number, direction: 1 | -1): Wall {
  const rest = minutes - calendar.dayMinutes;
  if (rest <= 0) return wall + direction * minutes;
  return (direction > 0 ? endAtCount : startAtCount)(calendar, workCount(calendar, wall) + direction * rest);
}

/** The start and end that the source means. `linked` is where its links would put it, which may supply the time of day. */
function meantSpan(calendar: Calendar, { start, end }: SourceTask, length: Length, linked: Span | undefined) {
  const minutes = minutesOf(calendar, length);
  const agrees = (moment: Moment | undefined, day: number) =>
    !moment || (moment.time === undefined && moment.day === day);
  if (linked && agrees(start, dayOf(linked.start)) && agrees(end, lastDayOf(linked))) return linked;
  const isOff = ({ day }: Moment) => length.durationMode === 'working' && !isWorkDay(calendar, day);
  const close = end && wallOf(end, closeOf(calendar, end.day));
  if (!start) {
    if (minutes === 0) return { start: close!, end: close! };
    const from = isOff(end!) ? acrossDayOff(calendar, close!, minutes, -1) : startForEnd(calendar, length, close!);
    return { start: from, end: close! };
  }
  const from = wallOf(start, openingOf(calendar, start.day));
  if (length.milestone) return { start: from, end: from };
  const lasting = isOff(start) ? acrossDayOff(calendar, from, minutes, 1) : spanFrom(calendar, from, length).end;
  const isLongEnough = agrees(end, lastDayOf({ start: from, end: lasting }));
  return { start: from, end: isLongEnough ? lasting : Math.max(from, close!) };
}

/**
 * The length that puts a task on the source's dates: the stated one if it does, else the working time between them,
 * else elapsed time, which any dates fit. A completed task may start outside working time.
 */
export function fitDates(calendar: Calendar, task: SourceTask, linked: Span | undefined, isComplete: boolean): Fitted {
  const stated = statedLength(task);
  const wanted = meantSpan(calendar, task, stated, linked);
  const meant = { start: existingWall(calendar.zone, wanted.start), end: existingWall(calendar.zone, wanted.end) };
  const spanWith = (length: Length) =>
    isComplete ? spanFrom(calendar, meant.start, length) : spanOf(calendar, { ...length, start: meant.start });
  const isExact = (span: Span) => span.start === meant.start && span.end === meant.end;
  const isOnTheDays = (span: Span) => dayOf(span.start) === dayOf(meant.start) && lastDayOf(span) === lastDayOf(meant);
  function measured(durationMode: Length['durationMode']): Length {
    if (stated.milestone) return { ...stated, durationMode };
    const { value, unit } = durationBetween(calendar, meant.start, meant.end, stated.durationUnit, durationMode);
    return { durationValue: value, durationUnit: unit, durationMode, milestone: false };
  }

  const asStated = spanWith(stated);
  if (isExact(asStated)) return { span: asStated, length: stated };
  let length = measured(stated.durationMode);
  const span = spanWith(length);
  if (stated.durationMode === 'working' && !(isOnTheDays(span) && (span.minutes > 0 || meant.start === meant.end))) {
    length = measured('elapsed');
    return { span: spanWith(length), length, remark: 'elapsed' };
  }
  // A minute is rounding, which should not turn days into minutes.
  const isRounding = Math.abs(span.minutes - asStated.minutes) <= 1;
  if (isRounding && stated.durationMode === 'working' && !stated.milestone) {
    const value = span.minutes / unitMinutes(calendar, stated.durationUnit, 'working');
    length = { ...stated, durationValue: Number(value.toFixed(6)) };
  }
  const remark = !isExact(span) ? 'intoHours' : task.duration && !isRounding ? 'lengthFromDates' : undefined;
  return { span, length, remark };
}

const DAY = 1440;
const minutesAt = (clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

/**
 * The scheduling rules, minute by minute and with none of the product's arithmetic, for a plan in UTC. `later` delays
 * one task by working minutes. It gives each task's `{start, end}` by id.
 */
export function naiveSchedule({ project, specialDays, tasks, facts }, later) {
  const [opens, closes] = [minutesAt(project.workStart), minutesAt(project.workEnd)];
  const workedDays = new Map();
  function isWorked(day) {
    if (!workedDays.has(day)) {
      const specials = specialDays.filter(({ from, to }) => from <= day && day <= to);
      const weekday = new Date(day * DAY * 60_000).getUTCDay();
      workedDays.set(
        day,
        specials.length ? specials.every(({ working }) => working) : project.workDays.includes(weekday),
      );
    }
    return workedDays.get(day);
  }
  const works = (minute) => minute % DAY >= opens && minute % DAY < closes && isWorked(Math.floor(minute / DAY));
  const nextWork = (minute) => {
    while (!works(minute)) minute++;
    return minute;
  };
  const lastWorkEnd = (minute) => {
    while (!works(minute - 1)) minute--;
    return minute;
  };
  function walk(minute, minutes) {
    for (; minutes > 0; minutes--) minute = nextWork(minute) + 1;
    for (; minutes < 0; minutes++) minute = lastWorkEnd(minute) - 1;
    return minute;
  }
  function minutesIn(value, unit, mode) {
    const day = mode === 'working' ? closes - opens : DAY;
    const week = day * (mode === 'working' ? project.workDays.length : 7);
    return Math.sign(value) * Math.round(Math.abs(value) * { min: 1, hour: 60, day, week }[unit]);
  }
  const shift = (minute, minutes, mode, toClose) =>
    mode === 'elapsed' ? minute + minutes : (toClose ? lastWorkEnd : nextWork)(walk(minute, minutes));

  const spans = new Map();
  function spanOf(id) {
    if (!spans.has(id)) spans.set(id, place(tasks.find((task) => task.id === id)));
    return spans.get(id);
  }
  function place({ id, record, status, parentId, milestone, durationMode: mode }) {
    const length = milestone ? 0 : minutesIn(record.durationValue, record.durationUnit, mode);
    const lengthFrom = (minute, sign) => (mode === 'elapsed' ? minute + sign * length : walk(minute, sign * length));
    let start = record.start;
    if (parentId !== null) {
      const edge = spanOf(parentId)[record.follows];
      const gap = minutesIn(record.gapValue, record.gapUnit, record.gapMode);
      start = shift(edge, gap, record.gapMode, milestone && record.atClose);
      if (record.follows === 'end' && gap === 0) start = Math.max(start, edge);
    }
    for (const { fromId, toId, kind, lagValue, lagUnit, lagMode } of facts.links.live.values()) {
      if (toId !== id) continue;
      const edge = spanOf(fromId)[kind[0] === 'F' ? 'end' : 'start'];
      const lag = minutesIn(lagValue, lagUnit, lagMode);
      const bound = lag === 0 ? edge : shift(edge, lag, lagMode, kind[0] === 'F');
      start = Math.max(start, kind[1] === 'F' ? lengthFrom(bound, -1) : bound);
    }
    const snap = (minute) =>
      mode === 'elapsed' || (milestone && works(minute - 1) && minute % DAY === closes % DAY)
        ? minute
        : nextWork(minute);
    start = status === 'complete' && record.actualStart !== null ? record.actualStart : snap(start);
    if (later?.id === id && later.minutes > 0) start = snap(walk(start, later.minutes));
    return { start, end: lengthFrom(start, 1) };
  }
  return Object.fromEntries(tasks.map(({ id }) => [id, spanOf(id)]));
}

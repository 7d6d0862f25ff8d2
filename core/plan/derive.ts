import { isLater, stampOf } from '../merge/stamps';
import { memberKey, sameValue } from '../model/groups';
import type { Facts, Stored } from '../model/records';
import { createCalendar } from '../time/calendar';
import { clockMinutes, minuteOfDay, WEEKDAYS, type Wall } from '../time/wall';
import { deriveTasks } from './derive-tasks';
import { byId, byNameCodes, byOrder, type AgreedPlan, type Plan, type Project, type SpecialDay } from './plan';

/** Where two devices have each removed the other's last working day, the earlier removal is ignored. */
export function shownProject(project: Project): Project {
  if (project.workDays.length > 0) return project;
  const removedAt = (day: number) => stampOf(project, memberKey('workDays', day));
  const removed = WEEKDAYS.filter((day) => memberKey('workDays', day) in project.stamps);
  const first = removed.reduce((a, b) => (isLater(removedAt(a), removedAt(b)) ? b : a), removed[0] ?? 1);
  return { ...project, workDays: [first] };
}

const sameWeek = (a: Project, b: Project) =>
  a.timeZone === b.timeZone &&
  a.workStart === b.workStart &&
  a.workEnd === b.workEnd &&
  sameValue(a.workDays, b.workDays);

const byDate = (a: SpecialDay, b: SpecialDay) => a.from - b.from || a.to - b.to || byId(a, b);

/** Whether most of these times are at that time of day. */
function areMostlyAt(walls: readonly Wall[], clock: string): boolean {
  const minute = minuteOfDay(clockMinutes(clock));
  return walls.filter((wall) => minuteOfDay(wall) === minute).length > walls.length / 2;
}

/** The hours of the agreement are not stored. Where they were only written again or put back, its dates still fit them. */
function hasOtherHours({ stamps, workStart, workEnd }: Project, agreed: Stored<'agreedPlans'>): boolean {
  if (!stamps.hours || !isLater(stamps.hours, stampOf(agreed, 'dates'))) return false;
  return !(areMostlyAt(agreed.starts, workStart) && areMostlyAt(agreed.ends, workEnd));
}

/** Of the plans that two devices have each agreed, the later counts. */
function shownAgreedPlan({ agreedPlans }: Facts, project: Project): AgreedPlan | undefined {
  if (agreedPlans.live.size === 0) return undefined;
  const latest = Array.from(agreedPlans.live.values()).reduce((a, b) =>
    isLater(stampOf(a, 'dates'), stampOf(b, 'dates')) ? a : b,
  );
  return { ...latest, hoursHaveChanged: hasOtherHours(project, latest) };
}

/**
 * The plan that the facts describe. Any merge of valid changes gives a valid plan, and nothing is written for that:
 * dead references read as unset, and a cycle's oldest link is ignored. `previous` only saves work.
 */
export function derivePlan(facts: Facts, previous?: Plan): Plan {
  if (previous?.facts === facts) return previous;
  const [record] = facts.project.values();
  if (!record) throw new Error('The facts hold no project record.');
  const project = shownProject(record);

  function sorted<T extends 'phases' | 'resources' | 'specialDays'>(
    table: T,
    compare: (a: Plan[T][number], b: Plan[T][number]) => number,
  ): Plan[T] {
    if (previous?.facts[table].live === facts[table].live) return previous[table];
    const live = facts[table].live as ReadonlyMap<string, Plan[T][number]>;
    return Array.from(live.values()).sort(compare) as unknown as Plan[T];
  }

  const specialDays = sorted('specialDays', byDate);
  const sameCalendar = previous?.specialDays === specialDays && sameWeek(previous.project, project);
  const calendar = sameCalendar ? previous.calendar : createCalendar(project, specialDays);
  const sameAgreement = previous?.project === project && previous.facts.agreedPlans === facts.agreedPlans;
  return {
    facts,
    project,
    calendar,
    specialDays,
    phases: sorted('phases', byOrder),
    resources: sorted('resources', byNameCodes),
    agreedPlan: sameAgreement ? previous.agreedPlan : shownAgreedPlan(facts, project),
    ...deriveTasks(facts, calendar, previous),
  };
}

import {
  saveSettings,
  type PhaseItem,
  type ResourceItem,
  type SettingsPatch,
  type SpecialDayItem,
} from '@/core/edits/project';
import type { Change } from '@/core/model/changes';
import { sameValue } from '@/core/model/groups';
import type { Plan } from '@/core/plan/plan';
import type { CalendarSettings } from '@/core/time/calendar';
import { clockText } from '@/core/time/wall';
import { readClock } from '@/core/typed/values';
import { withOwnChanges } from '@/components/shared/fields/members';

/** Project settings as they are typed. */
export interface SettingsForm extends CalendarSettings {
  name: string;
  phases: readonly PhaseItem[];
  resources: readonly ResourceItem[];
  specialDays: readonly SpecialDayItem[];
  /** The project's working days at the moment when the user last changed `workDays`. */
  workDaysSeen: readonly number[];
}

export function openingForm({ project, phases, resources, specialDays }: Plan): SettingsForm {
  const { name, timeZone, workDays, workStart, workEnd } = project;
  return { name, timeZone, workDays, workStart, workEnd, phases, resources, specialDays, workDaysSeen: workDays };
}

/** Text that is no time is passed on as it is, for the rules to refuse. */
export function tidyClock(text: string): string {
  const minutes = readClock(text);
  return Number.isNaN(minutes) ? text : clockText(minutes);
}

/** The hours as the rules take them. A day that ends at 00:00 ends at midnight. */
export function readHours({ workStart, workEnd }: CalendarSettings): Pick<CalendarSettings, 'workStart' | 'workEnd'> {
  return { workStart: tidyClock(workStart), workEnd: tidyClock(workEnd).replace('00:00', '24:00') };
}

/** The project's working days as they are now, with those that the user has ticked or unticked. */
export const workDaysIn = ({ project }: Plan, form: SettingsForm): number[] =>
  withOwnChanges(project.workDays, { from: form.workDaysSeen, to: form.workDays }).sort();

/** Leaves out the days that are as they were, so that a thousand of them are not checked at each keystroke. */
function changedDays(from: readonly SpecialDayItem[], to: readonly SpecialDayItem[]): SettingsPatch['specialDays'] {
  if (from === to) return undefined;
  const [had, has] = [new Set(from), new Set(to)];
  return { from: from.filter((day) => !has.has(day)), to: to.filter((day) => !had.has(day)) };
}

/** Only what differs from the opening values, so that saving overwrites nothing that another device changed. */
export function settingsPatch(plan: Plan, opening: SettingsForm, form: SettingsForm): SettingsPatch {
  const changed = <Value>(before: Value, after: Value) => (sameValue(before, after) ? undefined : after);
  const hours = readHours(form);
  return {
    name: changed(opening.name, form.name),
    timeZone: changed(opening.timeZone, form.timeZone),
    workDays: changed(plan.project.workDays, workDaysIn(plan, form)),
    workStart: changed(opening.workStart, hours.workStart),
    workEnd: changed(opening.workEnd, hours.workEnd),
    phases: { from: opening.phases, to: form.phases },
    resources: { from: opening.resources, to: form.resources },
    specialDays: changedDays(opening.specialDays, form.specialDays),
  };
}

/** The changes of a patch, less its settings that the rules refuse, such as a half-typed time. */
export function acceptedChanges(plan: Plan, { workStart, workEnd, ...others }: SettingsPatch): readonly Change[] {
  const settings = [{ workStart, workEnd }, ...Object.entries(others).map(([field, value]) => ({ [field]: value }))];
  const outcome = saveSettings(plan, Object.assign({}, ...settings.filter((one) => saveSettings(plan, one).ok)));
  return outcome.ok ? outcome.changes : [];
}

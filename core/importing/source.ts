import type { LinkKind, Status } from '../model/records';
import type { CalendarSettings } from '../time/calendar';
import type { Duration, DurationMode } from '../time/duration';
import type { SpecialRange } from '../time/special-days';
import type { Day, Wall } from '../time/wall';
import type { Remarks } from './remarks';

/** Tasks as another tool or a table states them, before they are fitted to a calendar and given ids. */

/** A duration or a lag. */
export interface Amount extends Duration {
  mode: DurationMode;
}

/** A lag as a share of the predecessor's length. */
export interface PercentLag {
  percent: number;
}

export const NO_LAG: Amount = { value: 0, unit: 'day', mode: 'working' };

/** A date, with the minutes after its midnight where the source gives them. */
export interface Moment {
  day: Day;
  time?: number;
}

export interface SourceLink {
  /** The predecessor's position among the tasks. */
  from: number;
  kind: LinkKind;
  lag: Amount | PercentLag;
}

export interface SourceTask {
  name: string;
  notes: string;
  /** The depth in an outline, where 0 is the project. A row is the heading of the deeper rows that follow it. */
  level: number;
  start?: Moment;
  end?: Moment;
  duration?: Amount;
  milestone?: boolean;
  percent?: number;
  status?: Status;
  flagged?: boolean;
  phase?: string;
  resources: string[];
  links: SourceLink[];
  /** Under a date constraint, the task's own start. Its links then only push it. */
  notBefore?: Wall;
  agreed?: { start: Wall; end: Wall };
}

export interface SourceProject {
  name: string;
  settings: CalendarSettings;
  specialDays: readonly SpecialRange[];
  /** Also those that no task has. */
  resources: readonly string[];
  tasks: readonly SourceTask[];
  /** What reading it has left out. */
  remarks: Remarks;
}

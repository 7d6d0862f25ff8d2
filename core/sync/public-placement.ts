import type { Wish } from '../edits/place-tasks';
import type { Edge, TaskFields } from '../model/records';
import { atCloseAfter, placementAt, type Gap } from '../plan/gap';
import type { Placement } from '../plan/position';
import type { Wall } from '../time/wall';

/** What a program means by a task's start, parent and gap. It may send them back as it read them, so changes count. */

export type Sent = Partial<TaskFields>;

/** How a task looked to the program that sends it back. */
export interface Seen {
  start: Wall;
  parentId: string | null;
  gap: Gap | null;
  /** It stands elsewhere than at its own start. */
  isPushed?: boolean;
  /** It reads as parentless, since its link is the oldest of a cycle. */
  hasIgnoredLink?: boolean;
}

export interface SentPlacement {
  placement: Partial<Placement>;
  wish: Wish;
}

/** The edge and gap that a change may only be repeating. Those that come with a new parent but no start are meant. */
const repeatedGap = (sent: Sent, seen: Seen | undefined, isNewLink: boolean) =>
  isNewLink && sent.start === undefined ? undefined : (seen?.gap ?? undefined);

/** The gap that a change sets: one that differs, or one that comes without a start. */
function sentGap(sent: Sent, repeated: Gap | undefined): Partial<Gap> | undefined {
  const value = sent.gapValue ?? repeated?.value;
  const unit = sent.gapUnit ?? repeated?.unit;
  const mode = sent.gapMode ?? repeated?.mode;
  const isChanged = value !== repeated?.value || unit !== repeated?.unit || mode !== repeated?.mode;
  const comesAlone = sent.start === undefined && sent.gapValue !== undefined;
  return value !== undefined && (isChanged || comesAlone) ? { value, unit, mode } : undefined;
}

function placedByGap(sent: Sent, link: Placement, gap: Partial<Gap>, current: TaskFields | undefined): SentPlacement {
  const gapMode = gap.mode ?? sent.durationMode ?? current?.durationMode ?? 'working';
  const keepsLink = current?.milestone && current.parentId === link.parentId && current.follows === link.follows;
  const atClose =
    (current ? undefined : sent.atClose) ??
    atCloseAfter(link.follows, gap.value!, keepsLink ? current.atClose : undefined);
  const placement = { ...link, gapValue: gap.value, gapUnit: gap.unit ?? 'day', gapMode, atClose };
  return { placement, wish: { byGap: true } };
}

/** A start that is sent back as it was shown holds the task against the rest of the push, but not against its waits. */
function heldIfSent(sent: Sent, current: TaskFields, seen: Seen): Wish {
  if (sent.start === undefined) return {};
  // A milestone may stand at a close, and so would go back to one that a task was moved on from.
  const becomesMilestone = sent.milestone === true && !current.milestone && !seen.isPushed;
  return { start: sent.start, held: true, onlyIfParentChanges: !becomesMilestone };
}

/** `start` is the one that was sent, or else the one that was seen. `current` and `seen` are missing for a new task. */
export function readPlacement(sent: Sent, start: Wall, current?: TaskFields, seen?: Seen): SentPlacement {
  // Writing an ignored link again would make it the newest of its cycle, and so bring it back.
  const isNewLink = !seen || seen.hasIgnoredLink || (sent.parentId !== undefined && sent.parentId !== seen.parentId);
  const parentId = isNewLink ? (sent.parentId ?? null) : current!.parentId;
  const repeated = repeatedGap(sent, seen, isNewLink);
  const isNewEdge = sent.follows !== undefined && sent.follows !== repeated?.follows;
  const keptEdge = isNewLink ? null : current!.follows;
  const linkBy = (follows: Edge | null) => placementAt(start, parentId, parentId === null ? null : follows);

  const gap = parentId === null ? undefined : sentGap(sent, repeated);
  if (gap) return placedByGap(sent, linkBy(sent.follows ?? keptEdge), gap, current);
  const link = linkBy(isNewEdge ? sent.follows! : keptEdge);
  if (start !== seen?.start) return { placement: link, wish: { start, passesWaits: true } };
  if (isNewLink || isNewEdge) return { placement: link, wish: {} };
  // The values stay, under this change's stamp, so that a whole record beats an earlier move.
  return { placement: { start: current!.start }, wish: heldIfSent(sent, current!, seen) };
}

import type { Outcome } from '@/core/edits/draft';
import type { Effect } from '@/core/edits/plan-edit';
import type { Grip } from '@/core/gantt/grips';
import type { ToastOptions } from '@/ui/Toast';
import type { Point } from './camera';

/** A grip of the highlighted bar is being dragged. */
export interface DateDrag {
  kind: 'dragDates';
  grip: Grip;
  /** Where the finger landed. */
  heldAt: Point;
  steps: number;
  /** What letting go would do. */
  outcome: Outcome<Effect>;
}

/** What touches on the chart do at the moment. In both ways of linking, the highlighted task is the parent. */
export type ChartMode =
  | { kind: 'browsing' }
  /** The highlighted task has its grips and its card. */
  | { kind: 'inspecting' }
  | DateDrag
  /** Each tapped task becomes a child, or stops being one. */
  | {
      kind: 'tapLinking';
      /** What the last tap did. */
      result: ToastOptions | null;
    }
  /** A held task is being dragged onto its child. */
  | {
      kind: 'dragLinking';
      heldAt: Point;
      /** The row under the finger, or −1. */
      row: number;
      /** The task that a drop would link. */
      targetId: string | null;
      hasLeftRow: boolean;
      /** The parent whose children were being tapped when the drag began. That goes on after the drag. */
      resumeId: string | null;
    };

export const BROWSING: ChartMode = { kind: 'browsing' };
export const INSPECTING: ChartMode = { kind: 'inspecting' };
export const TAP_LINKING: ChartMode = { kind: 'tapLinking', result: null };

export interface InteractionState {
  mode: ChartMode;
  /** The highlighted task. */
  focusId: string | null;
  pressedId: string | null;
  /** Where the keyboard was last, and comes back to. */
  cursorId: string | null;
}

export const isLinking = ({ mode }: InteractionState): boolean =>
  mode.kind === 'tapLinking' || mode.kind === 'dragLinking';

export const isInspecting = ({ mode }: InteractionState): boolean =>
  mode.kind === 'inspecting' || mode.kind === 'dragDates';

export const dropTargetOf = ({ mode }: InteractionState): string | null =>
  mode.kind === 'dragLinking' ? mode.targetId : null;

export const dateDragOf = ({ mode }: InteractionState): DateDrag | null => (mode.kind === 'dragDates' ? mode : null);

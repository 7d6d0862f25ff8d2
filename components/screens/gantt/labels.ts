import { useMemo } from 'react';
import { LABEL_GAP } from '@/core/gantt/routes';
import { MARGIN } from '@/core/gantt/view';
import type { Task } from '@/core/plan/plan';
import { GANTT_LABELS } from '@/core/queries/prefs';
import { useFormats } from '@/i18n';
import { isolated } from '@/i18n/direction';
import { usePref, useProjectState } from '@/components/shared/state/project';
import type { Metrics } from './metrics';

const LONGEST_PART = 48;
/** A little over the mean at the labels' size. */
const LETTER_WIDTH = 6.4;
const PADDING = 6;

const shortened = (text: string) =>
  text.length > LONGEST_PART ? `${[...text].slice(0, LONGEST_PART - 1).join('')}…` : text;

const joined = (parts: string[]) => parts.map(isolated).join(' · ');

/** The room that a label takes after its bar. Text cannot be measured before it is drawn, so this is an estimate. */
export const labelWidth = (label: string, fontScale: number): number =>
  label ? LABEL_GAP + PADDING + label.length * LETTER_WIDTH * fontScale : 0;

export const INNER_LABEL_HEIGHT = 14;

/** A bar wider than the view has its label at its start as well, and so has a gripped one whose label would be cut off. */
export function hasInnerLabel(label: string, length: number, gripped: boolean, { width, fontScale }: Metrics): boolean {
  const room = labelWidth(label, fontScale);
  return label !== '' && length > room + MARGIN && length + (gripped ? room : 0) > width - MARGIN;
}

/** The text beside a bar, from the parts that the user has chosen. If all cannot be in view, the name is left to its column. */
export function useLabelOf({ width, fontScale }: Metrics): (task: Task) => string {
  const chosen = usePref('ganttLabels');
  const resources = useProjectState((state) => state.plan.facts.resources);
  const formats = useFormats();
  return useMemo(() => {
    const texts = {
      name: (task: Task) => task.name,
      percent: (task: Task) => formats.percent(task.percent),
      resource: (task: Task) => task.resourceIds.map((id) => resources.get(id)?.name).join(', '),
      dates: formats.days,
    };
    const parts = GANTT_LABELS.filter((part) => chosen.includes(part));
    return (task) => {
      const shown = parts.map((part) => shortened(texts[part](task))).filter(Boolean);
      if (shown.length < 2) return shown[0] ?? '';
      const label = joined(shown);
      return parts[0] === 'name' && labelWidth(label, fontScale) > width ? joined(shown.slice(1)) : label;
    };
  }, [chosen, resources, formats, width, fontScale]);
}

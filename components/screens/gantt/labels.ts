import { useMemo } from 'react';
import type { Task } from '@/core/plan/plan';
import { GANTT_LABELS } from '@/core/queries/prefs';
import { useFormats } from '@/i18n';
import { usePref, useProjectState } from '@/components/shared/state/project';

export const LABEL_GAP = 8;
const LONGEST_PART = 48;
/** A little over the mean at the labels' size. */
const LETTER_WIDTH = 6.6;

const shortened = (text: string) =>
  text.length > LONGEST_PART ? `${[...text].slice(0, LONGEST_PART - 1).join('')}…` : text;

/** The room that a label takes after its bar. Text cannot be measured before it is drawn, so this is an estimate. */
export const labelWidth = (label: string, fontScale: number): number =>
  label ? 2 * LABEL_GAP + label.length * LETTER_WIDTH * fontScale : 0;

/** The text beside a bar, from the parts that the user has chosen. */
export function useLabelOf(): (task: Task) => string {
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
    return (task) =>
      parts
        .map((part) => shortened(texts[part](task)))
        .filter(Boolean)
        .join(' · ');
  }, [chosen, resources, formats]);
}

import { useMemo } from 'react';
import type { TextStyle } from 'react-native';
import { taskColour } from '@/core/model/colours';
import type { Task } from '@/core/plan/plan';
import { dayOf, lastDayOf } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { translucent, useTheme } from '@/ui/theme';
import { usePref, useProjectState } from '../project/context';
import { notesPreview } from '../tasks/notes';

const STRUCK: TextStyle = { textDecorationLine: 'line-through' };

/** How a task looks and reads wherever the calendar draws it. */
export function useTaskLook() {
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const { dark } = useTheme();
  const showNotes = usePref('showNotes');
  const calendar = useProjectState((state) => state.plan.calendar);
  return useMemo(
    () => ({
      /** A tint that keeps text readable whatever the task's colour. */
      ground: (task: Task, pressed = false) => ({
        backgroundColor: translucent(taskColour(task), (dark ? 0.28 : 0.2) + (pressed ? 0.15 : 0)),
        borderColor: taskColour(task),
      }),
      name: (task: Task) => (task.milestone ? `◆ ${task.name}` : task.name),
      nameStyle: (task: Task) => (task.status === 'complete' ? STRUCK : undefined),
      /** The hours of a task within one day, and the dates of a longer one. */
      when(task: Task): string {
        if (task.end === task.start) return formats.time(task.start);
        if (dayOf(task.start) !== lastDayOf(task)) return formats.span(task, calendar);
        return `${formats.time(task.start)} – ${formats.endTime(task)}`;
      },
      notes: (task: Task) => (showNotes ? notesPreview(task.notes) : ''),
      label: (task: Task) => `${task.name}, ${formats.span(task, calendar)}, ${fields.statuses[task.status]}`,
    }),
    [fields, formats, dark, showNotes, calendar],
  );
}

export type TaskLook = ReturnType<typeof useTaskLook>;

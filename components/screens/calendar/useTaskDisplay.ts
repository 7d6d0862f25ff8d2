import { useMemo } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { taskColour } from '@/core/model/colours';
import type { Task } from '@/core/plan/plan';
import { dayOf, lastDayOf } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { translucent, useTheme } from '@/ui/theme';
import { usePref, useProjectState } from '@/components/shared/state/project';
import { notesPreview } from '@/components/shared/task/notes';

/** Gives the style of a task's name, which is struck through once the task is complete. */
export function nameStyles(style: TextStyle): (task: Task) => TextStyle {
  const plain = { ...style, textAlign: 'left' } as const;
  const styles = StyleSheet.create({ plain, struck: { ...plain, textDecorationLine: 'line-through' } });
  return (task) => (task.status === 'complete' ? styles.struck : styles.plain);
}

/** A task's colours and texts, for all of the calendar's layouts. */
export function useTaskDisplay() {
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const { dark, accent } = useTheme();
  const showNotes = usePref('showNotes');
  const calendar = useProjectState((state) => state.plan.calendar);
  return useMemo(
    () => ({
      /** A tint that keeps text readable whatever the task's colour. */
      tint: (task: Task, pressed = false) => ({
        backgroundColor: translucent(taskColour(task), (dark ? 0.28 : 0.2) + (pressed ? 0.15 : 0)),
        borderColor: taskColour(task),
      }),
      name: (task: Task) => (task.milestone ? `◆ ${task.name}` : task.name),
      textColour: { color: accent[12] },
      /** The hours of a task within one day, and the dates of a longer one. */
      when(task: Task): string {
        if (task.minutes === 0) return formats.time(task.start);
        if (dayOf(task.start) !== lastDayOf(task)) return formats.span(task, calendar);
        return `${formats.time(task.start)} – ${formats.markedEndTime(task, calendar)}`;
      },
      notes: (task: Task) => (showNotes ? notesPreview(task.notes) : ''),
      label: (task: Task) => `${task.name}, ${formats.span(task, calendar)}, ${fields.statuses[task.status]}`,
    }),
    [fields, formats, dark, accent, showNotes, calendar],
  );
}

export type TaskDisplay = ReturnType<typeof useTaskDisplay>;

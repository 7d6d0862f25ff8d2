import { memo, useEffect, useRef, type ComponentProps, type FunctionComponent } from 'react';
import { View } from 'react-native';
import type { Task } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { IconButton } from '@/ui/Button';
import { reveal, useScroller } from '@/ui/ScrollArea';
import { TOUCH_TARGET, useIsWide } from '@/ui/theme';
import { AttributeRow } from '@/components/shared/fields/AttributeRow';
import { taskWithCommonValue, type BatchForm } from './form';

/** The button's disc ends in line with the fields above it. */
const EDGE = { marginRight: -2, marginLeft: -4 };
const ROOM = { width: TOUCH_TARGET, ...EDGE };

/** What each group of the sheet's fields is given. */
export interface BatchFieldsProps<Field extends keyof BatchForm> {
  /** The selected tasks. */
  tasks: readonly Task[];
  form: Pick<BatchForm, Field>;
  set(change: Partial<BatchForm>): void;
  errorAt(field: Field): string | undefined;
}

/** Draws a group again only for its own fields, their errors, or another plan, which also gives other `tasks`. */
export function memoFor<Field extends keyof BatchForm, Props extends BatchFieldsProps<Field>>(
  fields: readonly Field[],
  Group: FunctionComponent<Props>,
) {
  return memo(
    Group,
    (a, b) =>
      a.tasks === b.tasks &&
      fields.every((field) => a.form[field] === b.form[field] && a.errorAt(field) === b.errorAt(field)),
  );
}

/** Says what the selected tasks have now: their shared value, or "mixed". */
export function useCurrentValueNote(
  tasks: readonly Task[],
): (key: (task: Task) => unknown, describe: (task: Task) => string) => string {
  const t = useMessages(batchMessages);
  return (key, describe) => {
    const shared = taskWithCommonValue(tasks, key);
    return shared ? t.now(describe(shared)) : t.mixed;
  };
}

/** Setting a field can make both its row and the sheet's footer grow. The ref keeps the row clear of the footer. */
function useRevealOnceSet(isSet: boolean) {
  const scroller = useScroller();
  const view = useRef<View>(null);
  useEffect(() => {
    if (!isSet || !scroller) return undefined;
    const frame = requestAnimationFrame(() => reveal(scroller, view.current));
    return () => cancelAnimationFrame(frame);
  }, [isSet, scroller]);
  return view;
}

/** A field of the batch sheet. Once it is set, a blue button unsets it again. */
export function BatchRow({ onClear, ...row }: ComponentProps<typeof AttributeRow> & { onClear: false | (() => void) }) {
  const t = useMessages(batchMessages);
  const view = useRevealOnceSet(onClear !== false);
  // Where controls share its line, it keeps its room, or they would move under the finger that sets them.
  const room = useIsWide() && <View style={ROOM} />;
  const clear = onClear && (
    <IconButton
      hue="select"
      variant="filled"
      icon="close"
      label={t.clearField(row.label)}
      onPress={onClear}
      style={EDGE}
    />
  );
  return (
    <View ref={view} collapsable={false}>
      <AttributeRow {...row} action={clear || room} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useFontScale } from '@/platform/text-size';
import { FieldMessage } from '@/ui/Field';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, useIsWide } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface RowProps {
  icon: IconName;
  label: string;
  /** A word below the label, such as "calculated". */
  note?: string;
  error?: string;
  hint?: string;
  children?: ReactNode;
}

function Heading({ icon, label, note }: Pick<RowProps, 'icon' | 'label' | 'note'>) {
  return (
    <View style={styles.heading}>
      <Icon name={icon} size={22} />
      <View style={styles.text}>
        <Text tone="accent">{label}</Text>
        {note && (
          <Text variant="tiny" tone="accent" style={styles.note}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Indented like the label, so that it is not read with the next row. */
function RowMessage({ error, hint }: Pick<RowProps, 'error' | 'hint'>) {
  if (!error && !hint) return null;
  return (
    <View style={styles.message}>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

interface AttributeRowProps extends RowProps {
  /** A button at the end of the label's line. */
  action?: ReactNode;
  /** Controls that need a line of their own on a phone. */
  below?: ReactNode;
}

/** An icon and a label, with controls on the right or, where there is no room, below. */
export function AttributeRow({ error, hint, action, below, children, ...heading }: AttributeRowProps) {
  const wide = useIsWide();
  return (
    <View role="group" aria-label={heading.label}>
      <View style={styles.line}>
        <View style={styles.row}>
          <Heading {...heading} />
          <View style={styles.controls}>
            {children}
            {wide && below}
          </View>
        </View>
        {action}
      </View>
      {!wide && below ? <View style={styles.below}>{below}</View> : null}
      <RowMessage error={error} hint={hint} />
    </View>
  );
}

interface PickerRowProps extends RowProps {
  /** The value in words. It is shown unless there are children. */
  value: string;
  /** Stands in the place of the chevron. */
  trailing?: IconName;
  onPress(event: GestureResponderEvent): void;
}

/** With less room than this beside its label, a value goes below it. */
const MIN_VALUE_WIDTH = 100;

/** A row that opens a picker. */
export function PickerRow({
  error,
  hint,
  value,
  trailing = 'chevronRight',
  onPress,
  children,
  ...heading
}: PickerRowProps) {
  const flexBasis = MIN_VALUE_WIDTH * useFontScale();
  return (
    <View>
      <Touchable aria-label={`${heading.label}: ${value}`} onPress={onPress} style={styles.picker}>
        <Heading {...heading} />
        <View style={[styles.choice, { flexBasis }]}>
          <View style={styles.value}>
            {children ?? (
              <Text variant="medium" numberOfLines={2} style={styles.valueText}>
                {value}
              </Text>
            )}
          </View>
          <Icon name={trailing} size={20} />
        </View>
      </Touchable>
      <RowMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: -4,
    marginBottom: 10,
  },
  row: {
    flex: 1,
    minHeight: TOUCH_TARGET + 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 30, flexShrink: 1 },
  text: { flexShrink: 1 },
  note: { marginTop: -3 },
  message: { marginLeft: 30, marginTop: -2, marginBottom: 8 },
  controls: {
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  picker: {
    minHeight: TOUCH_TARGET + 2,
    marginHorizontal: -8,
    paddingLeft: 8,
    paddingRight: 4,
    borderRadius: 15,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
  },
  choice: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: {
    flex: 1,
    paddingVertical: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 5,
  },
  valueText: { flexShrink: 1, textAlign: 'right' },
});

import { useRef } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { DRAG_HANDLE } from '@/platform/touch';
import { Icon } from '../Icon';
import { anchorOf, Menu, MenuItem } from '../Menu';
import { present } from '../Overlay';
import { TOUCH_TARGET, useTheme } from '../theme';
import { TAP_SLOP } from '../Touchable/stroke';

export type Step = 'top' | 'up' | 'down' | 'bottom';
const STEPS: readonly Step[] = ['top', 'up', 'down', 'bottom'];

/** The gap that a step leads to, or null where the row is there already. */
export function gapForStep(step: Step, index: number, [first, last]: [number, number]): number | null {
  const gap = { top: first, up: Math.max(first, index - 1), down: Math.min(last, index + 2), bottom: last }[step];
  return gap === index || gap === index + 1 ? null : gap;
}

/** Shows where to take hold of a row. Tapping it offers the same moves without dragging. */
export function ReorderHandle({ name, onStep }: { name: string; onStep(step: Step): void }) {
  const t = useMessages(commonMessages);
  const { accent } = useTheme();
  const pressedAt = useRef<number | undefined>(undefined);
  const offerSteps = (event: GestureResponderEvent) => {
    // A mouse still clicks at the end of a drag.
    if (Math.abs(event.nativeEvent.pageY - (pressedAt.current ?? NaN)) >= TAP_SLOP) return;
    present(
      <Menu anchor={anchorOf(event)} label={t.moveNamed(name)}>
        {STEPS.map((step) => (
          <MenuItem key={step} label={t.moveSteps[step]} onPress={() => onStep(step)} />
        ))}
      </Menu>,
    );
  };
  return (
    <Pressable
      role="button"
      aria-label={t.moveNamed(name)}
      onPressIn={(event) => void (pressedAt.current = event.nativeEvent.pageY)}
      onPress={offerSteps}
      style={[styles.handle, DRAG_HANDLE]}
    >
      <Icon name="dragIndicator" size={20} colour={accent[8]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

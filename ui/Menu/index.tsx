import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { menuChoiceProps } from '@/platform/roles';
import { useFontScale } from '@/platform/text-size';
import { Dot } from '../Chip';
import { Icon, type IconName } from '../Icon';
import { useOverlay } from '../Overlay';
import { Backdrop } from '../Overlay/Backdrop';
import { GrowIn } from '../Overlay/GrowIn';
import { Text } from '../Text';
import { OVERLAY_SHADOW, TOUCH_TARGET, useTheme } from '../theme';
import { Touchable } from '../Touchable';

/** Where in the window the control stands that opened a menu. */
export interface Anchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The pressed control's place. Read it in the handler itself: the event is empty afterwards. */
export function anchorOf(event: GestureResponderEvent): Anchor {
  const { x, y, width, height } = (event.currentTarget as unknown as Element).getBoundingClientRect();
  return { x, y, width, height };
}

const MARGIN = 8;

interface MenuProps {
  anchor: Anchor;
  label: string;
  width?: number;
  /** `dialog` where it holds more than menu items. */
  role?: 'menu' | 'dialog';
  children: ReactNode;
}

/** A list for `present`, below its control or, where there is no room, above it. */
export function Menu({ anchor, label, width: wanted = 240, role = 'menu', children }: MenuProps) {
  const { accent } = useTheme();
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const side = Math.max(insets.left, insets.right, MARGIN);
  const width = Math.min(wanted * useFontScale(), screen.width - 2 * side);
  const highest = insets.top + MARGIN;
  const lowest = screen.height - insets.bottom - MARGIN;
  const below = anchor.y + anchor.height;
  const fitsAbove = anchor.y - height >= highest;
  const top = below + height <= lowest ? below : fitsAbove ? anchor.y - height : Math.max(highest, lowest - height);
  const aligned = anchor.x + anchor.width / 2 < screen.width / 2 ? anchor.x : anchor.x + anchor.width - width;
  const left = Math.max(side, Math.min(aligned, screen.width - side - width));
  return (
    <>
      <Backdrop clear />
      <GrowIn
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[
          styles.menu,
          { top, left, width, maxHeight: lowest - highest, backgroundColor: accent[2], borderColor: accent[6] },
        ]}
      >
        <ScrollView
          role={role}
          aria-label={label}
          contentContainerStyle={styles.items}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      </GrowIn>
    </>
  );
}

interface MenuItemProps {
  label: string;
  icon?: IconName;
  colour?: string;
  /** Makes it one of a set of choices or, with `toggles`, a switch that leaves the menu open. */
  chosen?: boolean;
  toggles?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function MenuItem({ label, icon, colour, chosen, toggles, danger, disabled, onPress }: MenuItemProps) {
  const theme = useTheme();
  const { close } = useOverlay();
  const press = () => {
    if (!toggles) close();
    onPress();
  };
  const choiceRole = toggles ? 'menuitemcheckbox' : 'menuitemradio';
  return (
    <Touchable
      {...(chosen === undefined ? { role: 'menuitem' } : menuChoiceProps(choiceRole, chosen))}
      disabled={disabled}
      onPress={press}
      style={[styles.item, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={22} colour={danger ? theme.danger[11] : undefined} />}
      {colour && <Dot colour={colour} size={10} />}
      <Text variant="medium" tone={danger ? 'danger' : 'plain'} style={styles.label}>
        {label}
      </Text>
      {chosen && <Icon name="check" size={22} />}
    </Touchable>
  );
}

/** A titled run of items. */
export function MenuGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title}>
      <Text variant="label" tone="accent" aria-hidden style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', borderRadius: 20, borderWidth: 1, overflow: 'hidden', boxShadow: OVERLAY_SHADOW },
  items: { padding: 5 },
  item: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: 15,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  disabled: { opacity: 0.4 },
  label: { flex: 1 },
  title: { paddingHorizontal: 12, paddingTop: 10, paddingBottom: 2 },
});

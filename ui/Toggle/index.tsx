import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../Checkbox';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { TOUCH_TARGET, useTheme } from '../theme';
import { Touchable } from '../Touchable';

interface ToggleProps {
  label: string;
  icon?: IconName;
  on: boolean;
  /** A `checkbox` has a tick in the switch's place. */
  role?: 'switch' | 'checkbox';
  onChange(on: boolean): void;
}

/** A row with its label on the left and a switch on the right. The whole row can be tapped. */
export function Toggle({ label, icon, on, role = 'switch', onChange }: ToggleProps) {
  const { accent } = useTheme();
  return (
    <Touchable role={role} aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
      {icon && <Icon name={icon} size={22} />}
      <Text tone={icon ? 'accent' : 'plain'} style={styles.label}>
        {label}
      </Text>
      {role === 'checkbox' ? (
        <CheckMark checked={on} />
      ) : (
        <View
          style={[styles.track, on && styles.on, { backgroundColor: accent[on ? 11 : 4], borderColor: accent[11] }]}
        >
          <View style={[styles.knob, { backgroundColor: accent[on ? 1 : 11] }]} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: 15,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flex: 1 },
  track: { width: 44, height: 26, padding: 3, borderRadius: 13, borderWidth: 1 },
  on: { alignItems: 'flex-end' },
  knob: { width: 18, height: 18, borderRadius: 9 },
});

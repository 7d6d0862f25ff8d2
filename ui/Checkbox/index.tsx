import { StyleSheet } from 'react-native';
import { Box } from '@/platform/Box';
import { Icon } from '../Icon';
import { ROUND_TARGET, useTheme, type Hue } from '../theme';
import { Touchable } from '../Touchable';

/** The round mark alone, for a row that is itself the control. */
export function CheckMark({ checked, hue = 'accent' }: { checked: boolean; hue?: Hue }) {
  const scale = useTheme()[hue];
  return (
    <Box
      baseStyle={styles.mark}
      inlineStyle={{ borderColor: scale[11], backgroundColor: checked ? scale[11] : undefined }}
    >
      {checked && <Icon name="check" size={20} colour={scale[1]} />}
    </Box>
  );
}

export function Checkbox({
  label,
  checked,
  hue,
  onChange,
}: {
  label: string;
  checked: boolean;
  hue?: Hue;
  onChange(checked: boolean): void;
}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <CheckMark checked={checked} hue={hue} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: ROUND_TARGET,
  mark: { width: 25, height: 25, borderRadius: 13, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});

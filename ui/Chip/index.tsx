import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/platform/Box';
import { useFontScale } from '@/platform/text-size';
import { ButtonBase, useLabelColour } from '../Button/ButtonBase';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { TOUCH_TARGET, translucent, type Hue } from '../theme';
import { useBackgrounds } from '../Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** A hex colour for its dot. */
  colour?: string;
}

export function Dot({ colour, size = 8 }: { colour: string; size?: number }) {
  return <Box baseStyle={styles.dot} inlineStyle={{ width: size, height: size, backgroundColor: colour }} />;
}

/** A small tag that cannot be tapped. Its text stays readable whatever its colour. */
export const Chip = memo(function Chip({
  label,
  icon,
  colour,
  hue = 'accent',
}: ChipProps & { hue?: 'accent' | 'select' }) {
  const backgrounds = useBackgrounds();
  return (
    <Box
      baseStyle={[styles.tag, backgrounds[hue + 3]]}
      inlineStyle={colour ? { backgroundColor: translucent(colour, 0.16) } : undefined}
    >
      {icon ? <Icon name={icon} size={15} /> : colour && <Dot colour={colour} />}
      <Text variant="chip" tone={colour ? 'plain' : hue} numberOfLines={1} style={styles.text}>
        {label}
      </Text>
    </Box>
  );
});

interface ChoiceProps extends ChipProps {
  chosen: boolean;
  onPress(): void;
  /** `radio` where choosing one drops the others. */
  role?: 'checkbox' | 'radio';
  hue?: Hue;
  /** Read out in place of a shortened label. */
  fullLabel?: string;
  disabled?: boolean;
  /** Shares its line evenly with the others, this many to a line. */
  columns?: number;
}

/** A pill that is on or off. */
export function Choice({
  label,
  fullLabel,
  icon,
  colour,
  chosen,
  columns,
  role = 'checkbox',
  hue = 'accent',
  ...props
}: ChoiceProps) {
  const fontScale = useFontScale();
  const variant = chosen ? 'solid' : 'filled';
  // Only a chosen pill takes the hue.
  const shownHue = chosen ? hue : 'accent';
  const labelColour = useLabelColour(variant, shownHue);
  return (
    <ButtonBase
      role={role}
      aria-checked={chosen}
      aria-label={fullLabel}
      variant={variant}
      hue={shownHue}
      style={[
        styles.target,
        columns !== undefined && [styles.even, { width: `${100 / Math.ceil(columns / fontScale)}%` }],
      ]}
      innerStyle={[styles.pill, columns !== undefined && styles.evenPill]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} colour={labelColour} />}
      {colour && <Dot colour={chosen ? labelColour : colour} />}
      <Text variant="chip" style={[styles.choiceText, { color: labelColour }]}>
        {label}
      </Text>
    </ButtonBase>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: 99 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 10,
    maxWidth: '100%',
    flexShrink: 1,
  },
  text: { flexShrink: 1 },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: 22,
  },
  pill: {
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: 18,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  even: { minWidth: 0, paddingHorizontal: 2 },
  evenPill: { paddingHorizontal: 0 },
  choiceText: { flexShrink: 1, fontSize: 14 },
});

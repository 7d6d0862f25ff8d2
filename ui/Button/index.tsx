import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { FONTS, ROUND_TARGET, TOUCH_TARGET, useTheme } from '../theme';
import { ButtonBase, useLabelColour, type ButtonBaseProps } from './ButtonBase';

interface ButtonProps extends ButtonBaseProps {
  label: string;
  icon?: IconName;
  /** An icon after the label, such as a chevron. */
  trailing?: IconName;
  large?: boolean;
  /** For a screen that holds little but its buttons. */
  tall?: boolean;
  /** The most that its label grows with the user's text size, in a bar that cannot grow. */
  textLimit?: number;
}

/** A pill. `solid` is for the one main action of a screen. */
export function Button({
  label,
  icon,
  trailing,
  large,
  tall,
  textLimit,
  variant = 'filled',
  hue = 'accent',
  ...props
}: ButtonProps) {
  const labelColour = useLabelColour(variant, hue);
  return (
    <ButtonBase
      variant={variant}
      hue={hue}
      {...props}
      style={[styles.target, props.style]}
      innerStyle={[styles.pill, large && styles.large, tall && styles.tall]}
    >
      {icon && <Icon name={icon} size={20} colour={labelColour} />}
      <Text
        variant="medium"
        maxFontSizeMultiplier={textLimit}
        style={[styles.label, variant === 'solid' && styles.main, { color: labelColour }]}
      >
        {label}
      </Text>
      {trailing && <Icon name={trailing} size={20} colour={labelColour} />}
    </ButtonBase>
  );
}

interface IconButtonProps extends ButtonBaseProps {
  label: string;
  icon: IconName;
  /** A count in its corner, shown unless 0. */
  badge?: number;
}

export function IconButton({ label, icon, badge, variant = 'text', hue = 'accent', ...props }: IconButtonProps) {
  const labelColour = useLabelColour(variant, hue);
  const theme = useTheme();
  return (
    <ButtonBase
      aria-label={label}
      variant={variant}
      hue={hue}
      {...props}
      style={[styles.round, props.style]}
      innerStyle={styles.disc}
    >
      <Icon name={icon} colour={labelColour} />
      {badge ? (
        <View style={[styles.badge, { backgroundColor: theme.accent[11] }]}>
          <Text variant="tiny" tone="inverse">
            {badge}
          </Text>
        </View>
      ) : null}
    </ButtonBase>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', flexShrink: 1, borderRadius: 25 },
  pill: {
    minHeight: 40,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: 25,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
  },
  large: { minHeight: 50, paddingHorizontal: 22 },
  tall: { minHeight: 60, borderRadius: 20 },
  label: { flexShrink: 1, textAlign: 'center' },
  main: { fontFamily: FONTS.semibold },
  round: ROUND_TARGET,
  disc: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -1, right: -1, minWidth: 16, padding: 1, borderRadius: 8, alignItems: 'center' },
});

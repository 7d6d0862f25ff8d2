import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { FONTS, TOUCH, useTheme } from '../theme';
import { Springy, useInk, type SpringyProps } from './Springy';

interface ButtonProps extends SpringyProps {
  label: string;
  icon?: IconName;
  /** An icon after the label, such as a chevron. */
  trailing?: IconName;
  large?: boolean;
  /** For a screen that holds little but its buttons. */
  tall?: boolean;
}

/** A pill. `solid` is for the one main action of a screen. */
export function Button({ label, icon, trailing, large, tall, look = 'filled', hue = 'accent', ...props }: ButtonProps) {
  const ink = useInk(look, hue);
  return (
    <Springy
      look={look}
      hue={hue}
      {...props}
      style={[styles.target, props.style]}
      face={[styles.pill, large && styles.large, tall && styles.tall]}
    >
      {icon && <Icon name={icon} size={20} colour={ink} />}
      <Text variant="medium" style={[styles.label, look === 'solid' && styles.main, { color: ink }]}>
        {label}
      </Text>
      {trailing && <Icon name={trailing} size={20} colour={ink} />}
    </Springy>
  );
}

interface IconButtonProps extends SpringyProps {
  label: string;
  icon: IconName;
  /** A count in its corner, shown unless 0. */
  badge?: number;
}

export function IconButton({ label, icon, badge, look = 'text', hue = 'accent', ...props }: IconButtonProps) {
  const ink = useInk(look, hue);
  const theme = useTheme();
  return (
    <Springy aria-label={label} look={look} hue={hue} {...props} style={[styles.round, props.style]} face={styles.disc}>
      <Icon name={icon} colour={ink} />
      {badge ? (
        <View style={[styles.badge, { backgroundColor: theme.accent[11] }]}>
          <Text variant="tiny" tone="inverse">
            {badge}
          </Text>
        </View>
      ) : null}
    </Springy>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center', flexShrink: 1, borderRadius: 25 },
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
  round: { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -1, right: -1, minWidth: 16, padding: 1, borderRadius: 8, alignItems: 'center' },
});

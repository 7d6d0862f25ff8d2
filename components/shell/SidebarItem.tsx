import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface SidebarItemProps {
  label: string;
  icon: IconName;
  active?: boolean;
  role?: 'button' | 'tab';
  onPress(): void;
}

export const SidebarItem = memo(function SidebarItem({ label, icon, active, role, onPress }: SidebarItemProps) {
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? active : undefined}
      step={active ? 4 : undefined}
      onPress={onPress}
      style={styles.item}
    >
      <Icon name={icon} />
      <Text variant={active ? 'strong' : 'medium'} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: 12,
    borderRadius: 15,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  label: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useFilteredTasks } from '@/components/shared/state/useShownTasks';
import { deselect, selectMore, useSelectedIds } from './selection';
import { useSelectionCommands, type SelectionCommand } from './useSelectionCommands';

/** The selection's commands under the thumb, at the foot of the Task List. */
export function SelectionActions() {
  const t = useMessages(batchMessages);
  const { select } = useTheme();
  const ids = useSelectedIds();
  const shown = useFilteredTasks();
  const hasAll = ids.size > 0 && shown.every(({ id }) => ids.has(id));
  const all: SelectionCommand = {
    icon: 'selectAll',
    label: hasAll ? t.noneShort : t.allShort,
    disabled: false,
    onPress: () => (hasAll ? deselect(ids) : selectMore(shown.map(({ id }) => id))),
  };
  return (
    <View role="toolbar" aria-label={t.select} style={[styles.bar, { backgroundColor: select[3] }]}>
      {[all, ...useSelectionCommands('tasks')].map(({ icon, label, disabled, onPress }) => (
        <Touchable
          key={icon}
          hue="select"
          step={3}
          disabled={disabled}
          onPress={onPress}
          style={[styles.action, disabled && styles.disabled]}
        >
          <Icon name={icon} size={22} colour={select[12]} />
          <Text variant="chip" tone="select" maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignSelf: 'center', width: '96%', maxWidth: 520, marginVertical: 5, borderRadius: 25 },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET + 12,
    paddingHorizontal: 4,
    paddingVertical: 5,
    borderRadius: 25,
    alignItems: 'center',
  },
  disabled: { opacity: 0.4 },
  label: { textAlign: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { TEMPLATES, type Template } from '@/core/reports/config';
import { useMessages } from '@/i18n';
import { reportMessages } from '@/i18n/messages/reports';
import { haptics } from '@/platform/haptics';
import { Icon } from '@/ui/Icon';
import { Fill } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { TAB_ICONS } from '@/components/shared/state/navigation';

const ICONS = { gantt: TAB_ICONS.gantt, tasksNotes: TAB_ICONS.tasks, todo: TAB_ICONS.todo };

export function TemplateList({ value, onChange }: { value: Template; onChange(template: Template): void }) {
  const t = useMessages(reportMessages);
  return (
    <View role="radiogroup" aria-label={t.template} style={styles.list}>
      {TEMPLATES.map((template) => {
        const chosen = template === value;
        return (
          <Touchable
            key={template}
            role="radio"
            aria-label={t.templates[template]}
            aria-checked={chosen}
            step={chosen ? 3 : undefined}
            style={styles.row}
            onPress={() => {
              haptics.select();
              onChange(template);
            }}
          >
            <Icon name={ICONS[template][chosen ? 1 : 0]} size={28} />
            <Fill>
              <Text variant="strong">{t.templates[template]}</Text>
              <Text variant="secondary" tone="accent">
                {t.descriptions[template]}
              </Text>
            </Fill>
            <View style={!chosen && styles.unseen}>
              <Icon name="check" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2 },
  row: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  unseen: { opacity: 0 },
});

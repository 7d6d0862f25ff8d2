import { View } from 'react-native';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { Choices } from '@/ui/Chip/Choices';
import { NumberInput, StatusChoices } from '@/components/shared/fields/inputs';
import { BatchRow, memoFor, useCurrentValueNote, type BatchFieldsProps } from './BatchRow';

const FIELDS = ['status', 'percent', 'flagged'] as const;
type FieldsProps = BatchFieldsProps<(typeof FIELDS)[number]>;

const QUICK_PERCENTS = ['25', '50', '75'];

export const ProgressRows = memoFor(FIELDS, function ProgressRows({ tasks, form, set, errorAt }: FieldsProps) {
  const t = useMessages(fieldMessages);
  const formats = useFormats();
  const now = useCurrentValueNote(tasks);
  const flagWords = (flagged: boolean) => (flagged ? t.flagged : t.notFlagged);
  return (
    <View>
      <BatchRow
        icon="radioButtonUnchecked"
        label={t.status}
        note={now(
          (task) => task.status,
          (task) => t.statuses[task.status],
        )}
        onClear={form.status !== undefined && (() => set({ status: undefined }))}
        below={
          <StatusChoices
            hue="select"
            value={form.status}
            onChange={(status) => set({ status: status === form.status ? undefined : status })}
          />
        }
      />
      <BatchRow
        icon="percent"
        label={t.percent}
        note={now(
          (task) => task.percent,
          (task) => formats.percent(task.percent),
        )}
        error={errorAt('percent')}
        onClear={form.percent !== '' && (() => set({ percent: '' }))}
        below={
          <>
            <Choices
              hue="select"
              label={t.percent}
              options={QUICK_PERCENTS.map((value) => ({ value, label: formats.percent(Number(value)) }))}
              value={form.percent}
              onChange={(percent) => set({ percent: percent === form.percent ? '' : percent })}
            />
            <NumberInput
              label={t.percent}
              inputMode="numeric"
              placeholder="–"
              value={form.percent}
              invalid={Boolean(errorAt('percent'))}
              onChangeText={(percent) => set({ percent })}
            />
          </>
        }
      />
      <BatchRow
        icon="flag"
        label={t.flag}
        note={now(
          (task) => task.flagged,
          (task) => flagWords(task.flagged),
        )}
        onClear={form.flagged !== undefined && (() => set({ flagged: undefined }))}
        below={
          <Choices
            hue="select"
            label={t.flag}
            options={[true, false].map((value) => ({ value, label: flagWords(value) }))}
            value={form.flagged}
            onChange={(flagged) => set({ flagged: flagged === form.flagged ? undefined : flagged })}
          />
        }
      />
    </View>
  );
});

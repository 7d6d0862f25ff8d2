import { memo } from 'react';
import { View } from 'react-native';
import { allDone } from '@/core/plan/progress';
import { useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { taskMessages } from '@/i18n/messages/tasks';
import { AttributeRow } from '@/components/shared/fields/AttributeRow';
import { NumberInput, StatusChoices } from '@/components/shared/fields/inputs';
import { withStatus } from './form';
import type { Editor } from './useEditor';

type Props = Pick<Editor, 'todos' | 'progress' | 'set' | 'setForm' | 'errorAt'> & Pick<Editor['form'], 'percent'>;

export const ProgressFields = memo(function ProgressFields({ todos, progress, set, setForm, errorAt, ...form }: Props) {
  const t = useMessages(fieldMessages);
  const tasks = useMessages(taskMessages);
  const locked = todos.length > 0;
  return (
    <View>
      <StatusChoices
        value={progress.status}
        disabled={allDone(todos)}
        onChange={(status) => setForm((typed) => withStatus(typed, status))}
      />
      <AttributeRow
        icon="percent"
        label={t.percent}
        note={locked ? tasks.followsTodos : undefined}
        error={errorAt('percent')}
      >
        <NumberInput
          label={t.percent}
          inputMode="numeric"
          readOnly={locked}
          bare={locked}
          invalid={Boolean(errorAt('percent'))}
          value={locked ? String(progress.percent) : (form.percent ?? String(progress.percent))}
          onChangeText={(percent) => set({ percent })}
        />
      </AttributeRow>
    </View>
  );
});

import { useState } from 'react';
import { View } from 'react-native';
import type { SettingsOutcome, SpecialDayItem } from '@/core/edits/project';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { specialDayMessages } from '@/i18n/messages/special-days';
import { useProblemText } from '@/i18n/problems';
import { haptics } from '@/platform/haptics';
import { Button, IconButton } from '@/ui/Button';
import { Choices } from '@/ui/Chip/Choices';
import { useAskToDiscard } from '@/ui/Confirm';
import { Field, FieldMessage } from '@/ui/Field';
import { Fill, Row } from '@/ui/Layout';
import { useOnDismiss, useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { AttributeRow } from '@/components/shared/fields/AttributeRow';
import { DateButton } from '@/components/shared/fields/inputs';
import { useGuardUnsavedInput } from '@/components/shared/state/session';
import { useSettingsEffect } from './useSettingsEffect';

interface Props {
  opening: SpecialDayItem;
  /** The project's special days, to tell of one that overrules this. */
  all: readonly SpecialDayItem[];
  /** What saving the settings with this day would do. */
  preview(day: SpecialDayItem): SettingsOutcome;
  /** The label of the button that keeps the day. */
  action: string;
  onKeep(day: SpecialDayItem): void;
  /** Left out for a new day. */
  onDelete?(): void;
}

/** The fields of one special day, with its effect on the plan. Without a name it is called "Day off" or "Working day". */
export function SpecialDaySheet({ opening, all, preview, action, onKeep, onDelete }: Props) {
  const t = useMessages(specialDayMessages);
  const common = useMessages(commonMessages);
  const problemText = useProblemText();
  const effectText = useSettingsEffect();
  const askToDiscard = useAskToDiscard();
  const { close } = useOverlay();
  const [typed, setTyped] = useState(opening);
  const change = (patch: Partial<SpecialDayItem>) => setTyped((current) => ({ ...current, ...patch }));

  const kind = typed.working ? t.worked : t.off;
  const day = { ...typed, name: typed.name.trim() || kind };
  const outcome = preview(day);
  const problem = outcome.ok ? undefined : outcome.problems.find(({ field }) => field === 'specialDays');
  const errorAt = { tooLong: 'name', endBeforeStart: 'to' }[String(problem?.code)] ?? 'footer';
  const error = (place: string) => (place === errorAt ? problemText(problem) : undefined);
  const overruling =
    day.working &&
    all.find(({ id, from, to, working }) => id !== day.id && !working && from <= day.to && to >= day.from);

  function keep() {
    if (problem) return haptics.refuse();
    close();
    onKeep(day);
  }
  function remove() {
    close();
    onDelete?.();
  }
  const unsaved = typed !== opening;
  useGuardUnsavedInput(unsaved);
  useOnDismiss(() => (unsaved ? askToDiscard(close) : close()));

  const footer = (
    <>
      <FieldMessage error={error('footer')} hint={effectText(outcome)} />
      <Row $gap={6}>
        {onDelete && <IconButton variant="filled" hue="danger" icon="trash" label={common.delete} onPress={remove} />}
        <Fill>
          <Button large variant="solid" label={action} onPress={keep} />
        </Fill>
      </Row>
    </>
  );
  return (
    <Sheet title={t.one} width={440} pinned={unsaved} footer={footer}>
      <Field
        label={common.name}
        placeholder={kind}
        value={typed.name}
        error={error('name')}
        returnKeyType="done"
        onChangeText={(name) => change({ name })}
      />
      <View>
        <AttributeRow icon="calendarToday" label={t.from}>
          <DateButton
            label={t.from}
            day={day.from}
            onPick={(from) => change({ from, to: day.from === day.to || day.to < from ? from : day.to })}
          />
        </AttributeRow>
        <AttributeRow icon="eventAvailable" label={t.to} error={error('to')}>
          <DateButton label={t.to} day={day.to} onPick={(to) => change({ to })} />
        </AttributeRow>
        <Choices
          label={t.kind}
          options={[
            { value: false, label: t.off },
            { value: true, label: t.worked },
          ]}
          value={day.working}
          onChange={(working) => change({ working })}
        />
        <FieldMessage hint={overruling ? t.offWins(overruling.name) : undefined} />
      </View>
    </Sheet>
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { saveSettings } from '@/core/edits/project';
import { nextResourceColour } from '@/core/model/colours';
import { problemAt } from '@/core/model/problems';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fieldMessages } from '@/i18n/messages/fields';
import { settingsMessages } from '@/i18n/messages/settings';
import { shellMessages } from '@/i18n/messages/shell';
import { specialDayMessages } from '@/i18n/messages/special-days';
import { useProblemText } from '@/i18n/problems';
import { useFontScale } from '@/platform/text-size';
import { Button, IconButton } from '@/ui/Button';
import { useAskToDiscard } from '@/ui/Confirm';
import { Field, FieldMessage } from '@/ui/Field';
import { Card, Divider, Page, Section } from '@/ui/Layout';
import { ScrollArea } from '@/ui/ScrollArea';
import { useGuardUnsavedInput } from '@/components/shared/state/session';
import { DeletedTasksButton } from '@/components/shared/deleted/DeletedTasks';
import { useKeepTyped } from '@/components/shared/deleted/useKeepTyped';
import { shownProblems } from '@/components/shared/fields/unfinished';
import { ItemAdder, NO_NEW_ITEMS } from '@/components/shared/fields/ItemAdder';
import { usePlan, useProject } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { openProject } from '@/components/shared/state/navigation';
import { usePanelWidth } from '@/components/shared/layout/panel';
import { Screen } from '@/components/shared/layout/Screen';
import { CalendarFields } from '@/components/shared/project-form/CalendarFields';
import {
  acceptedChanges,
  openingForm,
  settingsPatch,
  workDaysIn,
  type SettingsForm,
} from '@/components/shared/project-form/form';
import { useSettingsEffect } from '@/components/shared/project-form/useSettingsEffect';
import { PhaseList, ResourceList } from './NamedLists';
import { SpecialDays } from './SpecialDays';
import { useKeepDays } from './useKeepDays';

/** In a narrower panel, or with larger text, Save is a tick, so that the title stays whole. */
const WORDED_SAVE_FROM = 320;
const LIST_CARD = { padding: 8, gap: 0 };
const EFFECT = { paddingBottom: 10 };

export function ProjectSettings() {
  const t = useMessages(settingsMessages);
  const common = useMessages(commonMessages);
  const fields = useMessages(fieldMessages);
  const shell = useMessages(shellMessages);
  const special = useMessages(specialDayMessages);
  const effectText = useSettingsEffect();
  const problemText = useProblemText();
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  const apply = useApply();
  const { id } = useProject();
  const plan = usePlan();
  const [opening] = useState(() => openingForm(plan));
  const [form, setForm] = useState(opening);
  const [newPhases, setNewPhases] = useState(NO_NEW_ITEMS);
  const [newResources, setNewResources] = useState(NO_NEW_ITEMS);
  const [stage, setStage] = useState<'editing' | 'refused' | 'saved'>('editing');
  const change = (patch: Partial<SettingsForm>) => setForm((current) => ({ ...current, ...patch }));
  const keepDays = useKeepDays(opening.specialDays, (specialDays) => change({ specialDays }));

  // A name that is typed but not yet added is saved with the rest.
  const phases = [...form.phases, ...newPhases.items.map(({ id, text }) => ({ id, name: text }))];
  const resources = [...form.resources];
  for (const { id, text } of newResources.items)
    resources.push({ id, name: text, colour: nextResourceColour(resources) });
  const saving = (specialDays = form.specialDays) =>
    saveSettings(plan, settingsPatch(plan, opening, { ...form, phases, resources, specialDays }));
  const outcome = saving();
  const effect = stage === 'saved' ? undefined : effectText(outcome);
  const problems = shownProblems(outcome.ok ? [] : outcome.problems, stage !== 'editing');
  const errorAt = (field: string, item?: string) => problemText(problemAt(problems, field, item));

  const leave = () => (navigation.canGoBack() ? navigation.goBack() : openProject(id));
  const unsaved = stage !== 'saved' && (!outcome.ok || outcome.changes.length > 0);
  useGuardUnsavedInput(unsaved);
  useKeepTyped((before) => acceptedChanges(before, settingsPatch(before, opening, { ...form, phases, resources })));
  usePreventRemove(unsaved, ({ data }) => askToDiscard(() => navigation.dispatch(data.action)));
  useEffect(() => {
    if (stage === 'saved') leave();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- leaves once, after the guard above has been lifted
  }, [stage]);
  const isTight = usePanelWidth() / useFontScale() < WORDED_SAVE_FROM;
  // A refusal is also a toast, since its field may be scrolled out of sight.
  const save = () => setStage(apply(outcome, t.saved) ? 'saved' : 'refused');

  return (
    <Screen
      title={shell.settings}
      leading={<IconButton icon="arrowBack" label={common.close} onPress={leave} />}
      actions={
        isTight ? (
          <IconButton variant="solid" icon="check" label={common.save} onPress={save} />
        ) : (
          <Button variant="solid" label={common.save} onPress={save} />
        )
      }
    >
      <ScrollArea>
        <Page $width={620}>
          <Field
            label={common.name}
            value={form.name}
            error={errorAt('name')}
            onChangeText={(name) => change({ name })}
          />
          <Section title={t.calendar}>
            <Card>
              <CalendarFields
                form={{ ...form, workDays: workDaysIn(plan, form) }}
                errorAt={errorAt}
                onChange={(patch) => change(patch.workDays ? { ...patch, workDaysSeen: plan.project.workDays } : patch)}
              />
            </Card>
          </Section>
          <Section title={special.title}>
            <Card style={LIST_CARD}>
              <SpecialDays
                items={form.specialDays}
                error={errorAt('specialDays')}
                preview={saving}
                onChange={keepDays}
              />
            </Card>
          </Section>
          <Section title={fields.phases}>
            <Card style={LIST_CARD}>
              <PhaseList
                items={form.phases}
                errorOf={(item) => errorAt('phases', item)}
                onChange={(items) => change({ phases: items })}
              />
              <ItemAdder
                label={t.addPhase}
                value={newPhases}
                errorOf={(item) => errorAt('phases', item)}
                onChange={setNewPhases}
                onAdd={() => {
                  change({ phases });
                  setNewPhases(NO_NEW_ITEMS);
                }}
              />
            </Card>
          </Section>
          <Section title={fields.resources}>
            <Card style={LIST_CARD}>
              <ResourceList
                items={form.resources}
                errorOf={(item) => errorAt('resources', item)}
                onChange={(items) => change({ resources: items })}
              />
              <ItemAdder
                label={t.addResource}
                value={newResources}
                errorOf={(item) => errorAt('resources', item)}
                onChange={setNewResources}
                onAdd={() => {
                  change({ resources });
                  setNewResources(NO_NEW_ITEMS);
                }}
              />
            </Card>
          </Section>
          <DeletedTasksButton />
        </Page>
      </ScrollArea>
      {effect && (
        <>
          <Divider />
          <Page $width={620} style={EFFECT}>
            <FieldMessage hint={effect} />
          </Page>
        </>
      )}
    </Screen>
  );
}

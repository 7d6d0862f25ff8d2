import { STATUS_COLOURS } from '@/core/model/colours';
import { STATUSES } from '@/core/model/records';
import { filterSize, UNASSIGNED } from '@/core/queries/filter';
import { DATE_CHOICES, NO_FILTER, type SWITCHES } from '@/core/queries/prefs';
import { sortByName } from '@/core/queries/sort';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fieldMessages } from '@/i18n/messages/fields';
import { viewMessages } from '@/i18n/messages/views';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { Pills } from '@/ui/Chip/Choices';
import { Row, Section } from '@/ui/Layout';
import { useOverlay } from '@/ui/Overlay';
import type { Option } from '@/ui/Picker';
import { Sheet } from '@/ui/Sheet';
import { usePlan } from '@/components/shared/state/project';
import { useFilteredTasks } from '@/components/shared/state/useShownTasks';
import { useFilter } from './useFilter';

const GROWS = { flexGrow: 1 };

interface FacetProps<Id> {
  title: string;
  options: readonly (Option & { id: Id })[];
  chosen: readonly Id[];
  onChange(ids: Id[]): void;
}

function Facet<Id extends string>({ title, options, chosen, onChange }: FacetProps<Id>) {
  const toggle = (id: Id) => onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  return (
    <Section title={title} tight>
      <Pills role="group" aria-label={title}>
        {options.map(({ id, name, colour }) => (
          <Choice key={id} label={name} colour={colour} chosen={chosen.includes(id)} onPress={() => toggle(id)} />
        ))}
      </Pills>
    </Section>
  );
}

/** The filter that Tasks, Gantt and Calendar share. Each tap applies at once. */
export function FilterSheet({ searched }: { searched: boolean }) {
  const t = useMessages(viewMessages);
  const common = useMessages(commonMessages);
  const fields = useMessages(fieldMessages);
  const { locale } = useFormats();
  const { close } = useOverlay();
  const { phases, resources, agreedPlan } = usePlan();
  const [filter, change] = useFilter();
  const shown = useFilteredTasks({ searched }).length;
  const either = (facet: 'flagged' | 'milestone', value: boolean) => ({
    chosen: filter[facet] === value,
    onPress: () => change({ [facet]: filter[facet] === value ? null : value }),
  });
  const switching = (choice: (typeof SWITCHES)[number]) => ({
    label: t.choices[choice],
    chosen: filter[choice],
    onPress: () => change({ [choice]: !filter[choice] }),
  });
  const footer = (
    <Row $gap={6} $wrap>
      <Button
        large
        variant="outlined"
        label={common.clear}
        disabled={filterSize(filter) === 0}
        onPress={() => change(NO_FILTER)}
      />
      <Button large variant="solid" label={t.showCount(shown)} onPress={close} style={GROWS} />
    </Row>
  );
  return (
    <Sheet title={t.filter} footer={footer}>
      <Section title={t.dates} tight>
        <Pills role="group" aria-label={t.dates}>
          {DATE_CHOICES.map((choice) => (
            <Choice key={choice} {...switching(choice)} />
          ))}
        </Pills>
      </Section>
      <Section title={t.marks} tight>
        <Pills>
          <Choice {...switching('critical')} />
          {agreedPlan && <Choice {...switching('slipped')} />}
          <Choice icon="flagFill" label={fields.flagged} {...either('flagged', true)} />
          <Choice icon="flag" label={fields.notFlagged} {...either('flagged', false)} />
          <Choice icon="milestone" label={fields.milestone} {...either('milestone', true)} />
          <Choice label={fields.notMilestone} {...either('milestone', false)} />
        </Pills>
      </Section>
      <Facet
        title={fields.status}
        options={STATUSES.map((id) => ({ id, name: fields.statuses[id], colour: STATUS_COLOURS[id] }))}
        chosen={filter.statuses}
        onChange={(statuses) => change({ statuses })}
      />
      {phases.length > 0 && (
        <Facet
          title={fields.phase}
          options={[...phases, { id: UNASSIGNED, name: fields.noPhase }]}
          chosen={filter.phaseIds}
          onChange={(phaseIds) => change({ phaseIds })}
        />
      )}
      {resources.length > 0 && (
        <Facet
          title={fields.resource}
          options={[...sortByName(resources, locale), { id: UNASSIGNED, name: fields.noResource }]}
          chosen={filter.resourceIds}
          onChange={(resourceIds) => change({ resourceIds })}
        />
      )}
    </Sheet>
  );
}

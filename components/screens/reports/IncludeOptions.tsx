import { timeSpanOf } from '@/core/queries/summary';
import { includesOf, type ReportConfig } from '@/core/reports/config';
import { dayOf, lastDayOf, type Day } from '@/core/time/wall';
import { wallAt } from '@/core/time/zone';
import { useFormats, useMessages } from '@/i18n';
import { reportMessages } from '@/i18n/messages/reports';
import { viewMessages } from '@/i18n/messages/views';
import { Card } from '@/ui/Layout';
import { Toggle } from '@/ui/Toggle';
import { PickerRow } from '@/components/shared/fields/AttributeRow';
import { DatePicker } from '@/components/shared/fields/DatePicker';
import { FilterSheet } from '@/components/shared/filter/FilterSheet';
import { useFilterText } from '@/components/shared/filter/useFilterText';
import { usePresent, useProject } from '@/components/shared/state/project';

interface Props {
  config: ReportConfig;
  onChange(patch: Partial<ReportConfig>): void;
}

const TIGHT = { paddingTop: 6, paddingBottom: 6, rowGap: 0 };
const CHOICES = ['includeNotes', 'includeCompleted', 'includeTodos'] as const;

function DayRow({ label, day, onPick }: { label: string; day: Day; onPick(day: Day): void }) {
  const formats = useFormats();
  const present = usePresent();
  return (
    <PickerRow
      icon="calendarToday"
      label={label}
      value={formats.dateWithYear(day)}
      onPress={() => present(<DatePicker title={label} value={day} onPick={onPick} />)}
    />
  );
}

/** Ticking it while no filter is set opens the filter's sheet. */
function FilterOptions({ on, onChange }: { on: boolean; onChange(on: boolean): void }) {
  const t = useMessages(reportMessages);
  const views = useMessages(viewMessages);
  const present = usePresent();
  const text = useFilterText();
  const choose = () => present(<FilterSheet searched={false} />);
  const applies = on && text !== '';
  function toggle() {
    onChange(!applies);
    if (text === '') choose();
  }
  return (
    <>
      <Toggle role="checkbox" label={t.currentFilter} on={applies} onChange={toggle} />
      {applies && <PickerRow icon="filterList" label={views.filter} value={text} onPress={choose} />}
    </>
  );
}

export function IncludeOptions({ config, onChange }: Props) {
  const t = useMessages(reportMessages);
  const project = useProject();
  const includes = includesOf(config);
  const { rangeStart: first, rangeEnd: last } = config;
  const hasRange = first !== null && last !== null;

  function toggleRange() {
    if (hasRange) return onChange({ rangeStart: null, rangeEnd: null });
    const { tasks, calendar } = project.plan;
    const now = wallAt(calendar.zone, Date.now());
    const extent = timeSpanOf(tasks) ?? { start: now, end: now };
    onChange({ rangeStart: dayOf(extent.start), rangeEnd: lastDayOf(extent) });
  }

  // Moving one end past the other moves both, so the range is never backwards.
  return (
    <Card style={TIGHT}>
      <FilterOptions on={config.useFilter} onChange={(useFilter) => onChange({ useFilter })} />
      {CHOICES.map((choice) => (
        <Toggle
          role="checkbox"
          key={choice}
          label={t.includes[choice]}
          on={includes[choice]}
          onChange={(on) => onChange({ [choice]: on })}
        />
      ))}
      <Toggle role="checkbox" label={t.dateRange} on={hasRange} onChange={toggleRange} />
      {hasRange && (
        <>
          <DayRow
            label={t.from}
            day={first}
            onPick={(day) => onChange({ rangeStart: day, rangeEnd: Math.max(day, last) })}
          />
          <DayRow
            label={t.to}
            day={last}
            onPick={(day) => onChange({ rangeStart: Math.min(day, first), rangeEnd: day })}
          />
        </>
      )}
    </Card>
  );
}

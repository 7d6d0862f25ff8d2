import { useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { WaitItem } from '@/core/edits/waits';
import { EDGES, LINK_KINDS } from '@/core/model/schema';
import type { Gap } from '@/core/plan/gap';
import { DURATION_MODES } from '@/core/time/duration';
import { readNumber } from '@/core/typed/values';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fieldMessages } from '@/i18n/messages/fields';
import { linkMessages } from '@/i18n/messages/links';
import { useProblemText } from '@/i18n/problems';
import { haptics } from '@/platform/haptics';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/Chip/Choices';
import { FieldMessage } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { AttributeRow } from '@/components/shared/fields/AttributeRow';
import { NumberInput, UnitButton } from '@/components/shared/fields/inputs';
import { joinParts, useEffectText } from '@/components/shared/state/useEffectText';
import { withTimingField } from './form';
import { changeWaits, parentLinkOf, useLinkText, waitLinkOf, waitsIn, type ShownLink } from './links';
import type { Schedule } from './useSchedule';

/** A sheet is given its props once. Through this it sees the editor below it as that changes. */
export function useLive(schedule: Schedule): StoreApi<Schedule> {
  const [live] = useState(() => createStore(() => schedule));
  useLayoutEffect(() => live.setState(schedule, true), [live, schedule]);
  return live;
}

type Distance = Omit<Gap, 'follows'>;

interface LinkSheetProps {
  schedule: Schedule;
  title: string;
  /** "Gap" or "Lag". */
  label: string;
  link: ShownLink;
  /** Left out for the link to the parent. */
  waitId?: string;
  onChange(distance: Distance): void;
  /** The row that chooses the edges. */
  edges: ReactNode;
  /** The edges are among the rarer choices, one level down. */
  edgesAreRare?: boolean;
}

/** The distance and the edges of one link. It changes the editor's form, which is what saves them. */
function LinkSheet({ schedule, title, label, link, waitId, onChange, edges, edgesAreRare }: LinkSheetProps) {
  const t = useMessages(linkMessages);
  const common = useMessages(commonMessages);
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const linkText = useLinkText();
  const effectText = useEffectText();
  const problemText = useProblemText();
  const { close } = useOverlay();
  const { value, unit, mode } = link;
  const [text, setText] = useState<string>();
  const [wantsBefore, setWantsBefore] = useState(value < 0);
  const [showsMore, setShowsMore] = useState(
    mode === 'elapsed' || Boolean(edgesAreRare && (link.follows !== 'end' || link.sets !== 'start')),
  );
  const isBefore = value ? value < 0 : wantsBefore;
  const problem = schedule.problems.find(({ field, item }) => (waitId ? item === waitId : field === 'gap'));

  // A phone's number pad has no minus, so the sign is a choice of its own.
  const signed = (size: number, before: boolean) => (before && size ? -size : size);
  function type(typed: string) {
    const number = typed.trim() ? readNumber(typed) : 0;
    setText(typed);
    setWantsBefore(isBefore || number < 0);
    onChange({ value: signed(Math.abs(number), isBefore || number < 0), unit, mode });
  }
  function turn(before: boolean) {
    setWantsBefore(before);
    onChange({ value: signed(Math.abs(value), before), unit, mode });
  }

  const { driver, effect } = schedule;
  const starts = t.starts(formats.dateTime(schedule.after.task.start));
  const heldBy = driver?.link && driver.link.id !== waitId ? [driver.task] : [];
  const footer = (
    <>
      <FieldMessage hint={effect && joinParts(starts, effectText.preview({ ...effect, stoppedAt: heldBy }))} />
      <Button large variant="solid" label={common.done} onPress={problem ? haptics.refuse : close} />
    </>
  );
  return (
    <Sheet title={title} width={440} footer={footer}>
      <Text variant="strong" aria-live="polite">
        {linkText(link)}
      </Text>
      <View>
        <AttributeRow icon="hourglass" label={label} error={problemText(problem)}>
          <NumberInput
            label={label}
            value={text ?? (value ? formats.typedNumber(Math.abs(value)) : '')}
            placeholder={formats.number(0)}
            invalid={Boolean(problem)}
            onChangeText={type}
          />
          <UnitButton unit={unit} onPick={(picked) => onChange({ value, unit: picked, mode })} />
        </AttributeRow>
        <AttributeRow icon="fitWidth" label={t.direction}>
          <Choices
            label={t.direction}
            options={[
              { value: false, label: t.directions.after },
              { value: true, label: t.directions.before },
            ]}
            value={isBefore}
            onChange={turn}
          />
        </AttributeRow>
        {(showsMore || !edgesAreRare) && edges}
        {showsMore ? (
          <AttributeRow icon="schedule" label={t.countedIn}>
            <Choices
              label={t.countedIn}
              options={DURATION_MODES.map((option) => ({ value: option, label: fields.modes[option] }))}
              value={mode}
              onChange={(picked) => onChange({ value, unit, mode: picked })}
            />
          </AttributeRow>
        ) : (
          <Row>
            <Button variant="text" label={t.more} trailing="keyboardArrowDown" onPress={() => setShowsMore(true)} />
          </Row>
        )}
      </View>
    </Sheet>
  );
}

/** Another edge alone moves nothing, so the gap is then measured again. A gap that the user has set stays as it is. */
export function GapSheet({ live }: { live: StoreApi<Schedule> }) {
  const t = useMessages(linkMessages);
  const fields = useMessages(fieldMessages);
  const schedule = useStore(live);
  const link = parentLinkOf(schedule);
  if (!link) return <Closed />;
  const { follows } = link;
  return (
    <LinkSheet
      schedule={schedule}
      title={fields.parent}
      label={t.gap}
      link={link}
      onChange={(gap) => schedule.setForm((form) => withTimingField(form, { gap, follows }))}
      edges={
        <AttributeRow icon="keyboardTab" label={t.countedFrom}>
          <Choices
            label={t.countedFrom}
            options={EDGES.map((edge) => ({ value: edge, label: t.edges[edge] }))}
            value={follows}
            onChange={(edge) => schedule.set({ follows: edge })}
          />
        </AttributeRow>
      }
    />
  );
}

export function WaitSheet({ live, id }: { live: StoreApi<Schedule>; id: string }) {
  const t = useMessages(linkMessages);
  const schedule = useStore(live);
  const wait = waitsIn(schedule).find((one) => one.id === id);
  const link = wait && waitLinkOf(schedule, wait);
  if (!link) return <Closed />;
  const change = (patch: Partial<WaitItem>) =>
    changeWaits(schedule, (all) => all.map((one) => (one.id === id ? { ...one, ...patch } : one)));
  return (
    <LinkSheet
      schedule={schedule}
      title={t.waits}
      label={t.lag}
      link={link}
      waitId={id}
      onChange={({ value, unit, mode }) => change({ lagValue: value, lagUnit: unit, lagMode: mode })}
      edgesAreRare
      edges={
        <AttributeRow icon="keyboardTab" label={t.kind}>
          <Choices
            label={t.kind}
            options={LINK_KINDS.map((kind) => ({ value: kind, label: t.kinds[kind] }))}
            value={wait.kind}
            onChange={(kind) => change({ kind })}
          />
        </AttributeRow>
      }
    />
  );
}

/** For a sheet whose link another device has taken away. */
function Closed() {
  const { remove } = useOverlay();
  useLayoutEffect(remove, [remove]);
  return null;
}

import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoreApi } from 'zustand';
import { RIGHT_AFTER } from '@/core/edits/links';
import { newWait, type WaitItem } from '@/core/edits/waits';
import { ignoredPredecessorsOf } from '@/core/plan/dependencies';
import { dayOf, type Wall } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { linkMessages } from '@/i18n/messages/links';
import { useProblemText } from '@/i18n/problems';
import { newId } from '@/platform/ids';
import { Button, IconButton } from '@/ui/Button';
import { FieldMessage } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Fill, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { PickerRow } from '@/components/shared/fields/AttributeRow';
import { usePresent } from '@/components/shared/state/project';
import { withTimingField } from './form';
import { ParentPicker, WaitPicker } from './LinkPickers';
import { GapSheet, useLive, WaitSheet } from './LinkSheets';
import { allowedStarts, changeWaits, parentLinkOf, useLinkText, waitLinkOf, waitsIn } from './links';
import type { Schedule } from './useSchedule';

/** Further waits are listed on request, unless they are new, wrong or set the start. */
const LISTED_WAITS = 5;

interface LinkRowProps {
  text: string;
  note?: string;
  error?: string;
  onPress?(): void;
  removal?: { label: string; onPress(): void };
}

/** One link in words, below the row that it belongs to. */
function LinkRow({ text, note, error, onPress, removal }: LinkRowProps) {
  return (
    <View style={styles.indented}>
      <Row $gap={2}>
        <Touchable step={3} disabled={!onPress} onPress={onPress} style={styles.link}>
          <Fill>
            <Text variant="medium">{text}</Text>
            {note && (
              <Text variant="tiny" tone="accent">
                {note}
              </Text>
            )}
          </Fill>
          {onPress && <Icon name="tune" size={20} />}
        </Touchable>
        {removal && <IconButton icon="close" {...removal} style={styles.atEdge} />}
      </Row>
      <FieldMessage error={error} />
    </View>
  );
}

interface WaitRowProps extends Pick<LinkRowProps, 'text' | 'note' | 'error'> {
  live: StoreApi<Schedule>;
  id: string;
  /** Undefined if the task that is waited for has been deleted elsewhere. */
  name: string | undefined;
}

/** Its props are plain text, so that of a hundred waits only those that change are drawn again. */
const WaitRow = memo(function WaitRow({ live, id, name, ...texts }: WaitRowProps) {
  const t = useMessages(linkMessages);
  const present = usePresent();
  return (
    <LinkRow
      {...texts}
      onPress={name === undefined ? undefined : () => present(<WaitSheet live={live} id={id} />)}
      removal={{
        label: t.stopWaiting(name ?? ''),
        onPress: () => changeWaits(live.getState(), (all) => all.filter((wait) => wait.id !== id)),
      }}
    />
  );
});

/** The parent and the waits. Each says whether it sets the start, or else which start it would allow. */
export const LinkFields = memo(function LinkFields({ schedule }: { schedule: Schedule }) {
  const t = useMessages(linkMessages);
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const problemText = useProblemText();
  const linkText = useLinkText();
  const present = usePresent();
  const live = useLive(schedule);
  const { after, driver, set, setForm } = schedule;
  const errorAt = (field: string, item?: string) => problemText(schedule.shownProblem(field, item));
  const parent = parentLinkOf(schedule);
  const allowed = allowedStarts(schedule);
  const [listsAll, setListsAll] = useState(false);
  const waits = waitsIn(schedule);
  const needsListing = ({ id }: WaitItem) =>
    id === driver?.link?.id || !schedule.plan.facts.links.has(id) || schedule.problems.some(({ item }) => item === id);
  const listed = listsAll ? waits : waits.filter((wait, index) => index < LISTED_WAITS || needsListing(wait));

  const pickParent = (parentId: string | null) =>
    parentId !== (parent?.other.id ?? null) &&
    set({ parentId, follows: undefined, gap: undefined, keptStart: undefined });
  const addWait = (fromId: string) =>
    changeWaits(schedule, (all) => [...all, newWait(newId(), fromId, after.task.durationMode)]);

  function noteOf(setsStart: boolean, earliest: Wall | undefined) {
    if (setsStart) return t.setsStart;
    if (after.task.status === 'complete') return t.notFollowed;
    const isEarlier = earliest !== undefined && dayOf(earliest) < dayOf(after.task.start);
    return isEarlier ? t.allows(formats.date(dayOf(earliest))) : undefined;
  }

  function waitRow(wait: WaitItem) {
    const link = waitLinkOf(schedule, wait);
    return (
      <WaitRow
        key={wait.id}
        live={live}
        id={wait.id}
        name={link?.other.name}
        text={link ? linkText(link) : problemText({ field: 'waits', code: 'taskGone' })}
        note={noteOf(driver?.link?.id === wait.id, allowed.byWait.get(wait.id))}
        error={errorAt('waits', wait.id)}
      />
    );
  }

  return (
    <>
      <PickerRow
        icon="accountTree"
        label={fields.parent}
        value={parent?.other.name ?? fields.noParent}
        error={errorAt('parentId')}
        onPress={() => present(<ParentPicker schedule={schedule} onPick={pickParent} />)}
      />
      {parent && (
        <LinkRow
          text={linkText(parent)}
          note={noteOf(driver !== undefined && !driver.link, allowed.byParent)}
          error={errorAt('gap')}
          onPress={() => present(<GapSheet live={live} />)}
        />
      )}
      {parent && (parent.follows !== 'end' || parent.value !== 0) && (
        <Row style={styles.indented}>
          <Button
            variant="text"
            icon="keyboardTab"
            label={t.startRightAfter}
            onPress={() => setForm((form) => withTimingField(form, RIGHT_AFTER))}
          />
        </Row>
      )}
      <PickerRow
        icon="addLink"
        label={t.waits}
        value={t.add}
        trailing="add"
        error={errorAt('waits')}
        onPress={() => present(<WaitPicker schedule={schedule} onPick={addWait} />)}
      />
      {listed.map(waitRow)}
      {listed.length < waits.length && (
        <Row style={styles.indented}>
          <Button variant="text" label={fields.showAll(waits.length)} onPress={() => setListsAll(true)} />
        </Row>
      )}
      {ignoredPredecessorsOf(after.plan, after.task.id).map(({ id, name }) => (
        <View key={id} style={styles.indented}>
          <FieldMessage hint={t.ignored(name)} />
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  indented: { marginLeft: 30, marginBottom: 4 },
  link: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 15,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  atEdge: { marginRight: -8 },
});

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RIGHT_AFTER } from '@/core/edits/links';
import { newWait, type WaitItem } from '@/core/edits/waits';
import { followersOf } from '@/core/plan/dependencies';
import { slackOf } from '@/core/plan/slack';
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
import { AttributeRow, PickerRow } from '@/components/shared/fields/AttributeRow';
import { usePresent } from '@/components/shared/state/project';
import { withTimingField } from './form';
import { FollowerList, ParentPicker, WaitPicker } from './LinkPickers';
import { GapSheet, useLive, WaitSheet } from './LinkSheets';
import { changeWaits, parentLinkOf, slackText, useLinkText, waitLinkOf, waitsIn } from './links';
import type { Editor } from './useEditor';

const NAMED_FOLLOWERS = 2;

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

function SlackRow({ editor: { after } }: { editor: Editor }) {
  const t = useMessages(linkMessages);
  const formats = useFormats();
  const { plan, task } = after;
  if (task.status === 'complete' || plan.tasks.length < 2 || !plan.outline.indexOf.has(task.id)) return null;
  const minutes = slackOf(plan, task);
  return (
    <AttributeRow icon="timelapse" label={t.slack} note={minutes === 0 ? t.delayMovesFinish : t.beforeFinishMoves}>
      <Text variant="medium">{minutes === 0 ? t.critical : slackText(formats, plan.calendar, minutes)}</Text>
    </AttributeRow>
  );
}

/** The parent, the waits, the tasks that follow, and the slack that they leave. */
export function LinkFields({ editor, onOpenTask }: { editor: Editor; onOpenTask(id: string): void }) {
  const t = useMessages(linkMessages);
  const fields = useMessages(fieldMessages);
  const problemText = useProblemText();
  const linkText = useLinkText();
  const present = usePresent();
  const live = useLive(editor);
  const { plan, task, after, driver, isNew, set, setForm, errorAt } = editor;
  const parent = parentLinkOf(editor);
  const waits = waitsIn(editor);
  const followers = useMemo(() => (isNew ? [] : followersOf(plan, task.id)), [plan, task.id, isNew]);

  const pickParent = (parentId: string | null) =>
    parentId !== (parent?.other.id ?? null) && set({ parentId, follows: undefined, gap: undefined });
  const addWait = (fromId: string) =>
    changeWaits(editor, (all) => [...all, newWait(newId(), fromId, after.task.durationMode)]);

  const noteOf = (setsStart: boolean) =>
    setsStart ? t.setsStart : after.task.status === 'complete' ? t.notFollowed : undefined;

  function waitRow(wait: WaitItem) {
    const link = waitLinkOf(editor, wait);
    return (
      <LinkRow
        key={wait.id}
        text={link ? linkText(link) : problemText({ field: 'waits', code: 'taskGone' })}
        note={noteOf(driver?.link?.id === wait.id)}
        error={errorAt('waits', wait.id)}
        onPress={link && (() => present(<WaitSheet live={live} id={wait.id} />))}
        removal={{
          label: t.stopWaiting(link?.other.name ?? ''),
          onPress: () => changeWaits(editor, (all) => all.filter(({ id }) => id !== wait.id)),
        }}
      />
    );
  }

  return (
    <View>
      <PickerRow
        icon="accountTree"
        label={fields.parent}
        value={parent?.other.name ?? fields.noParent}
        error={errorAt('parentId')}
        onPress={() => present(<ParentPicker editor={editor} onPick={pickParent} />)}
      />
      {parent && (
        <LinkRow
          text={linkText(parent)}
          note={noteOf(driver !== undefined && !driver.link)}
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
        onPress={() => present(<WaitPicker editor={editor} onPick={addWait} />)}
      />
      {waits.map(waitRow)}
      {followers.length > 0 && (
        <PickerRow
          icon="subdirectoryArrowRight"
          label={t.followers}
          value={t.someOf(
            followers
              .slice(0, NAMED_FOLLOWERS)
              .map((follower) => follower.task.name)
              .join(', '),
            Math.max(0, followers.length - NAMED_FOLLOWERS),
          )}
          onPress={() => present(<FollowerList editor={editor} onPick={onOpenTask} />)}
        />
      )}
      <SlackRow editor={editor} />
    </View>
  );
}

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

import { useMemo } from 'react';
import { followersOf } from '@/core/plan/dependencies';
import { slackOf } from '@/core/plan/slack';
import { useFormats, useMessages } from '@/i18n';
import { linkMessages } from '@/i18n/messages/links';
import { Text } from '@/ui/Text';
import { AttributeRow, PickerRow } from '@/components/shared/fields/AttributeRow';
import { usePresent } from '@/components/shared/state/project';
import { FollowerList } from './LinkPickers';
import { slackText } from './links';
import type { Schedule } from './useSchedule';

const NAMED_FOLLOWERS = 2;

export function FollowersRow({ schedule, onOpen }: { schedule: Schedule; onOpen(id: string): void }) {
  const t = useMessages(linkMessages);
  const present = usePresent();
  const { plan, task } = schedule;
  const followers = useMemo(
    () => (plan.outline.indexOf.has(task.id) ? followersOf(plan, task.id) : []),
    [plan, task.id],
  );
  if (followers.length === 0) return null;
  const names = followers.slice(0, NAMED_FOLLOWERS).map((follower) => follower.task.name);
  return (
    <PickerRow
      icon="subdirectoryArrowRight"
      label={t.followers}
      value={t.someOf(names.join(', '), followers.length - names.length)}
      onPress={() => present(<FollowerList schedule={schedule} onPick={onOpen} />)}
    />
  );
}

export function SlackRow({ schedule: { after } }: { schedule: Schedule }) {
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

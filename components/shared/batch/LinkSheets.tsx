import { useMemo, useState, type ReactNode } from 'react';
import type { Outcome } from '@/core/edits/draft';
import { hasParentOutside, linkInOrder, unlinkTasks } from '@/core/edits/link-in-order';
import type { Effect } from '@/core/edits/plan-edit';
import { sortTasks } from '@/core/queries/sort';
import { useFormats, useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { useProblemText } from '@/i18n/problems';
import { haptics } from '@/platform/haptics';
import { thisDevice } from '@/store/device';
import { Button } from '@/ui/Button';
import { useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import type { Tab } from '@/components/shared/state/navigation';
import { usePlan, usePref } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { joinParts, useEffectText } from '@/components/shared/state/useEffectText';
import { useShownGroups } from '@/components/shared/state/useShownTasks';
import { Preview } from './Preview';
import { endSelection } from './selection';

interface ConfirmProps {
  title: string;
  action: string;
  outcome: Outcome<Effect>;
  /** What the edit will do, and what its toast says that it did. */
  texts: { preview?: string; result: string } | false;
  children?: ReactNode;
}

function ConfirmSheet({ title, action, outcome, texts, children }: ConfirmProps) {
  const t = useMessages(batchMessages);
  const effectText = useEffectText();
  const problemText = useProblemText();
  const apply = useApply();
  const { close } = useOverlay();
  const changesAnything = outcome.ok && outcome.changes.length > 0;
  function commit() {
    if (!texts) return;
    close();
    haptics.complete();
    endSelection();
    apply(outcome, texts.result);
  }
  const footer = (
    <>
      {outcome.ok ? (
        <Preview
          tone="select"
          effect={outcome}
          text={(changesAnything && texts && joinParts(texts.preview, effectText.preview(outcome))) || t.noChange}
        />
      ) : (
        <Preview tone="danger" text={problemText(outcome.problems[0]!)} />
      )}
      <Button large variant="solid" hue="select" label={action} disabled={!changesAnything} onPress={commit} />
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      {children}
    </Sheet>
  );
}

/** "Dig → Pour → … → Roof" */
const chainText = (names: readonly string[]) =>
  (names.length > 4 ? [...names.slice(0, 3), '…', names.at(-1)] : names).join(' → ');

/** Chains the tasks in the order in which the view shows them. */
export function LinkInOrderSheet({ ids, tab }: { ids: ReadonlySet<string>; tab: Tab }) {
  const t = useMessages(batchMessages);
  const { locale } = useFormats();
  const plan = usePlan();
  const sortKey = usePref('sortKey');
  const [keepDates, setKeepDates] = useState(false);
  const [keepParents, setKeepParents] = useState(true);
  const sorted = useMemo(
    () =>
      sortTasks(
        plan.tasks.filter(({ id }) => ids.has(id)),
        sortKey,
        locale,
      ),
    [plan, ids, sortKey, locale],
  );
  const groups = useShownGroups(sorted, tab);
  const tasks = useMemo(() => groups?.flatMap((group) => group.tasks) ?? sorted, [groups, sorted]);
  const outcome = useMemo(
    () =>
      linkInOrder(
        plan,
        tasks.map(({ id }) => id),
        thisDevice,
        { keepDates, replaceParents: !keepParents },
      ),
    [plan, tasks, keepDates, keepParents],
  );
  const withParents = tasks.slice(1).filter((task) => hasParentOutside(task, ids)).length;
  const waiting = keepParents ? withParents : 0;
  const hints = [
    waiting < tasks.length - 1 && (keepDates ? t.keepsDatesHint : t.rightAfterHint),
    waiting > 0 && t.waitInstead(waiting),
  ];
  const texts = outcome.ok && {
    preview: joinParts(t.willLink(outcome.linked), outcome.replaced > 0 && t.parentsReplaced(outcome.replaced)),
    result: t.linked(tasks.length),
  };
  return (
    <ConfirmSheet title={t.linkInOrder} action={t.link} outcome={outcome} texts={texts}>
      <Text variant="strong">{chainText(tasks.map(({ name }) => name))}</Text>
      <Text tone="accent">{hints.filter(Boolean).join(' ')}</Text>
      <Toggle label={t.keepDates} on={keepDates} onChange={setKeepDates} />
      {withParents > 0 && <Toggle label={t.keepParents} on={keepParents} onChange={setKeepParents} />}
    </ConfirmSheet>
  );
}

export function UnlinkSheet({ ids }: { ids: ReadonlySet<string> }) {
  const t = useMessages(batchMessages);
  const plan = usePlan();
  const outcome = useMemo(() => unlinkTasks(plan, ids), [plan, ids]);
  const texts = outcome.ok && { preview: t.willUnlink(outcome.removed), result: t.unlinked(outcome.removed) };
  return (
    <ConfirmSheet title={t.unlink} action={t.removeLinks} outcome={outcome} texts={texts}>
      <Text tone="accent">{outcome.ok && outcome.between ? t.unlinkBetweenHint : t.unlinkIntoHint}</Text>
    </ConfirmSheet>
  );
}

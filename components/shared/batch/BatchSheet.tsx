import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { problemAt } from '@/core/model/problems';
import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { useProblemText } from '@/i18n/problems';
import { announce, useAlert } from '@/platform/announce';
import { haptics } from '@/platform/haptics';
import { useShortcut } from '@/platform/keys';
import { Button } from '@/ui/Button';
import { useAskToDiscard } from '@/ui/Confirm';
import { Divider } from '@/ui/Layout';
import { useOnDismiss, useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useGuardUnsavedInput } from '@/components/shared/state/session';
import { shownProblems } from '@/components/shared/fields/unfinished';
import { usePlan, usePresent } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { exceptionsTitle, partlyChanged, previewText } from './exceptions';
import { previewBatch, UNSET, type BatchForm } from './form';
import { joinParts, useEffectText } from '@/components/shared/state/useEffectText';
import { MoreRows } from './MoreRows';
import { ProgressRows } from './ProgressRows';
import { ResultSheet } from './ResultSheet';
import { endSelection, selectOnly } from './selection';
import { TimingRows } from './TimingRows';

/** The fields for a batch edit of these tasks. Its preview is the very edit that Apply commits. */
export function BatchSheet({ ids }: { ids: ReadonlySet<string> }) {
  const t = useMessages(batchMessages);
  const effectText = useEffectText();
  const problemText = useProblemText();
  const present = usePresent();
  const apply = useApply();
  const askToDiscard = useAskToDiscard();
  const { close, remove, isOnTop } = useOverlay();
  const plan = usePlan();
  const [form, setForm] = useState(UNSET);
  const [showsMore, setShowsMore] = useState(false);
  const [attempted, setAttempted] = useState(false);
  const tasks = useMemo(() => plan.tasks.filter((task) => ids.has(task.id)), [plan, ids]);
  const { outcome, problems, isSet } = useMemo(() => previewBatch(plan, ids, form), [plan, ids, form]);

  function commit() {
    if (!outcome) {
      haptics.refuse();
      return setAttempted(true);
    }
    const { changed, skipped, leftOut } = outcome;
    // Without an exit, the first frame after Apply shows the result.
    remove();
    haptics.complete();
    const exceptions = { skipped, leftOut, changed };
    const undone = skipped.length ? skipped : changed ? [] : leftOut.map(({ task }) => task);
    if (undone.length)
      selectOnly(
        undone.map((task) => task.id),
        exceptions,
      );
    else endSelection();
    const partly = leftOut.length > 0 && undone.length === 0;
    if (outcome.changes.length === 0) announce(undone.length ? exceptionsTitle(t, exceptions) : t.noChange);
    apply(outcome, t.changed(changed), {
      detail: partly ? t.partly(partlyChanged(exceptions)) : undefined,
      action: partly
        ? { label: t.details, onPress: () => present(<ResultSheet exceptions={exceptions} />) }
        : undefined,
    });
  }
  useGuardUnsavedInput(isSet);
  useOnDismiss(() => (isSet ? askToDiscard(close) : close()));
  useShortcut('mod+enter', commit, { when: isOnTop, whileTyping: true });

  const shown = shownProblems(problems, attempted);
  const fields = {
    tasks,
    form,
    set: (change: Partial<BatchForm>) => setForm((current) => ({ ...current, ...change })),
    errorAt: (field: string) => problemText(problemAt(shown, field)),
  };
  const preview = shown[0]
    ? problemText(shown[0])
    : outcome && isSet
      ? joinParts(previewText(t, outcome), effectText.preview(outcome))
      : t.nothingYet;
  useAlert(isSet && !shown[0] ? preview : undefined);
  const footer = (
    <>
      <Text
        testID="batch-preview"
        variant="medium"
        tone={shown[0] ? 'danger' : isSet ? 'select' : 'accent'}
        aria-live="polite"
        style={styles.preview}
      >
        {outcome?.leftOut.length ? `${preview}\n${t.partly(partlyChanged(outcome))}` : preview}
      </Text>
      <Button large variant="solid" hue="select" label={t.apply} disabled={!isSet} onPress={commit} />
    </>
  );

  return (
    <Sheet title={t.title(tasks.length)} width={720} pinned={isSet} footer={footer}>
      <ProgressRows {...fields} />
      <Divider />
      <TimingRows {...fields} />
      <Divider />
      {showsMore ? (
        <MoreRows {...fields} />
      ) : (
        <Button
          variant="text"
          label={t.more}
          trailing="keyboardArrowDown"
          aria-expanded={false}
          onPress={() => setShowsMore(true)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { textAlign: 'center' } });

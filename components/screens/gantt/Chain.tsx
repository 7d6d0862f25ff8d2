import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { followersOf, gapOf, waitsOf } from '@/core/plan/dependencies';
import { findTask } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { ganttMessages } from '@/i18n/messages/gantt';
import { announce } from '@/platform/announce';
import { Box, BoxButton } from '@/platform/Box';
import { Icon, type IconName } from '@/ui/Icon';
import { shieldLastTap } from '@/ui/Overlay/TapShield';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, useTheme } from '@/ui/theme';
import { useLinkText, waitLinkOf } from '@/components/shared/editor/links';
import { useChart, useInspected, useLayout } from './context';

interface PillProps {
  icon: IconName;
  text: string;
  label?: string;
}

function Pill({ icon, text, label = text, onPress }: PillProps & { onPress(): void }) {
  const { select } = useTheme();
  return (
    <BoxButton label={label} onPress={onPress} baseStyle={styles.step}>
      <Box baseStyle={styles.stepFace} inlineStyle={{ backgroundColor: select[3] }}>
        <Icon name={icon} size={16} colour={select[12]} />
        <Text variant="chip" tone="select" numberOfLines={1} maxFontSizeMultiplier={1.6} style={styles.stepText}>
          {text}
        </Text>
      </Box>
    </BoxButton>
  );
}

const Step = memo(function Step({ taskId, ...pill }: PillProps & { taskId: string }) {
  const { interaction } = useChart();
  function go() {
    shieldLastTap();
    interaction.goTo(taskId);
    announce(interaction.focused?.name ?? '');
  }
  return <Pill {...pill} onPress={go} />;
});

const FOLLOWERS = { atFirst: 4, more: 25 };

function Steps({ onNewTask }: { onNewTask(): void }) {
  const t = useMessages(ganttMessages);
  const linkText = useLinkText();
  const { plan } = useLayout();
  const task = useInspected();
  const [opened, setOpened] = useState({ taskId: '', count: 0 });
  useEffect(onNewTask, [onNewTask, task?.id]);
  if (!task) return null;
  const count = opened.taskId === task.id ? opened.count : FOLLOWERS.atFirst;
  const parent = findTask(plan, task.parentId);
  const links = [
    ...(parent ? [{ ...gapOf(plan, task)!, other: parent, sets: 'start' as const, icon: 'arrowBack' as const }] : []),
    ...waitsOf(plan, task.id).map(({ link }) => ({ ...waitLinkOf({ plan }, link)!, icon: 'hourglass' as const })),
  ];
  const followers = followersOf(plan, task.id);
  const steps = [
    ...links.map((link) => ({ taskId: link.other.id, icon: link.icon, text: linkText(link) })),
    ...followers.slice(0, count).map(({ task: { id, name } }) => ({
      taskId: id,
      icon: 'subdirectoryArrowRight' as const,
      text: name,
      label: t.followedBy(name),
    })),
  ];
  return (
    <>
      {steps.map((step, at) => (
        <Step key={at} {...step} />
      ))}
      {followers.length > count && (
        <Pill
          icon="moreHoriz"
          text={t.moreFollowers(followers.length - count)}
          onPress={() => setOpened({ taskId: task.id, count: count + FOLLOWERS.more })}
        />
      )}
    </>
  );
}

/** What the highlighted task follows and what follows it. Each leads to that task, so that a chain can be walked. */
export const Chain = memo(function Chain({ inLine }: { inLine?: boolean }) {
  const list = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  const rewind = useCallback(() => void (isScrolled.current && list.current?.scrollTo({ x: 0, animated: false })), []);
  return (
    <ScrollView
      ref={list}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => void (isScrolled.current = nativeEvent.contentOffset.x > 0)}
      style={inLine && styles.inLine}
      contentContainerStyle={styles.steps}
    >
      <Steps onNewTask={rewind} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  inLine: { flexGrow: 1, flexBasis: 0 },
  steps: { paddingHorizontal: 10, gap: 6 },
  step: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  stepFace: {
    minHeight: 32,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  stepText: { maxWidth: 420 },
});

import { memo, type ReactNode } from 'react';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { shellMessages } from '@/i18n/messages/shell';
import { timeMessages } from '@/i18n/messages/time';
import { useShortcut } from '@/platform/keys';
import { IconButton } from '@/ui/Button';
import { Fill } from '@/ui/Layout';
import { UNLESS_COVERED } from '@/ui/Overlay';
import { useIsLandscapePhone, useIsWide } from '@/ui/theme';
import { ExceptionsNotice } from '@/components/shared/batch/ExceptionsNotice';
import { SelectionBar } from '@/components/shared/batch/SelectionBar';
import { useSelectionMode } from '@/components/shared/batch/useSelectionMode';
import { openSettings, type Tab } from '@/components/shared/state/navigation';
import { Screen } from '@/components/shared/layout/Screen';
import { TabStrip } from './TabStrip';
import { useProject, useProjectState } from '@/components/shared/state/project';
import { useHistory } from '@/components/shared/state/useApply';
import { useForeignZone } from '@/components/shared/state/useForeignZone';

const HistoryButtons = memo(function HistoryButtons() {
  const t = useMessages(commonMessages);
  const { undo, redo } = useHistory();
  const canUndo = useProjectState((state) => state.undoable.length > 0);
  const canRedo = useProjectState((state) => state.redoable.length > 0);
  useShortcut('mod+z', undo, UNLESS_COVERED);
  useShortcut('mod+shift+z', redo, UNLESS_COVERED);
  useShortcut('mod+y', redo, UNLESS_COVERED);
  return (
    <>
      <IconButton repeats icon="undo" label={t.undo} disabled={!canUndo} onPress={undo} />
      <IconButton repeats icon="redo" label={t.redo} disabled={!canRedo} onPress={redo} />
    </>
  );
});

const SettingsButton = memo(function SettingsButton({ projectId }: { projectId: string }) {
  const t = useMessages(shellMessages);
  return <IconButton icon="settings" label={t.settings} onPress={() => openSettings(projectId)} />;
});

/** The frame of each view of a project: the top bar and, on phones, the tabs. */
export function ProjectFrame({ tab, children }: { tab: Tab; children: ReactNode }) {
  const t = useMessages(shellMessages);
  const time = useMessages(timeMessages);
  const { id } = useProject();
  const name = useProjectState((state) => state.plan.project.name);
  const zone = useForeignZone();
  const wide = useIsWide();
  // A phone on its side has width to spare, and no height.
  const tabsInBar = useIsLandscapePhone();
  const selecting = useSelectionMode(tab);
  return (
    <Screen
      title={name}
      overline={wide ? t.tabs[tab] : undefined}
      subtitle={zone && time.timesIn(zone)}
      cover={selecting && <SelectionBar tab={tab} />}
      actions={
        <>
          {tabsInBar && <TabStrip projectId={id} current={tab} />}
          <HistoryButtons />
          {!wide && <SettingsButton projectId={id} />}
        </>
      }
    >
      {!wide && !tabsInBar && <TabStrip projectId={id} current={tab} />}
      <ExceptionsNotice />
      <Fill>{children}</Fill>
    </Screen>
  );
}

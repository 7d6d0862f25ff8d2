import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteProject } from '@/core/edits/project';
import { timeSpanOf, overallPercent } from '@/core/queries/summary';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fieldMessages } from '@/i18n/messages/fields';
import { projectMessages } from '@/i18n/messages/projects';
import { shellMessages } from '@/i18n/messages/shell';
import type { Workspace } from '@/store/workspace';
import { IconButton } from '@/ui/Button';
import { ask } from '@/ui/Confirm';
import { Fill } from '@/ui/Layout';
import { anchorOf, Menu, MenuItem, type Anchor } from '@/ui/Menu';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { ExportItems } from '@/components/shared/files/ExportItems';
import { usePresent, useProject, useProjectState } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { openProject, openSettings } from '@/components/shared/state/navigation';
import { SyncBadge } from '@/components/shared/layout/SyncBadge';
import { useWorkspace } from '@/components/shared/state/workspace';
import { DuplicateItem } from './DuplicateSheet';

function ProjectMenu({ anchor, workspace }: { anchor: Anchor; workspace: Workspace }) {
  const t = useMessages(projectMessages);
  const common = useMessages(commonMessages);
  const shell = useMessages(shellMessages);
  const project = useProject();
  const apply = useApply();
  const { name } = project.plan.project;
  const confirmDelete = () =>
    ask({
      title: t.deleteQuestion(name),
      detail: t.deleteDetail(project.plan.tasks.length),
      answers: [
        { label: common.delete, danger: true, onPress: () => apply(deleteProject(project.plan), t.deleted(name)) },
      ],
    });
  return (
    <Menu anchor={anchor} label={t.actionsFor(name)}>
      <MenuItem icon="settings" label={shell.settings} onPress={() => openSettings(project.id)} />
      <DuplicateItem workspace={workspace} />
      <ExportItems />
      <MenuItem icon="trash" label={common.delete} danger onPress={confirmDelete} />
    </Menu>
  );
}

export function ProjectRow() {
  const t = useMessages(projectMessages);
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const { accent } = useTheme();
  const present = usePresent();
  // The list stays mounted below an open project, whose edits need not redraw it.
  const inSight = useIsFocused();
  const workspace = useWorkspace();
  const store = useProject();
  const { project, tasks } = useProjectState((state) => (inSight ? state.plan : undefined)) ?? store.plan;
  const [extent, percent] = useMemo(() => [timeSpanOf(tasks), overallPercent(tasks)] as const, [tasks]);
  return (
    <View
      testID={`project-row-${project.id}`}
      style={[styles.row, { borderColor: accent[5], backgroundColor: accent[2] }]}
    >
      <Touchable onPress={() => openProject(project.id)} style={styles.main}>
        <ProgressRing percent={percent} size={50} thickness={4}>
          <Text variant="chip" tone="accent" maxFontSizeMultiplier={1}>
            {formats.percent(percent)}
          </Text>
        </ProgressRing>
        <Fill>
          <Text variant="heading" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="secondary" tone="accent">
            {extent ? `${formats.days(extent)} · ${fields.tasks(tasks.length)}` : t.noTasks}
          </Text>
          <SyncBadge projectId={project.id} />
        </Fill>
      </Touchable>
      <IconButton
        icon="moreHoriz"
        label={t.actionsFor(project.name)}
        onPress={(event) => present(<ProjectMenu anchor={anchorOf(event)} workspace={workspace} />)}
        style={styles.more}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderRadius: 20, justifyContent: 'center' },
  main: { padding: 12, paddingRight: 56, borderRadius: 19, flexDirection: 'row', alignItems: 'center', gap: 15 },
  more: { position: 'absolute', right: 6 },
});

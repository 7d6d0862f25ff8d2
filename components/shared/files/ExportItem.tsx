import { exportFile } from '@/core/files/export';
import { fileStem } from '@/core/files/file-name';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fileMessages } from '@/i18n/messages/files';
import { shareFile } from '@/platform/files';
import { ask } from '@/ui/Confirm';
import { MenuItem } from '@/ui/Menu';
import { useProject } from '@/components/shared/state/project';
import { useCauseText } from './useCauseText';

export function ExportItem() {
  const t = useMessages(fileMessages);
  const common = useMessages(commonMessages);
  const causeText = useCauseText();
  const project = useProject();
  async function share() {
    const { plan } = project;
    try {
      await shareFile(`${fileStem(plan.project.name)}.pj2`, exportFile(plan));
    } catch (error) {
      ask({ title: t.notExported, detail: causeText(error) ?? t.notWritten, answers: [], cancel: common.close });
    }
  }
  return <MenuItem icon="iosShare" label={t.export} onPress={share} />;
}

import type { ExportFormat } from '@/core/files/export-as';
import { fileStem } from '@/core/files/file-name';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fileMessages } from '@/i18n/messages/files';
import { shareFile } from '@/platform/files';
import { ask } from '@/ui/Confirm';
import { MenuItem } from '@/ui/Menu';
import { useProject } from '@/components/shared/state/project';
import { load } from './load';
import { useCauseText } from './useCauseText';
import { useTableTexts } from './useTableTexts';

const OTHER_FORMATS = ['xlsx', 'csv', 'xml'] as const;

/** "Export" writes Gantry's own file, and the items below it those of other programs. */
export function ExportItems() {
  const t = useMessages(fileMessages);
  const common = useMessages(commonMessages);
  const causeText = useCauseText();
  const texts = useTableTexts();
  const project = useProject();
  async function share(format: ExportFormat) {
    const { plan } = project;
    try {
      await shareFile(`${fileStem(plan.project.name)}.${format}`, load.exportAs().exportAs(format, plan, texts));
    } catch (error) {
      ask({ title: t.notExported, detail: causeText(error) ?? t.notWritten, answers: [], cancel: common.close });
    }
  }
  return (
    <>
      <MenuItem icon="iosShare" label={t.export} onPress={() => share('pj2')} />
      {OTHER_FORMATS.map((format) => (
        <MenuItem
          key={format}
          icon={format === 'xml' ? 'viewTimeline' : 'table'}
          label={t.saveAs[format]}
          onPress={() => share(format)}
        />
      ))}
    </>
  );
}

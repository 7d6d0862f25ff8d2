import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { shellMessages } from '@/i18n/messages/shell';
import { Banner } from '@/ui/Banner';
import { useProjectsWhere } from '@/components/shared/state/workspace';
import type { ProjectState } from '@/store/project-store';

const hasFailed = (state: ProjectState) => state.saveFailed;

export const useProjectsNotSaved = () => useProjectsWhere(hasFailed);

/** Stays up for as long as any project has an edit that could not be stored. */
export function SaveWarning() {
  const t = useMessages(shellMessages);
  const common = useMessages(commonMessages);
  const failing = useProjectsNotSaved();
  if (failing.length === 0) return null;
  return (
    <Banner text={t.notSaved} action={common.retry} onPress={() => failing.forEach((project) => void project.save())} />
  );
}

import { stampOf } from '@/core/merge/stamps';
import type { Head } from '@/core/sync/protocol';
import type { ProjectStore } from '../project-store';

/**
 * The projects that can be restored, latest first. For a project that is `onDevice`, the device's word counts, since
 * the server may not have heard it yet. The others are known from the server's listing.
 */
export function deletedProjects(
  deletedHere: readonly ProjectStore[],
  onDevice: ReadonlyMap<string, unknown>,
  heads: ReadonlyMap<string, Head>,
): { id: string; name: string; at: number }[] {
  const here = deletedHere.map(({ id, plan: { project } }) => ({
    id,
    name: project.name,
    at: stampOf(project, 'deleted')[0],
  }));
  const listed = [...heads.values()].flatMap(({ id, deleted }) =>
    deleted && !deleted.erased && !onDevice.has(id) ? { id, name: deleted.name, at: deleted.at } : [],
  );
  return [...here, ...listed].sort((a, b) => b.at - a.at);
}

import { addTasks } from '@/core/edits/add-tasks';
import { createProject } from '@/core/edits/project';
import { AccountSync } from '../sync/account-sync';
import { Workspace } from '../workspace';
import { testDevice } from './device';
import { StandIn } from './stand-in';

export const ANA = { email: 'ana@example.com', password: 'correct horse battery', displayName: 'Ana' };

/** Opens the account on a device, as the app does at launch, but syncs only when the test calls `round`. */
export async function launch(backend, { token, user }, device = testDevice()) {
  const workspace = new Workspace(user.id, device);
  const sync = new AccountSync(workspace, backend, token);
  await sync.load();
  return {
    device,
    workspace,
    sync,
    round: () => sync.round(),
    get project() {
      return workspace.projects[0];
    },
    /** Commits `edit(plan, context)`, and resolves to whether it was stored. */
    edit(edit) {
      const outcome = edit(this.project.plan, device);
      if (!outcome.ok) throw new Error(`Refused: ${JSON.stringify(outcome.problems)}`);
      return this.project.commit(outcome.changes, 'Edit');
    },
  };
}

/** A project with the named tasks, whose ids are their names, in step on the stand-in and on each device. */
export async function devicesInStep(count, names) {
  const backend = new StandIn(() => Date.UTC(2027, 2, 1));
  const session = await backend.signUp(ANA);
  const apps = await Promise.all(Array.from({ length: count }, () => launch(backend, session)));
  const [first] = apps;
  const { id, changes } = createProject({ name: 'House', timeZone: 'Europe/Berlin' }, first.device);
  await first.workspace.createProject(id, changes);
  const ids = names.values();
  const patches = names.map((name) => ({ name }));
  await first.edit((plan, { now }) => addTasks(plan, patches, { now, newId: () => ids.next().value }));
  for (const app of apps) await app.round();
  return { backend, session, apps };
}

import { listRecords } from '@/core/merge/facts';

/** The task fields of schema 1. */
const OLD_FIELDS = `name notes start durationValue durationUnit durationMode milestone status percent colour flagged
  phaseId resourceIds parentId order deleted id updatedAt stamps`.split(/\s+/);

/**
 * Turns an app that is in step into one of version 0.1, which the server no longer answers. Its project may hold only
 * unlinked tasks that nobody has edited. Gives a function that queues an edit as that version did, and returns it.
 */
export function downgrade({ device, workspace, project }) {
  const { values } = device.storage;
  const prefix = `${workspace.accountId}/projects/${project.id}/`;
  const write = (kind, time, body) =>
    values.set(`${prefix}${kind}/${String(time).padStart(15, '0')}-${body.id}`, JSON.stringify({ format: 1, body }));
  const { version, mark } = project.journal.position;
  const { project: projects, tasks } = listRecords(project.journal.base);
  const records = {
    project: projects.map(({ erased: _erased, ...record }) => record),
    tasks: tasks.map((task) => Object.fromEntries(OLD_FIELDS.map((name) => [name, task[name]]))),
  };
  values.clear();
  write('snapshot', 0, { id: 'whole', records, since: 0, position: { version, mark, era: 0 } });
  return (recordId, fields) => {
    const [id, queuedAt] = [device.newId(), device.now()];
    write('queue', queuedAt, { id, queuedAt, changes: [['tasks', recordId, fields, 0]] });
    return { id: `${id}.0`, table: 'tasks', recordId, fields };
  };
}

import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { newProject, signUp } from './client.mjs';

/** As `03-01`, with the time unless it is the opening. */
export const dayOf = (iso) => iso.slice(5, 16).replace('T09:00', '');

/** Gives a function that creates a project from some changes, as a program would. All belong to one account. */
export function publicProjects(server) {
  let account;
  return async (...changes) => {
    const api = await (account ??= signUp(server.address));
    const id = randomUUID();
    const tryPush = async (...more) => (await api.push(id, ...more)).body;
    /** Fails the test if a change is refused. */
    async function push(...more) {
      const reply = await tryPush(...more);
      expect(reply.results.filter(({ status }) => status !== 200)).toEqual([]);
      return reply;
    }
    const read = async (query = '') => (await api.get(`/projects/${id}${query}`)).body;
    const tasks = async () => Object.fromEntries((await read()).tasks.map((task) => [task.id, task]));
    const task = async (taskId) => (await tasks())[taskId];
    const starts = async () => (await read()).tasks.map(({ start }) => dayOf(start)).join(' ');
    return { api, id, push, tryPush, read, tasks, task, starts, first: await push(newProject(), ...changes) };
  };
}

import { expect, onTestFinished, test, vi } from 'vitest';
import { createProject } from '@/core/edits/project';
import { PASSWORD, signUp } from '@/server/testing/client.mjs';
import { onEachDatabase, serverForSuite, withDatabase } from '@/server/testing/servers';
import { HttpBackend } from '../sync/http-backend';
import { testDevice } from '../testing/device';
import { mayRecover } from './former-accounts';
import { Session } from './session';

const soon = (check) => vi.waitFor(check, { timeout: 30_000 });

onEachDatabase((kind) => {
  const server = serverForSuite(kind);
  /** As restoring a backup from before the account does. */
  const lose = ({ user }) =>
    withDatabase(server.env, (db) => db.deleteFrom('users').where('id', '=', user.id).execute());

  /** A phone that is signed in to a new account with these projects. It syncs only on a `hint` or after an edit. */
  async function phoneWith(...names) {
    const account = await signUp(server.address);
    const phone = { account, device: testDevice(), text: null };
    const session = new Session({
      device: phone.device,
      secureStorage: { read: async () => phone.text, write: async (text) => void (phone.text = text), watch() {} },
      appActivity: { isVisible: () => false, watch: (listener) => (phone.hint = listener) },
      defaultServer: server.address,
      clearCachedFiles: async () => {},
      persistStorage: async () => {},
      connect: (address) => new HttpBackend(address),
    });
    onTestFinished(() => session.state.getState().open?.close());
    await session.begin(server.address, account);
    const { workspace } = session.state.getState().open;
    await soon(() => expect(workspace.state.getState().status).toBe('ready'));
    function create(name) {
      const { id, changes } = createProject(
        { name, timeZone: 'UTC' },
        { ...phone.device, newId: () => crypto.randomUUID() },
      );
      return workspace.createProject(id, changes);
    }
    for (const name of names) await create(name);
    phone.hint();
    await soon(() => expect(workspace.unsent).toBe(0));
    return Object.assign(phone, {
      session,
      create,
      lost: () => session.formerAccounts.state.getState().lost,
      holds: (text) => JSON.stringify([...phone.device.storage.values, phone.text]).includes(text),
    });
  }
  const namesIn = ([lost]) => lost?.projects.map(({ plan }) => plan.project.name).sort();

  test('an account that is deleted on another device is erased from this one', async () => {
    const phone = await phoneWith('House');
    await phone.account.call('DELETE', '/me', { password: PASSWORD });
    phone.hint();
    await soon(() => expect([phone.account.user.id, phone.account.email].map(phone.holds)).toEqual([false, false]));
    expect(phone.lost()).toEqual([]);
  });

  test('so is a project that signing out had left behind as unreadable', async () => {
    const phone = await phoneWith();
    const { account, session, device } = phone;
    await device.storage.set(`${account.user.id}/projects/barn/queue/1`, '{"Barn');
    await session.state.getState().open.workspace.load();
    await session.signOut();
    expect(phone.holds('Barn')).toBe(true);
    const { token } = await session.backend(server.address).signIn({ email: account.email, password: PASSWORD });
    await session.backend(server.address).deleteAccount(token, PASSWORD);
    await session.formerAccounts.check(() => false);
    expect(phone.holds('Barn')).toBe(false);
  });

  test('the projects of an account whose session has merely ended are kept, and offered to nobody', async () => {
    const phone = await phoneWith('House');
    await phone.account.post('/auth/signout', {});
    phone.hint();
    await soon(() => expect(phone.session.state.getState().open).toBeUndefined());
    await phone.session.formerAccounts.check(() => false);
    expect([phone.holds('House'), phone.lost()]).toEqual([true, []]);
  });

  test('a lost account’s project leaves the device only once it is copied', async () => {
    const phone = await phoneWith('Barn', 'House');
    const { formerAccounts } = phone.session;
    await lose(phone.account);
    phone.hint();
    await soon(() => expect(namesIn(phone.lost())).toEqual(['Barn', 'House']));
    const [{ id, projects }] = phone.lost();
    const [first, second] = projects.map(({ plan }) => plan.project.name);
    const copy = vi.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('The disk is full.'));
    await expect(formerAccounts.moveProjects(id, copy)).rejects.toThrow('full');
    expect([phone.holds(first), phone.holds(second), namesIn(phone.lost())]).toEqual([false, true, [second]]);
    await formerAccounts.moveProjects(id, copy);
    expect([copy.mock.calls.length, phone.holds(id), phone.lost()]).toEqual([3, false, []]);
  });

  test('after a sign-out, only an account with the same address may recover them', async () => {
    const phone = await phoneWith();
    await lose(phone.account);
    await phone.create('Unsent');
    await phone.session.signOut();
    await soon(() => expect(namesIn(phone.lost())).toEqual(['Unsent']));
    const as = (email, address = server.address) => ({ server: address, user: { email } });
    const { email } = phone.account;
    const callers = [undefined, as('ben@example.com'), as(email, 'https://other.example'), as(email)];
    expect(callers.map((caller) => mayRecover(phone.lost()[0], caller))).toEqual([false, false, false, true]);
  });
});

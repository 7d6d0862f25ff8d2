import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createProject, saveSettings } from '@/core/edits/project';
import { statusOf } from '../sync/sync-state';
import { testDevice } from '../testing/device';
import { StandIn } from '../testing/stand-in';
import { ANA } from '../testing/synced';
import { Session } from './session';

const BEN = { ...ANA, email: 'ben@example.com' };
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

let backend;
beforeEach(async () => {
  vi.useFakeTimers();
  backend = new StandIn(() => Date.UTC(2027, 2, 1));
  await Promise.all([backend.signUp(ANA), backend.signUp(BEN)]);
});
afterEach(() => vi.useRealTimers());

/** A device on which the app can be started, also in several tabs. */
function newPhone() {
  const [tabs, hints] = [[], []];
  let text = null;
  const phone = { device: testDevice(), visible: true, hint: () => hints.forEach((listener) => listener()) };
  phone.start = async () => {
    const tab = {};
    tabs.push(tab);
    const session = new Session({
      device: phone.device,
      secureStorage: {
        read: async () => text,
        write: async (written) => ((text = written), tabs.forEach((other) => other !== tab && other.listener())),
        watch: (listener) => (tab.listener = listener),
      },
      appActivity: { isVisible: () => phone.visible, watch: (listener) => hints.push(listener) },
      defaultServer: 'server',
      clearCachedFiles: async () => {},
      persistStorage: async () => {},
      connect: () => backend,
    });
    await session.load();
    await pass(0);
    return appOf(session);
  };
  return phone;
}

function appOf(session) {
  const open = () => session.state.getState().open;
  return {
    session,
    open,
    user: () => session.state.getState().stored.account?.user,
    names: () => open().workspace.projects.map(({ plan }) => plan.project.name),
    status: () => statusOf(open().sync.state.getState()),
    async signIn(who) {
      await session.begin('server', await backend.signIn(who));
      await pass(0);
    },
    create(name) {
      const { id, changes } = createProject({ name, timeZone: 'UTC' }, open().workspace.device);
      return open().workspace.createProject(id, changes);
    },
    rename: (name, [project] = open().workspace.projects) =>
      project.commit(saveSettings(project.plan, { name }).changes, 'Rename'),
  };
}

async function signedIn(phone = newPhone()) {
  const app = await phone.start();
  await app.signIn(ANA);
  await app.create('House');
  await pass(300);
  backend.calls.length = 0;
  return { phone, app };
}

const onServer = () => [...backend.projects.values()].map(({ rows }) => rows.get('project').record.name);

describe('when to sync', () => {
  test('edits in quick succession are sent together, once the user pauses', async () => {
    const { app } = await signedIn();
    for (const name of ['A', 'B', 'C']) {
      await app.rename(name);
      await pass(250);
    }
    expect(backend.calls).toEqual([]);
    await pass(50);
    expect([backend.calls, onServer()]).toEqual([['fetchProjects', 'pushChanges'], ['C']]);
  });

  test('on the way to the background, and there, edits are sent without a timer, since Android stops them', async () => {
    const { phone, app } = await signedIn();
    await app.rename('Before');
    phone.visible = false;
    phone.hint();
    await pass(0);
    expect(onServer()).toEqual(['Before']);
    await app.rename('After');
    await pass(0);
    expect(onServer()).toEqual(['After']);
  });

  test('edits that never pause are still sent', async () => {
    const { app } = await signedIn();
    for (let n = 0; n < 25; n++) await app.rename(`Name ${n}`).then(() => pass(200));
    expect(onServer()).not.toEqual(['House']);
  });

  test('an idle device has another’s edit within three seconds, and a hidden one when it comes to the front', async () => {
    const { app } = await signedIn();
    const tablet = newPhone();
    const other = await tablet.start();
    await other.signIn(ANA);
    await app.rename('Barn');
    await pass(3000);
    expect(other.names()).toEqual(['Barn']);
    tablet.visible = false;
    await pass(3000);
    await app.rename('Shed');
    await pass(60_000);
    expect(other.names()).toEqual(['Barn']);
    tablet.visible = true;
    tablet.hint();
    await pass(0);
    expect(other.names()).toEqual(['Shed']);
  });

  test('a failing server is tried less often, yet found again without a hint', async () => {
    const { app } = await signedIn();
    backend.refuse = 503;
    await app.rename('Barn');
    await pass(120_000);
    expect(app.status()).toBe('offline');
    // After 1, 2 and 4 seconds, and then every 8.
    expect(backend.calls).toEqual(Array(18).fill('fetchProjects'));
    backend.refuse = undefined;
    await pass(8000);
    expect([app.status(), onServer()]).toEqual(['synced', ['Barn']]);
  });

  test('a slow call reads as offline until it is answered', async () => {
    const { app } = await signedIn();
    backend.delay = 6000;
    await app.rename('Barn');
    const seen = [];
    for (const ms of [1000, 3000, 3000]) {
      await pass(ms);
      seen.push(app.status());
      backend.delay = 0;
    }
    expect(seen).toEqual(['syncing', 'offline', 'synced']);
  });
});

describe('accounts', () => {
  test('the cached account opens offline', async () => {
    const { phone } = await signedIn();
    backend.offline = true;
    const reopened = await phone.start();
    expect([reopened.user().displayName, reopened.names(), reopened.status()]).toEqual(['Ana', ['House'], 'offline']);
  });

  test('a 401 leads to sign-in and keeps the queue, which another account neither sees nor sends', async () => {
    const { app } = await signedIn();
    backend.sessions.clear();
    await app.rename('Barn');
    await pass(300);
    expect(app.session.state.getState()).toMatchObject({ open: undefined, stored: { expired: ANA.email } });
    await app.signIn(BEN);
    await pass(5000);
    expect([app.names(), onServer()]).toEqual([[], ['House']]);
    await app.session.signOut();
    await app.signIn(ANA);
    expect([app.names(), onServer()]).toEqual([['Barn'], ['Barn']]);
  });

  test('a 401 waits for an unsaved form in each tab, whose edit is sent after signing in', async () => {
    const { phone, app } = await signedIn();
    const tab = await phone.start();
    const release = app.session.hold();
    const held = app.open();
    backend.sessions.clear();
    await pass(2000);
    expect([app.open() === held, app.status(), tab.open()]).toEqual([true, 'offline', undefined]);
    await tab.signIn(ANA);
    expect(app.open()).toBe(held);
    void app.rename('Barn');
    expect(app.session.hasUnsavedInput).toBe(true);
    await release();
    expect(app.session.hasUnsavedInput).toBe(false);
    await pass(0);
    expect([app.open().token, onServer()]).toEqual([tab.open().token, ['Barn']]);
  });

  test('an unsaved form holds off neither a sign-out nor another account', async () => {
    const { phone, app } = await signedIn();
    const tab = await phone.start();
    app.session.hold();
    backend.sessions.clear();
    await pass(2000);
    await tab.signIn(BEN);
    expect([app.user().email, app.names()]).toEqual([BEN.email, []]);
    await tab.session.signOut();
    await pass(0);
    expect(app.open()).toBeUndefined();
  });

  test('signing out offline removes what is synced, keeps what is not, and ends the session later', async () => {
    const { phone, app } = await signedIn();
    const { token } = app.open();
    backend.offline = true;
    await app.create('Unsent');
    expect(app.open().workspace.unsent).toBe(1);
    await app.session.signOut();
    const kept = [...phone.device.storage.values.values()].join();
    expect([kept.includes('House'), kept.includes('Unsent'), backend.sessions.has(token)]).toEqual([false, true, true]);
    backend.offline = false;
    phone.hint();
    await pass(0);
    expect(backend.sessions.has(token)).toBe(false);
    await app.signIn(ANA);
    expect([app.names().sort(), onServer()]).toEqual(Array(2).fill(['House', 'Unsent']));
  });

  test('signing out removes the notices, which name tasks', async () => {
    const { phone, app } = await signedIn();
    const subjects = [{ table: 'tasks', recordId: 'roof', name: 'Slate roof' }];
    await app.open().sync.notices.add(app.open().workspace.projects[0].id, { kind: 'refused', subjects });
    const holdsName = () => [...phone.device.storage.values.values()].join().includes('Slate roof');
    expect(holdsName()).toBe(true);
    await app.session.signOut();
    expect(holdsName()).toBe(false);
  });

  test('another tab follows a sign-out and a sign-in', async () => {
    const { phone, app } = await signedIn();
    const tab = await phone.start();
    await app.session.signOut();
    await pass(0);
    expect(tab.open()).toBeUndefined();
    await app.signIn(BEN);
    expect([tab.user().email, tab.names()]).toEqual([BEN.email, []]);
  });

  test('a language that is picked offline reaches the account, and its other device', async () => {
    const { app } = await signedIn();
    const tablet = newPhone();
    const other = await tablet.start();
    await other.signIn(ANA);
    backend.offline = true;
    await app.session.chooseLocale('fr');
    expect(app.user().locale).toBe('fr');
    await pass(1000);
    backend.offline = false;
    await pass(8000);
    tablet.hint();
    await pass(0);
    expect(other.user()).toMatchObject({ locale: 'fr', localeChosen: true });
  });
});

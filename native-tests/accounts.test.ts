import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as WebBrowser from 'expo-web-browser';
import { randomUUID } from 'node:crypto';
import { exampleProject } from '@/components/screens/projects/example';
import { secureStorage } from '@/platform/secure-storage';
import { clientFor, followRedirects, PASSWORD, signUp } from '@/server/testing/client.mjs';
import { session } from '@/store/session/current';
import { writeSession } from '@/store/session/stored-session';
import { HttpBackend } from '@/store/sync/http-backend';
import {
  eventually,
  field,
  goOffline,
  goOnline,
  isAndroid,
  launch,
  native,
  openPlan,
  press,
  readFile,
  SERVER,
  SERVER_FOR_APP,
  signIn,
  takeLogged,
  textOf,
  toast,
  type,
  wait,
} from './support';

const NO_PROJECTS = 'No projects yet';
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const signedInApi = () => clientFor(SERVER, session.state.getState().open.token);

async function fromMenu(item, menu = 'Menu') {
  await press(menu);
  await press(item);
}

test('a provider sends the phone to the server, which hands on to the app', async () => {
  const visited = [];
  const browse = (url, options) => {
    visited.push(url.split('?')[0]);
    return globalThis.nodeFetch(url.replace(SERVER_FOR_APP, SERVER), options);
  };
  let arrived;
  jest
    .spyOn(WebBrowser, 'openAuthSessionAsync')
    .mockResolvedValueOnce({ type: 'cancel' })
    .mockImplementation((url, end) => {
      arrived = followRedirects(url, end, browse);
      return arrived.then((last) => ({ type: 'success', url: last }));
    });
  await launch();
  await type('Server', SERVER_FOR_APP);
  await press('Continue with Acme');
  expect(textOf()).not.toContain('did not confirm');
  await press('Continue with Acme');
  expect(await arrived).toMatch(/^gantry:\/\/signed-in\?code=/);
  expect(visited.at(-1)).toBe(`${SERVER_FOR_APP}/auth/app`);
  await eventually(() => expect(textOf()).toContain(NO_PROJECTS));
});

test('a release build says why a server on the local network does not answer', async () => {
  await launch();
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  await signIn('ana@example.com', { server: '192.168.1.20:3000' });
  expect(textOf()).toContain(isAndroid ? 'needs on a local network too' : 'start its address with http://');
  await signIn('ana@example.com', { server: 'http://192.168.1.20:3000' });
  expect(textOf()).toContain(isAndroid ? 'has to set up HTTPS' : 'let Gantry use the local network');
  release.restore();
  // The tests' network reaches no other host.
  expect(takeLogged().filter((line) => !line.includes('192.168.1.20'))).toEqual([]);
});

test('the address and the password are changed, and deleting the account leaves nothing of it', async () => {
  const { account } = await openPlan([{ name: 'Roof' }]);
  await fromMenu('Account');
  await press(`E-mail: ${account.email}`);
  await type('New e-mail', 'fay@gmail,com');
  await type('Password', 'a wrong guess');
  await press('Save');
  expect(textOf()).toContain('Enter an address such as');
  await type('New e-mail', `new-${account.email}`);
  await press('Save');
  expect(textOf()).toContain('This is not your password');
  await type('Password', PASSWORD);
  await press('Save');
  expect(textOf()).toContain(`new-${account.email}`);

  await press('Password: Change');
  await type('Current password', PASSWORD);
  await type('New password', 'another password');
  goOffline();
  await press('Save');
  expect(textOf()).toContain('can’t be reached');
  goOnline();
  await press('Save');
  expect(toast()).toContain('Password changed');

  await press('Delete account');
  await press('Delete account');
  await type('Password', 'another password');
  await press('Delete for good');
  expect(textOf()).toContain('Good to see you');
  expect(await stored()).not.toContain(account.user.id);
  expect((await account.get('/me')).status).toBe(401);
});

test('the device shows the server the same key at each sign-in', async () => {
  const { email } = await signUp(SERVER);
  const calls = jest.spyOn(HttpBackend.prototype, 'signIn').mock.calls;
  await launch();
  await signIn(email);
  await fromMenu('Sign out');
  await signIn(email);
  const [first, second] = calls.map(([{ deviceKey }]) => deviceKey);
  expect([first.length, second]).toEqual([36, first]);
});

test('signing out warns when offline, and leaves neither exports nor task names', async () => {
  await openPlan([{ name: 'Roof' }]);
  const exported = new File(Paths.cache, 'House.pj2');
  exported.create();
  goOffline();
  await eventually(() => expect(textOf()).toContain('Offline'));
  await fromMenu('Sign out');
  expect(textOf()).toContain('Signing in again needs a connection');
  await press('Sign out anyway');
  expect([field('Password').props.value, exported.exists]).toEqual(['', false]);
  expect(await stored()).not.toContain('Roof');
});

test('the next account gets neither the language nor the project of the last', async () => {
  const [{ account }, ben] = await Promise.all([openPlan([{ name: 'Roof' }]), signUp(SERVER)]);
  await fromMenu('Preferences');
  await press('Français');
  await account.post('/auth/signout', {});
  await eventually(() => expect(textOf()).toContain('Your session has ended'));
  await signIn(ben.email);
  expect(textOf()).toContain(NO_PROJECTS);
  expect((await ben.get('/me')).body.user.localeChosen).toBe(false);
});

test('a language that is picked for a sign-in goes to that account alone', async () => {
  const ana = await signUp(SERVER);
  await launch();
  await type('E-mail', ana.email);
  await type('Password', PASSWORD);
  await type('Server', SERVER_FOR_APP);
  await press('Language');
  await press('Deutsch');
  await press('Schließen');
  await press('Anmelden');
  await wait(2000);
  await fromMenu('Abmelden', 'Menü');
  expect(textOf()).toContain('Good to see you');
  expect((await ana.get('/me')).body.user.locale).toBe('de');
});

test('an account that a restored server lacks exports its projects, and takes them into a new account', async () => {
  const lost = { id: randomUUID(), displayName: 'Fay', email: `${randomUUID()}@example.com` };
  await writeSession(secureStorage, { account: { server: SERVER_FOR_APP, token: 'forgotten', user: lost } });
  goOffline();
  await launch();
  const { workspace } = session.state.getState().open;
  const example = exampleProject('en', 'UTC', workspace.device);
  const { plan } = await act(() => workspace.createProject(example.id, example.changes));
  goOnline();
  await eventually(() => expect(textOf()).toContain(`The server no longer has the account ${lost.email}`));

  await press('Projects on this device');
  await press(`Actions for ${plan.project.name}`);
  await press(/^Export/);
  expect(JSON.parse(readFile(native.sharing.shareAsync.mock.lastCall[0])).tasks).toHaveLength(plan.tasks.length);
  await press('Close');

  await press('Create account');
  await signIn(lost.email, { button: 'Create account' });
  await press('Add to this account');
  await eventually(() => expect(toast()).toContain('Projects added'));
  await wait();
  const [{ id }] = (await signedInApi().get('/projects')).body.projects;
  expect((await signedInApi().get(`/projects/${id}`)).body.tasks).toHaveLength(plan.tasks.length);
  expect(await stored()).not.toContain(lost.id);
});

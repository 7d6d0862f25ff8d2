import AsyncStorage from '@react-native-async-storage/async-storage';
import { signUp } from '@/server/testing/client.mjs';
import {
  comeToFront,
  eventually,
  field,
  goOffline,
  goOnline,
  goToBackground,
  isAndroid,
  keychainItems,
  launch,
  longPress,
  native,
  nativeError,
  network,
  newAccount,
  openPlan,
  press,
  pressBack,
  quit,
  row,
  SERVER,
  signIn,
  textOf,
  type,
  wait,
} from './support';

const NO_PROJECTS = 'No projects yet';

describe('the keychain', () => {
  test('alone holds the token, opens the account after a restart without a network, and loses it on sign-out', async () => {
    const { email } = await signUp(SERVER);
    await launch();
    await signIn(email);
    expect(textOf()).toContain(NO_PROJECTS);
    const [text, , options] = native.keychain.setValueWithKeyAsync.mock.lastCall;
    const { token } = JSON.parse(text).body.account;
    expect(options.keychainAccessible).toBe(native.keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

    quit();
    goOffline();
    await launch();
    expect(textOf()).toContain(NO_PROJECTS);

    goOnline();
    await comeToFront();
    await press('Menu');
    await press('Sign out');
    expect(field('Password')).toBeDefined();
    expect([...keychainItems.values()].join()).not.toContain(token);
  });

  test('that cannot be read is tried again, and the session is kept', async () => {
    await newAccount();
    native.keychain.getValueWithKeyAsync.mockRejectedValueOnce(
      nativeError(isAndroid ? 'ERR_DECRYPT' : 'ERR_KEY_CHAIN'),
    );
    await launch();
    await press('Try again');
    expect(textOf()).toContain(NO_PROJECTS);
  });

  test('that cannot be written leaves the form with a message', async () => {
    const { email } = await signUp(SERVER);
    await launch();
    native.keychain.setValueWithKeyAsync.mockRejectedValueOnce(nativeError(isAndroid ? 'ERR_WRITE' : 'ERR_KEY_CHAIN'));
    await signIn(email);
    expect(textOf()).toContain('could not store the session');
    await press('Sign in');
    expect(textOf()).toContain(NO_PROJECTS);
  });
});

test('Back asks before unsaved input goes, and closes one layer at a time', async () => {
  const { onServer } = await openPlan([{ name: 'Roof' }]);
  await press(row('Roof'));
  await type('Name', 'Gutters');
  await pressBack();
  expect(textOf()).toContain('Keep editing');
  await pressBack();
  expect(field('Name').props.value).toBe('Gutters');
  await pressBack();
  await press('Discard');
  expect((await onServer()).tasks.map(({ name }) => name)).toEqual(['Roof']);
});

if (isAndroid)
  test('Back ends a selection, retraces the views, and leaves the app only from the Project List', async () => {
    await openPlan([{ name: 'Roof' }], { view: 'dashboard' });
    await press('Tasks');
    await longPress(row('Roof'));
    expect(await pressBack()).toBe(true);
    expect(textOf()).not.toContain('1 selected');
    await pressBack();
    expect(textOf()).toContain('Overall progress');
    await pressBack();
    expect(textOf()).toMatch(/^Projects/);
    expect(await pressBack()).toBe(false);
  });

test('in the background a last edit is sent and polling stops; in front the app catches up at once', async () => {
  const { editElsewhere, onServer } = await openPlan([{ name: 'Roof' }]);
  await press('Flag Roof');
  await goToBackground();
  expect((await onServer()).task('Roof').flagged).toBe(true);
  await wait(3000);
  network.requests.length = 0;
  await editElsewhere('tasks/Roof', { name: 'Slates' });
  await wait(10_000);
  expect(network.requests).toEqual([]);
  await comeToFront();
  expect(textOf()).toContain('Slates');
});

test('an edit made offline outlasts the system ending the app, and is sent at the next launch', async () => {
  const { id, onServer } = await openPlan([{ name: 'Roof' }]);
  goOffline();
  await press('Flag Roof');
  await eventually(() => expect(textOf()).toContain('Offline – changes saved'));
  await goToBackground();
  quit();
  goOnline();
  await launch({ link: `p/${id}/tasks` });
  expect((await onServer()).task('Roof').flagged).toBe(true);
});

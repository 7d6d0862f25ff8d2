import { render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { App } from '@/app/App';
import { START } from '@/core/sync/protocol';
import { planWith } from '@/core/testing/plans';
import { upload } from '@/e2e/support/seed';
import { secureStorage } from '@/platform/secure-storage';
import { change, PASSWORD, signUp } from '@/server/testing/client.mjs';
import { loadPreferences } from '@/store/preferences';
import { session } from '@/store/session/current';
import { writeSession } from '@/store/session/stored-session';
import { HttpBackend } from '@/store/sync/http-backend';
import { press, type } from './controls';
import { PHONE, setWindow } from './layout';
import { NOW_ON_SERVER, SERVER, SERVER_FOR_APP } from './network';
import { resetStores } from './stores';
import { eventually, wait } from './time';

/** Starts the app with what the device holds, at a link such as "p/<id>/gantt". */
export async function launch({ link, size = PHONE } = {}) {
  setWindow(size);
  Linking.getInitialURL.mockResolvedValue(link && `gantry://${link}`);
  await Promise.all([session.load(), loadPreferences()]);
  render(createElement(App));
  await wait();
}

/** Ends the app as the system does, without warning. The keychain and the storage stay. */
export function quit() {
  if (screen.isDetached !== true) screen.unmount();
  session.state.getState().open?.close();
  resetStores();
  // The library keeps its toasts outside React.
  toast.dismiss();
}

/** A new account whose session is in the keychain. Gives a client for the API, which is also the second device. */
export async function newAccount() {
  const account = await signUp(SERVER);
  await writeSession(secureStorage, { account: { server: SERVER_FOR_APP, token: account.token, user: account.user } });
  return account;
}

export async function signIn(email, { server = SERVER_FOR_APP, button = 'Sign in' } = {}) {
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await type('Server', server);
  await press(button);
}

/**
 * Opens a new account's new project at a view. The tasks and the settings are those of `planWith`, where a task's id
 * is its name.
 */
export async function openPlan(tasks, { view = 'tasks', size, ...settings } = {}) {
  const account = await newAccount();
  const plan = planWith(tasks, { id: randomUUID(), ...settings });
  const { id } = plan.project;
  await upload(account, plan);
  await launch({ link: `p/${id}/${view === 'dashboard' ? '' : view}`, size });
  return {
    id,
    account,
    onServer: () => onServer(account, id),
    /** Another device's edit, through the API: `editElsewhere('tasks/Roof', { name: 'Slates' })`. */
    editElsewhere: (path, fields) => account.push(id, change(path, { updatedAt: NOW_ON_SERVER, ...fields })),
  };
}

/** Another device's edit, made offline before it had seen anything but the new plan. */
export function overrule({ id, account }, path, fields) {
  const edit = change(path, { updatedAt: NOW_ON_SERVER, ...fields });
  return new HttpBackend(SERVER).pushChanges(account.token, id, START, [{ ...edit, seen: 1 }]);
}

/** A project as the API gives it, once the app has sent everything. `task` finds one by its name. */
export async function onServer(account, id) {
  await eventually(() => expect(session.state.getState().open.workspace.unsent).toBe(0));
  const { body } = await account.get(`/projects/${id}`);
  return { ...body, task: (name) => body.tasks.find((task) => task.name === name) };
}

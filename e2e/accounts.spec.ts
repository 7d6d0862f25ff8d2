import { change, PASSWORD, signUp } from '../server/testing/client.mjs';
import { newDatabase, spawnServer } from '../server/testing/processes.mjs';
import { startProvider } from '../server/testing/provider.mjs';
import { expect, test } from './support';

const EMPTY = 'No projects yet — create one';

async function signIn(page, email, password = PASSWORD) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).tap();
}

async function rename(gantry, id, name) {
  await gantry.edit(id);
  await gantry.field('Name').fill(name);
  await gantry.save();
}

const namesOnServer = async (account, id) => (await account.get(`/projects/${id}`)).body.tasks.map(({ name }) => name);

test('creating an account, signing out and signing in again', async ({ page, gantry, account }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (globalThis.askedToPersist = true)));
  await page.goto('/');
  await gantry.tap('Create account');
  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password').fill('short');
  await gantry.tap('Create account');
  await expect(page.getByRole('alert')).toContainText('Use 8 to');
  await page.getByLabel('Password').fill(PASSWORD);
  await gantry.tap('Create account');
  await expect(page.getByRole('alert')).toHaveText('This address has an account already');
  await page.getByLabel('E-mail').fill(`new-${account.email}`);
  await page.getByLabel('Password').press('Enter');
  await expect(page.getByText(EMPTY)).toBeVisible();
  expect(await page.evaluate(() => globalThis.askedToPersist)).toBe(true);

  await gantry.tap('Menu');
  await gantry.tap('Sign out');
  await signIn(page, `new-${account.email}`, 'not the password');
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail or password');
  await page.context().setOffline(true);
  await signIn(page, `NEW-${account.email} `);
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await page.context().setOffline(false);
  await gantry.tap('Sign in');
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('a provider’s button appears once the server answers, and signs in through its pop-up', async ({
  page,
  gantry,
}) => {
  const [provider, database] = await Promise.all([startProvider(), newDatabase('SQLite')]);
  const server = await spawnServer({ ...database.env, ...provider.env });
  try {
    provider.allow(`${server.address}/signed-in`);
    await page.route('**/auth/providers', (route) => route.abort(), { times: 1 });
    await page.goto(server.address);
    await gantry.tap('Continue with Acme');
    await expect(page.getByText(EMPTY)).toBeVisible();
    await gantry.tap('Menu');
    await expect(page.getByText('Ana Ruiz')).toBeVisible();
    await expect.poll(() => page.context().pages().length).toBe(1);
  } finally {
    provider.stop();
    await server.stop();
    await database.drop();
  }
});

test('a session that has ended leads to sign-in, after which the queued edit is sent', async ({
  page,
  gantry,
  account,
}) => {
  const id = await gantry.open([{ name: 'Roof' }]);
  await page.context().setOffline(true);
  await rename(gantry, 'Roof', 'Slate roof');
  await account.post('/auth/signout', {});
  await page.context().setOffline(false);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByText('Slate roof')).toHaveCount(0);
  const pushed = page.waitForResponse((response) => response.url().includes(`${id}/changes`) && response.ok());
  await signIn(page, account.email);
  await pushed;
  await expect(gantry.row('Roof')).toContainText('Slate roof');
});

test('another account does not start at the address where a session ended', async ({
  page,
  gantry,
  account,
  server,
}) => {
  await gantry.open([{ name: 'Roof' }]);
  await account.post('/auth/signout', {});
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await page.reload();
  await signIn(page, (await signUp(server.address)).email);
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a session that ends under an open editor waits until its text is saved', async ({ page, gantry, account }) => {
  await gantry.open([{ name: 'Roof' }]);
  await gantry.edit('Roof');
  await gantry.field('Name').fill('Slate roof');
  await account.post('/auth/signout', {});
  await expect(page.getByText('Offline – changes saved').first()).toBeAttached();
  await expect.poll(() => page.evaluate(() => localStorage['gantry.session'])).toContain('expired');
  await gantry.tap('Save');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByText('Slate roof')).toHaveCount(0);
  await signIn(page, account.email);
  await expect(gantry.row('Roof')).toContainText('Slate roof');
});

test('text in the quick-add line is still there after the session has ended', async ({ page, gantry, account }) => {
  await gantry.open([{ name: 'Roof' }]);
  await gantry.field('Quick add').fill('Gutters, 2d');
  await account.post('/auth/signout', {});
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await signIn(page, account.email);
  await expect(gantry.field('Quick add')).toHaveValue('Gutters, 2d');
});

test('signing out warns of unsent edits, which the next account neither sees nor sends @tablet', async ({
  page,
  gantry,
  server,
}) => {
  const id = await gantry.open([{ name: 'Roof' }]);
  await page.context().setOffline(true);
  await rename(gantry, 'Roof', 'Slate roof');
  await gantry.tap('Sign out');
  await expect(page.getByRole('alertdialog', { name: 'Some changes have not been sent' })).toBeVisible();
  await gantry.tap('Sign out anyway');
  await expect(page.getByLabel('Password')).toBeVisible();
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.context().setOffline(false);
  await signIn(page, (await signUp(server.address)).email);
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(page.getByTestId('sync-badge')).toHaveText('Synced');
  expect(requests.filter((url) => url.includes(id))).toEqual([]);
});

test('the language is saved with the account, and a new device takes it @tablet', async ({
  gantry,
  account,
  otherDevice,
}) => {
  await gantry.start();
  await gantry.tap('Preferences');
  await gantry.tap('Deutsch', 'radio');
  await expect.poll(async () => (await account.get('/me')).body.user.locale).toBe('de');
  await otherDevice.page.goto('/');
  await signIn(otherDevice.page, account.email);
  await expect(otherDevice.gantry.button('Abmelden')).toBeVisible();
});

test('an edit to a task that was deleted elsewhere can be restored', async ({ page, gantry, account }) => {
  const id = await gantry.open([{ name: 'Roof' }, { name: 'Walls' }]);
  await page.context().setOffline(true);
  await rename(gantry, 'Roof', 'Slate roof');
  await account.push(id, change('tasks/Roof', { deleted: true }));
  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toContainText('Deleted on another device while you were editing: “Slate roof”');
  await expect(gantry.row('Roof')).toHaveCount(0);
  await gantry.tap('Restore');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect.poll(() => namesOnServer(account, id)).toEqual(['Slate roof', 'Walls']);
});

test.describe('with the app kept for offline use', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it reopens offline on the cached account, with its queued edit', async ({ page, gantry, account }) => {
    const id = await gantry.open([{ name: 'Roof' }]);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.context().setOffline(true);
    await rename(gantry, 'Roof', 'Slate roof');
    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.reload();
    await expect(gantry.row('Roof')).toContainText('Slate roof');
    await expect(page.getByRole('status')).toHaveText('Offline – changes saved');
    await page.context().setOffline(false);
    await expect.poll(() => namesOnServer(account, id)).toEqual(['Slate roof']);
  });
});

test('signing out asks before it drops unsaved settings @tablet', async ({ gantry }) => {
  await gantry.open([], { view: 'settings' });
  await gantry.field('Name').fill('Barn');
  await gantry.tap('Sign out');
  await gantry.tap('Keep editing');
  await expect(gantry.field('Name')).toHaveValue('Barn');
  await gantry.tap('Sign out');
  await gantry.tap('Discard');
  await expect(gantry.field('Password')).toBeVisible();
});

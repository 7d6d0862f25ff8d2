import { newDatabase, spawnServer } from '../../server/testing/processes.mjs';
import { startProvider } from '../../server/testing/provider.mjs';

/** One real server and sign-in provider for the whole run. Each test has an account of its own. */
export default async function startServer() {
  const database = await newDatabase('SQLite');
  const provider = await startProvider();
  provider.allow('https://gantry.test/auth/app');
  const server = await spawnServer({ ...database.env, ...provider.env });
  process.env.TEST_SERVER_URL = server.address;
  globalThis.stopServer = () => server.stop().then(provider.stop).then(database.drop);
}

import { newDatabase, spawnServer } from '../../server/testing/processes.mjs';

/** One real server for the whole run. Each test has an account of its own. */
export default async function startServer() {
  const database = await newDatabase('SQLite');
  const server = await spawnServer(database.env);
  process.env.TEST_SERVER_URL = server.address;
  globalThis.stopServer = () => server.stop().then(database.drop);
}

/** Runs around all tests, and has the last word. Each project calls it, and only the root one speaks. */
export default function setup(project) {
  if (process.env.TEST_DATABASE_URL || !project.isRootProject()) return undefined;
  return () => console.log('Skipped the tests on PostgreSQL. To run them: server/testing/with-postgres.sh npm test');
}

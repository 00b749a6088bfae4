// Runs a command with TEST_DATABASE_URL naming a PostgreSQL server that lasts as long as the command.
import { spawnSync } from 'node:child_process';

import { startPostgres } from '../server/testing/postgres';

const [command = '', ...rest] = process.argv.slice(2);
const postgres = await startPostgres('max_connections=200');
const { status } = spawnSync(command, rest, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.remove();
process.exitCode = status ?? 1;

import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { freePort } from './ports';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps PostgreSQL's programs off the path. */
export function programFile(name: string) {
  const newest = existsSync(DEBIAN_VERSIONS) && Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return newest ? path.join(DEBIAN_VERSIONS, String(newest), 'bin', name) : name;
}

/** A PostgreSQL server of one's own on loopback, with stock settings and durable commits. */
export async function startPostgres(...settings: string[]) {
  const folder = await mkdtemp(path.join(tmpdir(), 'social-commerce-postgres-'));
  // PostgreSQL refuses to run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) await run('chown', ['postgres', folder]);
  const program = (name: string, ...rest: string[]) => {
    const [file = '', ...parts] = [...(asRoot ? ['runuser', '-u', 'postgres', '--'] : []), programFile(name)];
    return run(file, [...parts, '-D', path.join(folder, 'data'), ...rest], { cwd: folder });
  };
  const port = await freePort();
  const options = [`port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories=', ...settings];
  const start = () =>
    program('pg_ctl', '-w', '-l', 'log', '-o', options.map((option) => `-c ${option}`).join(' '), 'start');
  const stop = (mode: 'fast' | 'immediate') => program('pg_ctl', '-w', '-m', mode, 'stop');

  await program('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate');
      await rm(folder, { recursive: true, force: true });
    },
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import type { Environment } from '../src/platform/settings';

export const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

/** `social-commerce serve` in a process of its own, on a free loopback port. Needs a built server. */
export async function spawnServer(
  settings: Environment,
  nodeArguments = [CLI, 'serve'],
  launcher: string[] = [],
) {
  const [program = '', ...rest] = [...launcher, process.execPath, ...nodeArguments];
  const child = spawn(program, rest, {
    env: { PORT: '0', RATE_LIMITS: 'off', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Listening on')) resolve((JSON.parse(line) as { url: string }).url);
    });
    child.on('exit', () => reject(new Error('The server exited before it listened.')));
  });
  const end = async (signal: NodeJS.Signals) => {
    child.kill(signal);
    await exited;
    return child.exitCode;
  };
  return { url, pid: child.pid ?? 0, logLines, stop: () => end('SIGTERM'), kill: () => end('SIGKILL') };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

import { renameSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };

const SERVER_ENTRIES = {
  cli: 'server/src/cli.ts',
  'embedded-worker': 'server/src/platform/database/embedded-worker.ts',
};

/** Bundles the server and the domain. It takes a moment, so it isn't worth checking for staleness. */
export async function buildServer(
  entryPoints: Record<string, string> = SERVER_ENTRIES,
  outdir = 'dist',
): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: path.join(import.meta.dirname, '..'),
    entryPoints,
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(manifest.dependencies),
    write: false,
  });
  for (const file of outputFiles) {
    // Renamed into place, because another command may be starting from this file right now.
    const unfinished = `${file.path}.${process.pid}`;
    mkdirSync(path.dirname(file.path), { recursive: true });
    writeFileSync(unfinished, file.contents, { mode: 0o755 });
    renameSync(unfinished, file.path);
  }
}

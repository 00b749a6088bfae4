import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const OUTPUT = 'dist/web';
const STAMP = 'dist/web-sources.hash';

function filesIn(folder: string, recursive = true): string[] {
  return readdirSync(folder, { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

function hashOfSources(): string {
  const hash = createHash('sha256');
  const sources = [
    'package-lock.json',
    ...filesIn('app', false),
    ...['app/src', 'app/assets', 'app/plugins', 'domain/src'].flatMap((folder) => filesIn(folder)),
  ];
  for (const file of sources) hash.update(file).update(readFileSync(file));
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

/** Exports the app for the web, with compressed copies for the server to send. */
export function buildWebIfStale(): void {
  if (existsSync(STAMP) && existsSync('app/dist') && readFileSync(STAMP, 'utf8') === hashOfSources()) return;
  execSync('npm run build:web --workspace app', {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  rmSync(OUTPUT, { recursive: true, force: true });
  cpSync('app/dist', OUTPUT, { recursive: true });
  for (const file of filesIn(OUTPUT).filter((name) => /\.(js|css|ttf)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
    writeFileSync(`${file}.gz`, gzipSync(bytes));
  }
  writeFileSync(STAMP, hashOfSources());
}

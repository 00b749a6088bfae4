// Fails unless the projects that `expo prebuild` made ask for exactly the permissions that the manual explains.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MANUAL = 'docs/phone-builds.md';
const MANIFEST = 'src/main/AndroidManifest.xml';

const fromRoot = (file: string): string => path.join(import.meta.dirname, '..', file);
const read = (file: string): string => readFileSync(fromRoot(file), 'utf8');
const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].flatMap((match) => match.slice(1));

/** Gradle merges each library's manifest into the app's, less what the app's removes. */
function androidPermissions(): string[] {
  const { packages } = JSON.parse(read('package-lock.json')) as { packages: object };
  const tags = Object.keys(packages)
    .map((folder) => `${folder}/android/${MANIFEST}`)
    .filter((file) => existsSync(fromRoot(file)))
    .concat(`app/android/app/${MANIFEST}`)
    .flatMap((file) => captures(read(file), /(<uses-permission[^>]*>)/g));
  const namesIn = (some: string[]): string[] => captures(some.join(), /android:name="[\w.]*?(\w+)"/g);
  const removed = namesIn(tags.filter((tag) => tag.includes('tools:node="remove"')));
  return namesIn(tags).filter((name) => !removed.includes(name));
}

function iosPermissions(): string[] {
  const project = 'app/ios/SocialCommerce';
  return [
    ...captures(read(`${project}/Info.plist`), /<key>(\w+UsageDescription|UIBackgroundModes)</g),
    ...captures(read(`${project}/SocialCommerce.entitlements`), /<key>([^<]+)</g),
  ];
}

const asked = new Set([...androidPermissions(), ...iosPermissions()]);
const section = read(MANUAL)
  .split(/^## /m)
  .find((text) => text.startsWith('Permissions'));
const rows = captures(section ?? '', /^(\|.*)$/gm);
const explained = new Set(captures(rows.join(), /`([^`]+)`/g));

const problems = [
  ...[...asked]
    .filter((name) => !explained.has(name))
    .map((name) => `The app asks for ${name}. Explain it in ${MANUAL}, or block it in app/app.config.ts.`),
  ...[...explained]
    .filter((name) => !asked.has(name))
    .map((name) => `${MANUAL} explains ${name}, which the app doesn't ask for.`),
];
console.log(problems.join('\n') || `The app asks for the ${asked.size} permissions that ${MANUAL} explains.`);
process.exitCode = problems.length > 0 ? 1 : 0;

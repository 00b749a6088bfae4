/** Runtimes and databases quote the names of a program's own parts after these words. */
const QUOTED_NAME =
  /\b(reading|setting|property|relation|table|column|constraint|function) ["']([\w$.]+)["']/gi;

const PRIVATE: [pattern: RegExp, standIn: string][] = [
  // From the first quote to the last, since the value may hold quotes of its own.
  [/"[\s\S]*"|\B'[\s\S]*'/g, '[value]'],
  [/\?[^\s"')]*=[^\s"')]*/g, ''],
  [/[^\s@"'(]+@[^\s@"')]+\.\w+/g, '[e-mail]'],
  [/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi, '[id]'],
  [/eyJ[\w.-]+|[\w-]{43,}/g, '[token]'],
  [/\d{4}-\d\d-\d\d/g, '[date]'],
  [/\d+\.\d{4,}/g, '[number]'],
];

/** An error's message without the values that it quotes, for a log or a crash report. */
export function scrubMessage(message: string): string {
  return PRIVATE.reduce(
    (text, [pattern, standIn]) => text.replace(pattern, standIn),
    message.replace(QUOTED_NAME, '$1 $2'),
  );
}

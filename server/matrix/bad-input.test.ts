import { afterAll, beforeAll, expect, test } from 'vitest';

import { forgedCursors } from './bad-values';
import { ACTORS, type Call, OK, type Row, type Verdict } from './row';
import { ROWS } from './rows';
import { openStage, searchOf, type Stage } from './stage';
import { type Trial, trialsOf } from './trials';

const FRAME_TOO_LARGE = 1009;

let stage: Stage;

beforeAll(async () => void (stage = await openStage()), 120_000);
afterAll(() => stage.close());

/** The owner has the most data, and so reaches the most code. */
const callerOf = ({ verdicts }: Row) =>
  (['owner', ...ACTORS] as const).find((actor) => verdicts[actor] === OK);
const isRefusal = (verdict: Verdict) =>
  verdict !== OK && ((verdict >= 400 && verdict < 500) || verdict === FRAME_TOO_LARGE);

const ALLOWED = ROWS.filter(callerOf);
const SECOND_SHAPES = [
  'POST /listings: an auction',
  'POST /orders: buy now',
  'POST /listings/:id/bids: a maximum',
  'GET /listings: {"sort":"nearest","lat":13.1,"lng":-59.6}',
];
const titled = (rows: Row[]) => rows.map((row) => [`${row.route}: ${row.about}`, row] as const);
/** Each route's first row, and the few that take other fields or another path through the server. */
const STARTS = titled(ALLOWED).filter(
  ([title, row]) => row === ALLOWED.find(({ route }) => route === row.route) || SECOND_SHAPES.includes(title),
);

async function failuresOfOdd(row: Row, call: Call, trials: Trial[]) {
  const failures: string[] = [];
  for (const trial of trials) {
    const { verdict } = await stage.play(row, callerOf(row)!, call, trial);
    if (verdict !== OK && !isRefusal(verdict)) failures.push(`${trial.name}: ${verdict}`);
    if (verdict === OK && !row.route.startsWith('GET')) await stage.restore();
  }
  return failures;
}

test('the second shapes are rows of the matrix', () => {
  expect(STARTS.map(([title]) => title)).toEqual(expect.arrayContaining(SECOND_SHAPES));
});

test.each(STARTS)('%s', async (_, row) => {
  const caller = callerOf(row)!;
  const call = stage.callOf(row, caller);
  const { forbidden, odd } = trialsOf(stage, row, call);
  const failures: string[] = [];
  await stage.restore();
  for (const trial of forbidden) {
    const { verdict } = await stage.play(row, caller, call, trial);
    if (!isRefusal(verdict)) failures.push(`${trial.name}: ${verdict}`);
  }
  const written = await stage.restore();
  failures.push(...(await failuresOfOdd(row, call, odd)));
  expect({ failures, written }).toEqual({ failures: [], written: [] });
  // The untouched call still works, so each refusal above was for what was spoilt.
  expect((await stage.play(row, caller, call)).verdict).toBe(OK);
});

test('a forged cursor is refused or read as a place in the list', async () => {
  const lists = ALLOWED.filter(
    (row) => row.route === 'GET /listings' || STARTS.some(([, start]) => start === row),
  ).filter(
    (row) => row.route.startsWith('GET') && 'cursor' in ((stage.endpointOf(row).query as any)?.shape ?? {}),
  );
  const failures: string[] = [];
  await stage.restore();
  for (const row of lists) {
    const call = stage.callOf(row, callerOf(row)!);
    const query = { ...call.query, limit: 1 };
    const { nextCursor } = JSON.parse((await stage.play(row, callerOf(row)!, { ...call, query })).text);
    const trials = forgedCursors(nextCursor).map((cursor) => ({
      name: `${row.route} ${row.about} ${Buffer.from(cursor, 'base64url')}`,
      search: searchOf({ ...query, cursor }),
    }));
    failures.push(...(await failuresOfOdd(row, call, trials)));
  }
  console.log(
    'TRIALS',
    STARTS.length,
    lists.length,
    ROWS.length,
    stage.endpoints.size,
  );
  expect(lists.length).toBeGreaterThan(30);
  expect(failures).toEqual([]);
});

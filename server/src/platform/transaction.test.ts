import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';

import { createStorage } from '../../testing/storage';
import { MINUTE, systemClock } from './clock';
import { openContext } from './context';
import { PREPARED } from './database/prepared';
import { GroupCommit } from './group-commit';
import { conflict } from './http/failure';
import { readSettings } from './settings';
import { transact } from './transaction';

// No server, so no job takes a connection: these tests always get the same one.
const storage = await createStorage();
const context = await openContext(readSettings({ ...storage.settings, LOG_LEVEL: 'error' }), systemClock);
afterAll(async () => {
  await context.close();
  await storage.remove();
});
const { db } = context;
await sql`create table marks (n integer primary key) with (autovacuum_enabled = off)`.execute(db);

const mark = (n: number) => sql`insert into marks values (${n}) ${PREPARED}`;
const takeMarks = async () =>
  (await sql<{ n: number }>`delete from marks returning n`.execute(db)).rows.map(({ n }) => n).sort();

test('a sent statement that fails undoes the transaction with its own error, though nobody awaits it', async () => {
  const heard = vi.fn();
  context.bus.on('promotions.changed', heard);
  const send = (...numbers: number[]) =>
    transact(context, async (tx) => {
      for (const n of numbers) void tx.send(mark(n), () => tx.emit({ type: 'promotions.changed' }));
    });

  await expect(send(1, 1, 2)).rejects.toMatchObject({ constraint: 'marks_pkey' });
  expect(heard).not.toHaveBeenCalled();
  await send(3, 4);
  expect(heard).toHaveBeenCalledTimes(2);
  expect(await takeMarks()).toEqual([3, 4]);
});

test('requests that wait share a commit, and a failed one fails only its own batch', async () => {
  const batches: number[][] = [];
  const queue = new GroupCommit<number, number>(context, async (tx, numbers) => {
    batches.push(numbers);
    for (const n of numbers) if (n > 0) void tx.send(mark(n));
    return numbers.map((n) => (n > 0 ? n : conflict('too_low', 'Too low.')));
  });
  const submit = async (...numbers: number[]) =>
    (await Promise.allSettled(numbers.map((n) => queue.submit(n)))).map(({ status }) => status);

  expect(await submit(1, 2, 0, 3)).toEqual(['fulfilled', 'fulfilled', 'rejected', 'fulfilled']);
  expect(await submit(1, 4)).toEqual(['rejected', 'fulfilled']);
  expect(batches).toEqual([[1], [2, 0, 3], [1], [4]]);
  expect(queue.oldestUndecided()).toBeUndefined();
  expect(await takeMarks()).toEqual([1, 2, 3, 4]);
});

test('a plan made for a tiny table is dropped once time has passed, with no ANALYZE', async () => {
  const scansOfLookUp = () =>
    transact(context, async (tx) => {
      const scans = sql<{ count: number }>`select pg_stat_get_xact_numscans('marks'::regclass) as count`;
      const before = await tx.send(scans, ([row]) => row!.count);
      await tx.send(sql`select from marks where n = ${7} ${PREPARED}`);
      return (await tx.send(scans, ([row]) => row!.count)) - before;
    });
  const now = vi.spyOn(performance, 'now').mockReturnValue(performance.now());
  await mark(1).execute(db);
  await sql`vacuum analyze marks`.execute(db);
  for (let use = 0; use < 8; use++) await scansOfLookUp();
  await sql`insert into marks select generate_series(2, 20000)`.execute(db);
  expect(await scansOfLookUp()).toBe(1);

  now.mockReturnValue(performance.now() + MINUTE);
  expect(await scansOfLookUp()).toBe(0);
  now.mockRestore();
});

import { clientFrameSchema } from '@social-commerce/domain/socket/frames';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { ACTORS, OK } from './row';
import { ROWS } from './rows';
import { secretsOf } from './secrets';
import { openStage, type Stage } from './stage';

let stage: Stage;
const seen = new Set<string>();

beforeAll(async () => void (stage = await openStage()), 120_000);
afterAll(() => stage.close());

test('every route and frame that the server takes has a row, and one that somebody may call', () => {
  const frames = clientFrameSchema.options.map(({ shape }) => `FRAME ${shape.type.value}`);
  const allowed = ROWS.filter(({ verdicts }) => Object.values(verdicts).includes(OK));
  expect(new Set(allowed.map(({ route }) => route))).toEqual(new Set([...stage.endpoints.keys(), ...frames]));
});

test.each(ROWS.map((row) => [`${row.route}: ${row.about}`, row] as const))('%s', async (_, row) => {
  const verdicts: Record<string, unknown> = {};
  const faults: string[] = [];
  const refusals: string[] = [];
  for (const actor of ACTORS) {
    const { verdict, text } = await stage.play(row, actor, stage.callOf(row, actor));
    const written = await stage.restore();
    verdicts[actor] = verdict;
    if (verdict !== OK && verdict !== row.verdicts[actor]) refusals.push(`${actor}: ${text}`);
    if (verdict !== OK && written.length > 0) faults.push(`Refusing ${actor} changed ${written.join(', ')}`);
    const atTheDesk = actor === 'moderator' && row.route.includes(' /moderation/');
    for (const secret of secretsOf(stage.world).filter((each) => text.includes(each.text))) {
      seen.add(secret.name);
      if (!secret.knownTo.includes(actor) && !(atTheDesk && secret.atTheDesk))
        faults.push(`${actor} was shown ${secret.name}`);
    }
  }
  expect({ verdicts, faults }, refusals.join('\n')).toEqual({ verdicts: row.verdicts, faults: [] });
});

test('the search for leaks works: each secret that someone may know was found in some answer', () => {
  const knowable = secretsOf(stage.world).filter(({ knownTo, atTheDesk }) => knownTo.length > 0 || atTheDesk);
  expect(knowable.map(({ name }) => name).filter((name) => !seen.has(name))).toEqual([]);
});

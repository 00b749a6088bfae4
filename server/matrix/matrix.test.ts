import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import { clientFrameSchema } from '@social-commerce/domain/socket/frames';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { openThread, say } from '../testing/chat';
import { tryOrder } from '../testing/orders';
import { listItem } from '../testing/selling';
import { forgedCursors } from './bad-values';
import { type Actor, ACTORS, at, type Call, OK, type Row, type Verdict } from './row';
import { ROWS } from './rows';
import { leaksIn, PLANTED, secretsOf } from './secrets';
import { openStage, searchOf, type Stage } from './stage';
import { type Trial, trialsOf } from './trials';

let stage: Stage;

beforeAll(async () => void (stage = await openStage()), 120_000);
beforeEach(async () => void (await stage.restore()));
afterAll(() => stage.close());

const titled = (rows: Row[]) => rows.map((row) => [`${row.route}: ${row.about}`, row] as const);
const isRead = ({ route }: Row) => route.startsWith('GET');
/** The owner has the most data, and so reaches the most code. */
const callerOf = ({ verdicts }: Row) =>
  (['owner', ...ACTORS] as const).find((actor) => verdicts[actor] === OK)!;
const ALLOWED = ROWS.filter(callerOf);

describe('access', () => {
  const everyAnswer: string[] = [];

  test('every route and frame that the server takes has a row that somebody may call', () => {
    const frames = clientFrameSchema.options.map(({ shape }) => `FRAME ${shape.type.value}`);
    expect(new Set(ALLOWED.map(({ route }) => route))).toEqual(
      new Set([...stage.endpoints.keys(), ...frames]),
    );
  });

  test.each(titled(ROWS))('%s', async (_, row) => {
    const verdicts: Partial<Record<Actor, Verdict>> = {};
    const leaks: string[] = [];
    async function play(actor: Actor) {
      const { verdict, text } = await stage.play(row, actor, stage.callOf(row, actor));
      verdicts[actor] = verdict;
      everyAnswer.push(text);
      leaks.push(...leaksIn(text, stage.world, actor, row.route.includes(' /moderation/')));
    }
    for (const actor of ACTORS.filter((each) => row.verdicts[each] !== OK)) await play(actor);
    const writtenByRefusals = await stage.restore();
    for (const actor of ACTORS.filter((each) => row.verdicts[each] === OK)) {
      await play(actor);
      if (!isRead(row)) await stage.restore();
    }
    expect({ verdicts, leaks, writtenByRefusals }).toEqual({
      verdicts: row.verdicts,
      leaks: [],
      writtenByRefusals: [],
    });
  });

  test('the search for leaks works: each secret that someone may know was in some answer above', () => {
    const knowable = secretsOf(stage.world).filter(
      ({ knownTo, atTheDesk }) => knownTo.length > 0 || atTheDesk,
    );
    expect(knowable.filter(({ text }) => !everyAnswer.some((answer) => answer.includes(text)))).toEqual([]);
  });

  test('frames that the server sends unasked keep the same secrets', async () => {
    const { world } = stage;
    const { owner, partner, rival, stranger } = world;
    const listeners = ['stranger', 'owner', 'blocked', 'teen', 'moderator'] as const;
    const sockets = await Promise.all(listeners.map((actor) => world.own[actor].member.socket()));
    for (const socket of sockets) {
      for (const { id } of [world.buyNow, world.adultAuction, world.ledByOwner])
        socket.send({ type: 'auction.watch', listingId: id });
      await socket.settle();
    }

    for (const lot of [world.buyNow, world.adultAuction]) {
      await stranger.call(auctionEndpoints.bid, at(lot, { amount: '50' }));
      await rival.call(auctionEndpoints.bid, at(lot, { maxAmount: PLANTED.rivalMaximum }));
    }
    await stranger.call(auctionEndpoints.bid, at(world.ledByOwner, { amount: '100' }));
    for (const title of [PLANTED.byOwner, PLANTED.namedInText])
      await listItem(owner, { title, location: PLANTED.ownPin });
    await say(stranger, world.strangersThread.id, PLANTED.withheld);
    await say(partner, world.teensThread.id, { shared: { type: 'listing', id: world.adultSale.id } });
    await say(partner, world.thread.id, PLANTED.directMessage);
    await tryOrder(stranger, world.teensSale.id, { note: PLANTED.phone });

    const heard: Record<string, string> = {};
    for (const [place, actor] of listeners.entries()) {
      // A member's frames keep their order, so this one comes last.
      await say(partner, await openThread(partner, world.own[actor].member), 'The end');
      await sockets[place]!.next('message.new', ({ message }) => message.text === 'The end');
      heard[actor] = JSON.stringify(sockets[place]!.frames);
      await sockets[place]!.close();
    }
    expect(listeners.flatMap((actor) => leaksIn(heard[actor]!, world, actor))).toEqual([]);
    for (const text of [PLANTED.alcohol, PLANTED.namedInText, PLANTED.withheld])
      expect(heard.stranger).toContain(text);
    expect(heard.teen).toContain(PLANTED.byOwner);
    expect(heard.owner).toContain(PLANTED.directMessage);
  });
});

describe('bad input', () => {
  const FRAME_TOO_LARGE = 1009;
  const SECOND_SHAPES = [
    "PUT /uploads/:id: the owner's webm",
    "PUT /uploads/:id: the owner's mp4",
    'POST /listings: an auction',
    'POST /orders: buy now',
    'POST /listings/:id/bids: a maximum',
    'GET /listings: {"sort":"nearest","lat":13.1,"lng":-59.6}',
  ];
  /** Each route's first row, and the few that take other fields or another path through the server. */
  const STARTS = titled(ALLOWED).filter(
    ([title, row]) =>
      row === ALLOWED.find(({ route }) => route === row.route) || SECOND_SHAPES.includes(title),
  );
  const isRefusal = (verdict: Verdict) =>
    verdict !== OK && ((verdict >= 400 && verdict < 500) || verdict === FRAME_TOO_LARGE);

  async function failuresOf(row: Row, call: Call, trials: Trial[], { maySucceed }: { maySucceed: boolean }) {
    const failures: string[] = [];
    for (const trial of trials) {
      const { verdict } = await stage.play(row, callerOf(row), call, trial);
      if (verdict === OK ? !maySucceed : !isRefusal(verdict)) failures.push(`${trial.name}: ${verdict}`);
      if (verdict === OK && !isRead(row)) await stage.restore();
    }
    return failures;
  }

  test('the second shapes are rows of the matrix', () => {
    expect(STARTS.map(([title]) => title)).toEqual(expect.arrayContaining(SECOND_SHAPES));
  });

  test.each(STARTS)('%s', async (_, row) => {
    const call = stage.callOf(row, callerOf(row));
    const { forbidden, odd } = trialsOf(stage, row, call);
    const failures = await failuresOf(row, call, forbidden, { maySucceed: false });
    const writtenByRefusals = await stage.restore();
    failures.push(...(await failuresOf(row, call, odd, { maySucceed: true })));
    expect({ failures, writtenByRefusals }).toEqual({ failures: [], writtenByRefusals: [] });
    // The untouched call works, so each refusal above was for what was spoilt.
    expect((await stage.play(row, callerOf(row), call)).verdict).toBe(OK);
  });

  test('a forged cursor is refused, or read as a place in the list', async () => {
    const lists = ALLOWED.filter(
      (row) =>
        (row.route === 'GET /listings' || STARTS.some(([, start]) => start === row)) &&
        isRead(row) &&
        'cursor' in ((stage.endpointOf(row).query as any)?.shape ?? {}),
    );
    const failures: string[] = [];
    for (const row of lists) {
      const call = stage.callOf(row, callerOf(row));
      const query = { ...call.query, limit: 1 };
      const { nextCursor } = JSON.parse((await stage.play(row, callerOf(row), { ...call, query })).text);
      const trials = forgedCursors(nextCursor).map((cursor) => ({
        name: `${row.route} ${row.about} ${Buffer.from(cursor, 'base64url')}`,
        search: searchOf({ ...query, cursor }),
      }));
      failures.push(...(await failuresOf(row, call, trials, { maySucceed: true })));
    }
    expect(lists.length).toBeGreaterThan(30);
    expect(failures).toEqual([]);
  });
});

import { accountEndpoints } from '@social-commerce/domain/accounts/endpoints';
import { chatEndpoints } from '@social-commerce/domain/chat/endpoints';
import { orderEndpoints } from '@social-commerce/domain/orders/endpoints';
import { sql } from 'kysely';
import { symbols } from 'pino';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { openThread, say } from '../../testing/chat';
import { startTestServer, type TestServer } from '../../testing/harness';
import { listGoods, SHOP_PIN } from '../../testing/orders';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ settings: { LOG_LEVEL: 'debug' } })));
afterAll(() => server.stop());

/** Has the database refuse each new row of a table with an error that quotes the whole row. */
async function breakInserts(tables: string[]) {
  await sql`create function quote_row() returns trigger language plpgsql as $$
    begin perform new::text::int; return new; end $$`.execute(server.db);
  for (const table of tables) {
    await sql`create trigger quote_row before insert on ${sql.table(table)}
      for each row execute function quote_row()`.execute(server.db);
  }
}

test('the log says what failed, and holds no token, birth date, address, pin or message', async () => {
  const stream = Reflect.get(server.context.log, symbols.streamSym) as { write(line: string): unknown };
  const write = vi.spyOn(stream, 'write').mockReturnValue(true);
  const [ann, ben] = await Promise.all([server.member({ birthDate: '1987-03-21' }), server.member()]);
  const thread = await openThread(ann, ben);
  const { id } = await listGoods(ben, { deliveryOptions: ['shipping'] });
  const socket = await ann.socket();
  const text = 'Meet me by the "old" baobab';
  const everything = () =>
    Promise.allSettled([
      server.member({ birthDate: '1987-03-21' }),
      ann.signInAgain(),
      listGoods(ben),
      say(ann, thread, text),
      ann.call(orderEndpoints.place, {
        body: { listingId: id, delivery: 'shipping', shippingAddress: '12 Tamarind Avenue' },
      }),
      ann.call(accountEndpoints.refresh, { body: { refreshToken: ann.refreshToken } }),
    ]);
  await everything();
  await breakInserts(['users', 'refresh_tokens', 'listings', 'messages', 'orders']);
  await everything();
  socket.send({ type: 'message.send', threadId: thread, clientId: 'one', text });
  await socket.next('error');
  await ann.fetch(`/api/v1${chatEndpoints.open.path}?token=${ann.accessToken}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: text,
  });

  const lines = write.mock.calls.map(([line]) => line);
  expect(lines.filter((line) => line.includes('invalid input syntax for type integer'))).toHaveLength(6);
  const secrets = [
    ann.accessToken!,
    ann.refreshToken,
    ann.password,
    '@example.com',
    '1987-03-21',
    'Tamarind',
    'baobab',
  ];
  for (const secret of [...secrets, String(SHOP_PIN.lat)]) expect(lines.join()).not.toContain(secret);
});

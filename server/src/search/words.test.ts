import { listingEndpoints } from '@social-commerce/domain/listings/endpoints';
import { searchEndpoints } from '@social-commerce/domain/search/endpoints';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { lister, titlesFound } from '../../testing/finding';
import { startTestServer } from '../../testing/harness';

const server = await startTestServer();
afterAll(() => server.stop());

const [seller, buyer] = await Promise.all([lister(server.member()), server.member()]);
for (const title of [
  'Mahogany chair',
  'Café table',
  'Men’s T-shirt',
  'Kitchen knives',
  'AA batteries',
  'Storage box',
  'Winter coat',
  'Fishing boat',
  'Wi-Fi router',
  'PS4 console',
  'Straße map',
  'Гитара',
])
  await seller.list(title);
await seller.list('Old stool', { description: `Solid teak. ${'x'.repeat(4000)}` });

const found = (q: string) => titlesFound(buyer, { q });

test.each([
  [
    'Mahogany chair',
    ['  MAHOGANY   Chair ', 'chair mahogany', 'chairs', 'mahogany ch', 'maho', '"chair"!', 'ｃｈａｉｒ'],
  ],
  ['Mahogany chair', ['chiar', 'chaur', 'chir', 'chaiir', 'chiars', 'mahogony chiar', 'xhair']],
  ['Café table', ['cafe', 'CAFÉ', 'cafe\u0301 tables', 'táble']],
  ['Men’s T-shirt', ["men's", 'mens', 'men´s', 'men', 'tshirt', 't shirt', 't-shirts', 't-shi', 'shirt']],
  ['Kitchen knives', ['knife', 'knives', 'knifes']],
  ['AA batteries', ['battery', 'aa battery']],
  ['Storage box', ['boxes', 'storage/box']],
  ['Wi-Fi router', ['wifi', 'wi fi', 'wi-fi']],
  ['Straße map', ['strasse']],
  ['Гитара', ['гитара', 'ГИТАРЫ']],
  ['Old stool', ['teak', 'stool teak', 'x'.repeat(100)]],
])('%s is found by %j', async (title, spellings) => {
  for (const q of spellings) expect(await found(q), q).toEqual([title]);
});

test('a word that matches something is not taken for a typo', async () => {
  expect(await found('boat')).toEqual(['Fishing boat']);
  expect(await found('goat')).toEqual(['Fishing boat', 'Winter coat']);
});

test.each(['chxxr', 'maho chair', 'ps5', 'chair table', '%', '🚲'])('%s finds nothing', async (q) => {
  expect(await found(q)).toEqual([]);
});

// A full page comes from the walk through the sketches, where a short one would be gathered by the words themselves.
test.each([
  ['scarves', ['Scarves', 'Silk scarves', 'Wool scarf']],
  ['x-ray', ['X-ray viewer', 'Xray glasses', 'Ray gun, model X']],
  ['umbre', ['Umbre', 'Umbrellas', 'Umbrella stand']],
  ['green ketle', ['Green kettle', 'Kettle, green', 'Green kettles']],
])('a full page for %s leaves out no form of it', async (q, titles) => {
  for (const title of titles) await seller.list(title);
  const { items } = await buyer.call(searchEndpoints.browse, { query: { q, limit: 1 } });
  expect(items).toMatchObject([{ listing: { title: titles.at(-1) } }]);
});

test('no text within the limit is an error', async () => {
  const awkward = [
    "' | !a:* & (",
    '\\',
    'a <-> b',
    '\uFDFA'.repeat(100),
    'a '.repeat(50),
    '\u0301',
    "';--",
    'a\0b',
  ];
  for (const q of [
    ...awkward,
    ...fc.sample(fc.string({ unit: 'grapheme', maxLength: 20 }), { seed: 1, numRuns: 60 }),
  ])
    expect((await buyer.attempt(searchEndpoints.browse, { query: { q } })).status, q).toBe(200);
  const tooLong = await buyer.attempt(searchEndpoints.browse, { query: { q: 'a'.repeat(101) } });
  expect(tooLong).toMatchObject({ status: 422, error: { fields: { q: 'Use at most 100 characters.' } } });
});

test('words come and go with the listings that use them', async () => {
  const [first, second] = [await seller.list('Brass lamp'), await seller.list('Desk lamp')];
  await seller.list('Loading ramp');
  await seller.call(listingEndpoints.edit, { params: { id: first.id }, body: { title: 'Brass bell' } });
  expect(await found('bell')).toEqual(['Brass bell']);
  expect(await found('lamp')).toEqual(['Desk lamp']);
  await seller.call(listingEndpoints.remove, { params: { id: second.id } });
  expect(await found('lamp')).toEqual(['Loading ramp']);
});

test('a purged member leaves no word behind, and takes none that others use', async () => {
  const leaver = await lister(server.member());
  const { id } = await leaver.list('Quokka hammock');
  await leaver.call(listingEndpoints.edit, { params: { id }, body: { title: 'Wombat hammock' } });
  await seller.list('Hammock');
  await server.db.deleteFrom('users').where('id', '=', leaver.id).execute();
  const left = server.db
    .selectFrom('search_words')
    .select('word')
    .where('word', 'in', ['quokka', 'wombat', 'hammock']);
  expect(await left.execute()).toEqual([{ word: 'hammock' }]);
});

import { expect, test } from 'vitest';
import { restrictedGoodsIn } from './recognise';
import titles from './restricted-titles.json';

const termsIn = (text: string) => restrictedGoodsIn('other', [text]).map(({ term }) => term);

test('at least 95 of the 100 restricted titles are caught', () => {
  expect(titles).toHaveLength(100);
  expect(titles.filter((title) => termsIn(title).length > 0).length).toBeGreaterThanOrEqual(95);
});

test.each([
  ['Old RUM!', 'rum'],
  ['ＲＵＭ', 'rum'],
  ['r\u200Bum', 'rum'],
  ['Rüm', 'rum'],
  ['rum750ml', 'rum'],
  ['Rum, glasses included', 'rum'],
  ['Wine rack and six wines', 'wine'],
  ['Beer free to collect', 'beer'],
  ['Bacardi Gold', 'bacardi'],
  ['Johnnie Walker Red', 'johnnie walker'],
  ['Jack Daniel’s', 'jack daniels'],
  ['Two cutlasses', 'cutlass'],
  ['ak-47', 'ak 47'],
])('%s names %s', (text, term) => {
  expect(termsIn(text)).toEqual([term]);
});

test.each([
  'Steel drum',
  'Crumb tray',
  'Ginger plant',
  'Oak wine rack',
  'Six wine glasses',
  'Wine-red dress',
  'Hot glue gun',
  'Weed whacker',
  'Root beer',
  'Rum cake',
  'Guns N’ Roses vinyl',
  'Cigar box guitar',
  'Sale',
  '',
])('"%s" is ordinary', (text) => {
  expect(termsIn(text)).toEqual([]);
});

test('an adults-only category excuses adult goods, but never banned ones', () => {
  expect(restrictedGoodsIn('alcohol', ['Rum', 'With a free cigar'])).toEqual([
    { kind: 'banned', term: 'cigar' },
  ]);
});

import { expect, test } from 'vitest';

import { maskContactDetails } from './masking';
import { meansNoShow } from './steps';

test.each([
  ['Call 246-555-0134 tonight', 'Call [hidden] tonight'],
  ['+1 (246) 555 0134', '[hidden]'],
  ['5550134', '[hidden]'],
  ['5 5 5 . 0 1 3 4', '[hidden]'],
  ['５５５－０１３４', '[hidden]'],
  ['555\u200B0134', '[hidden]'],
  ['five five five 0 one three four', '[hidden]'],
  ['see https://example.com/a?b=1 now', 'see [hidden] now'],
  ['WWW.example.bb', '[hidden]'],
  ['wa.me/12465550134', '[hidden]'],
  ['find me at example dot com', 'find me at [hidden]'],
  ['ann@example.com', '[hidden]'],
])('a teen reads %j as %j', (note, masked) => {
  expect(maskContactDetails(note)).toBe(masked);
});

test.each([
  'Can I come at 4:30 on 2027-01-09?',
  'Is 12/01/2027 fine?',
  'I offer $1,250.50 and 2 games',
  'Thanks.See you at 10.30',
  'Size 10½, model A1234 👨‍👩‍👧',
])('%j is left alone', (note) => {
  expect(maskContactDetails(note)).toBe(note);
});

test('a no-show is recognised in any spelling, and not inside another reason', () => {
  const spellings = [
    "Buyer didn't show",
    'buyer didn’t show.',
    'no_show',
    'No-show',
    'The buyer did not show up',
  ];
  expect(spellings.filter(meansNoShow)).toEqual(spellings);
  expect(["The photo didn't show the crack", 'Not a no-show', ''].filter(meansNoShow)).toEqual([]);
});

import { scrubCrash } from './crashScrubbing';

test('a crash report says what broke and nothing about who was there', () => {
  const report = scrubCrash({
    type: undefined,
    user: { email: 'ann@example.com' },
    request: { url: 'https://market.example/listings?q=wheelchair' },
    breadcrumbs: [{ message: 'Typed 12 Bay Street' }],
    contexts: { device: { name: "Ann's phone", model: 'Pixel 8' } },
    exception: {
      values: [{ type: 'TypeError', value: 'ann@example.com failed at /listings?lat=13.1&q=wheelchair' }],
    },
  });

  expect(JSON.stringify(report)).not.toMatch(/ann|wheelchair|13\.1|Bay Street/i);
  expect(report.exception?.values?.[0]).toMatchObject({
    type: 'TypeError',
    value: '[e-mail] failed at /listings',
  });
  expect(report.contexts?.device?.model).toBe('Pixel 8');
});

test.each([
  ['Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbg was refused', 'Bearer [token] was refused'],
  [`No sign-in for ${'Ab3_'.repeat(11)}`, 'No sign-in for [token]'],
  ['Invalid time value 2011-04-09', 'Invalid time value [date]'],
  ['No tile at 13.097512, -59.616734', 'No tile at [number], -[number]'],
  [
    `Unexpected token, "12 Bay Street, "Sea View"" is not valid JSON`,
    'Unexpected token, [value] is not valid JSON',
  ],
  ["Can't render 'meet me at Ann's' here", "Can't render [value] here"],
  ["Cannot read properties of null (reading 'title')", 'Cannot read properties of null (reading title)'],
])('a message keeps its sense and loses its values: %s', (value, scrubbed) => {
  const report = scrubCrash({ type: undefined, message: value, exception: { values: [{ value }] } });
  expect([report.message, report.exception?.values?.[0]?.value]).toEqual([scrubbed, scrubbed]);
});

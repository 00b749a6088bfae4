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

function offered(OS: string, setting: string) {
  process.env.EXPO_PUBLIC_HIDE_PROMOTE_ON_IOS = setting;
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS } }));
  return jest.requireActual<typeof import('./promoteOffered')>('./promoteOffered').PROMOTE_OFFERED;
}

afterAll(() => {
  delete process.env.EXPO_PUBLIC_HIDE_PROMOTE_ON_IOS;
  jest.dontMock('react-native');
});

test.each([
  ['ios', 'true', false],
  ['ios', '1', false],
  ['ios', 'false', true],
  ['ios', '', true],
  ['android', 'true', true],
  ['web', 'true', true],
])('on %s with the setting "%s", Promote is offered: %s', (os, setting, expected) => {
  expect(offered(os, setting)).toBe(expected);
});

import { linkingFor, takeAwaitedLink } from './links';

jest.mock('./routes', () => {
  const info = { name: 'Info', path: 'info/:page' };
  return {
    tabRoutes: [{ name: 'Home' }, { name: 'Market' }],
    memberRoutes: [{ name: 'Listing', path: 'listings/:id' }, info],
    visitorRoutes: [{ name: 'SignIn', path: 'sign-in' }, info],
  };
});

const open = (signedIn, path) => linkingFor(signedIn).getStateFromPath(path);
const namesOf = (state) => state.routes.map((route) => route.name);

test('a linked screen opens above the tabs', () => {
  expect(open(true, '/listings/42').routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Listing', params: { id: '42' } },
  ]);
});

test('a link opened before sign-in waits for it, and opens once', () => {
  expect(open(false, '/listings/42')).toBeUndefined();
  expect(namesOf(open(false, '/info/terms'))).toEqual(['SignIn', 'Info']);
  expect(namesOf(takeAwaitedLink())).toEqual(['Tabs', 'Listing']);
  expect(takeAwaitedLink()).toBeUndefined();
});

test.each(['/nowhere/at/all', '/sign-in'])('%s opens the first tab for a member', (path) => {
  expect(open(true, path)).toBeUndefined();
});

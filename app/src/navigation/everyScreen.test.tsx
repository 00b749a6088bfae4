import { meSchema } from '@social-commerce/domain/accounts/schemas';
import { act, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { Platform, processColor, StyleSheet } from 'react-native';

import { send } from '@/api/http';
import { beginSession } from '@/redux/signInAndOut';

import { App } from '../../App';
import { loadPhoneStyles } from '../../jest/phoneStyles';
import { MY_ID, sampleOf, type Take } from '../../jest/sampleAnswers';
import { navigationRef } from './navigationRef';
import { memberRoutes, tabRoutes, visitorRoutes, type NamedRoute } from './routes';

jest.mock('@/api/http', () => ({ ...jest.requireActual('@/api/http'), send: jest.fn() }));
jest.mock('@/realtime/link', () => ({ openLink: () => ({ send() {}, check() {}, close() {} }) }));
jest.mock('@/platform/map/mapProps', () => ({
  ...jest.requireActual('@/platform/map/mapProps'),
  MAPBOX_TOKEN: 'pk.test',
}));
jest.useFakeTimers();

const phoneClasses = loadPhoneStyles();

// To see more branches at no more cost, iOS is an adult among others' things and Android a teen among their own.
const isTeen = Platform.OS === 'android';
const take: Take = { flags: true, mine: isTeen, option: isTeen ? 0 : -1 };
const me = {
  ...sampleOf(meSchema, { ...take, flags: !isTeen }),
  id: MY_ID,
  status: 'active',
  isModerator: true,
  isTeen,
} as const;
const PARAMS = { id: MY_ID, list: 'followers', page: 'privacy', targetType: 'listing', targetId: MY_ID };

const stackScreens = (routes: NamedRoute[]) =>
  routes.map(({ name }) => [name, { name, params: PARAMS }] as const);
const tabScreens = tabRoutes.map(({ name }) => [name, { name: 'Tabs', params: { screen: name } }] as const);

const problems: string[] = [];
const hosts = () => screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
const settle = () => act(() => jest.advanceTimersByTimeAsync(50));

jest.mocked(send).mockImplementation(async ({ path, response }) => {
  try {
    return { status: 200, data: response === meSchema ? me : response ? sampleOf(response, take) : '' };
  } catch (error) {
    problems.push(`No sample answer for ${path}: ${error}`);
    throw error;
  }
});

/** Lets answers arrive, and gives a size to the parts that wait for one. */
async function load() {
  await settle();
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  await act(async () => {
    for (const { props } of hosts()) props.onLayout?.({ nativeEvent: { layout }, persist() {} });
  });
  await settle();
}

/** A browser shows text outside a `Text`, and a phone doesn't. */
function looseText(node: any): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(looseText);
}

function expectDrawn() {
  expect(problems.splice(0)).toEqual([]);
  expect(looseText(screen.UNSAFE_root)).toEqual([]);
  const all = hosts();
  const propsOf = (name: string) => all.flatMap(({ props }) => props[name] ?? []);
  expect(propsOf('aria-label')).not.toContain('Loading');
  // A class that is still here went to a component that NativeWind doesn't know.
  expect(propsOf('className')).toEqual([]);
  const classes = screen.UNSAFE_root.findAll(({ props }) => props.className).flatMap(({ props }) =>
    props.className.split(' '),
  );
  expect(classes.filter((name) => !name.startsWith('web:') && !phoneClasses.has(name))).toEqual([]);

  const texts = all.filter(({ type, props }) => type === 'Text' && props.maxFontSizeMultiplier);
  expect(texts.length).toBeGreaterThan(0);
  const colors = texts.map(({ props }) => StyleSheet.flatten(props.style).color);
  expect(colors.filter((color) => typeof processColor(color) !== 'number')).toEqual([]);
}

async function expectScreen(name: string, route: object) {
  act(() => navigationRef.resetRoot({ routes: [route as never] }));
  await load();
  expect(navigationRef.getCurrentRoute()?.name).toBe(name);
  expectDrawn();

  const tabCount = innerTabs().length;
  for (let index = 1; index < tabCount; index++) {
    fireEvent.press(innerTabs()[index]!);
    await load();
    expectDrawn();
  }
}

/** The tabs within a screen, which leaves out the bar at the bottom. */
function innerTabs() {
  const isInBar = (label = '') => tabRoutes.some(({ name }) => label.split(',')[0] === name);
  return hosts().filter(({ props }) => props.role === 'tab' && !isInBar(props.accessibilityLabel));
}

beforeAll(() => {
  // React takes a stack trace for each element, which at Jest's depth of 100 doubles the time.
  Error.stackTraceLimit = 3;
  // React reports here whatever an error boundary caught.
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => void problems.push(parts.join(' ')));
  }
});

describe.each([
  { who: 'a visitor', user: null, screens: stackScreens(visitorRoutes) },
  { who: 'a member', user: me, screens: [...tabScreens, ...stackScreens(memberRoutes)] },
])('$who', ({ user, screens }) => {
  beforeAll(async () => {
    if (user) await beginSession({ user, accessToken: 'access', refreshToken: 'refresh' });
    render(<App />);
    await settle();
  });
  afterAll(() => screen.unmount());
  test.each(screens)('sees %s', expectScreen);
});

import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { memberRoutes, tabRoutes, visitorRoutes, type NamedRoute } from './routes';
import type { RootStackParamList } from './types';

type Linking = LinkingOptions<RootStackParamList>;
type LinkState = PartialState<NavigationState> | undefined;

function pathsOf(routes: NamedRoute[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

const tabPaths = Object.fromEntries(
  tabRoutes.map(({ name }) => [name, name === 'Home' ? '' : name.toLowerCase()]),
);

// The initial route lies beneath a linked screen, so going back from one stays in the app.
const memberLinks: Linking['config'] = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: tabPaths }, ...pathsOf(memberRoutes) },
};
const visitorLinks: Linking['config'] = { initialRouteName: 'SignIn', screens: pathsOf(visitorRoutes) };

function readLink(path: string, config: Linking['config']): LinkState {
  try {
    return getStateFromPath(path, config);
  } catch {
    // A link cut off inside a percent escape can't be decoded. It opens the app as an unknown link does.
    return undefined;
  }
}

let awaitingSignIn: LinkState;

/** The screens of a link that was opened before signing in. They are handed out once. */
export function takeAwaitedLink(): LinkState {
  const state = awaitingSignIn;
  awaitingSignIn = undefined;
  return state;
}

export function linkingFor(signedIn: boolean): Linking {
  const config = signedIn ? memberLinks : visitorLinks;
  return {
    prefixes: [createURL('/')],
    config,
    getStateFromPath(path): LinkState {
      const state = readLink(path, config);
      if (!signedIn && !state) awaitingSignIn = readLink(path, memberLinks);
      return state;
    },
  };
}

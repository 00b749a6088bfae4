import type { NavigationState } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';

import { classes } from '@/lib/classes';

export interface ScenesProps {
  state: NavigationState;
  descriptors: Record<string, { route: { name: string }; render: () => ReactElement }>;
}

/** A navigator's screens in a browser. Each is built when it first shows, and stays while its route does. */
export function Scenes({ state, descriptors }: ScenesProps): ReactElement {
  const chosen = state.routes[state.index]?.key;
  const [opened, setOpened] = useState([chosen]);
  // A closed screen is covered at once and taken apart later, unless a sign-out has taken away its route's name too.
  const scenes = Object.entries({ ...useDeferredValue(descriptors), ...descriptors }).filter(
    ([key, { route }]) => (key === chosen || opened.includes(key)) && state.routeNames.includes(route.name),
  );
  if (chosen && !opened.includes(chosen)) setOpened(scenes.map(([key]) => key));
  return (
    <div className="relative isolate flex-1 overflow-hidden bg-page">
      {scenes.map(([key, scene]) => (
        <div
          key={key}
          aria-hidden={key !== chosen}
          className={classes('absolute inset-0 flex flex-col', key !== chosen && 'covered-screen')}
        >
          {scene.render()}
        </div>
      ))}
    </div>
  );
}

import { usePreventRemoveContext, type NavigationState } from '@react-navigation/native';
import { createContext, useCallback, useState } from 'react';

import { afterPaint } from '@/lib/afterPaint';

/** Stands for the key of a route that doesn't exist yet. */
export const NEW_SCREEN = 'new screen';

/** Takes the route that a tap leads to, and the call that goes there. */
export type ShowAhead = (routeKey: string | undefined, navigate: () => void) => void;

// A phone paints on a thread of its own, so it navigates at once.
export const ShowAheadContext = createContext<ShowAhead>((_routeKey, navigate) => navigate());

/** Navigating draws every navigator again. So a browser paints the coming route first, and navigates after that. */
export function useShownAhead<State extends NavigationState>(state: State): [State, ShowAhead] {
  const [coming, setComing] = useState<string>();
  const showAhead = useCallback<ShowAhead>((routeKey, navigate) => {
    setComing(routeKey);
    afterPaint(() => {
      navigate();
      setComing(undefined);
    });
  }, []);

  const { preventedRoutes } = usePreventRemoveContext();
  if (coming === NEW_SCREEN) return [{ ...state, index: state.routes.length }, showAhead];
  // A screen with unsaved input stays, and asks.
  const stays = preventedRoutes[state.routes[state.index]?.key ?? '']?.preventRemove;
  const index = state.routes.findIndex(({ key }) => key === coming);
  return [stays || index < 0 ? state : { ...state, index }, showAhead];
}

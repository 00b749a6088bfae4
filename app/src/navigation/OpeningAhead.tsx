import { NavigationContext, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { NEW_SCREEN, ShowAheadContext, type ShowAhead } from './showAhead';

type Navigation = NavigationProp<ParamListBase>;

function openingAhead(navigation: Navigation, showAhead: ShowAhead): Navigation {
  return {
    ...navigation,
    navigate: (...to: unknown[]) => showAhead(NEW_SCREEN, () => Reflect.apply(navigation.navigate, null, to)),
    dispatch: (action) =>
      'type' in action && action.type === 'PUSH'
        ? showAhead(NEW_SCREEN, () => navigation.dispatch(action))
        : navigation.dispatch(action),
  };
}

/** Gives a screen a `useNavigation` whose ways of opening another screen show its empty page first. */
export function OpeningAhead({ children }: { children: ReactNode }): ReactElement {
  const own = useContext(NavigationContext);
  const showAhead = useContext(ShowAheadContext);
  const navigation = useMemo(() => own && openingAhead(own, showAhead), [own, showAhead]);
  return <NavigationContext value={navigation}>{children}</NavigationContext>;
}

import { useNavigation } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

import { ShowAheadContext } from '@/navigation/showAhead';

export function useGoBack(): () => void {
  const navigation = useNavigation();
  const showAhead = useContext(ShowAheadContext);
  return useCallback(() => {
    const state = navigation.getState();
    if (navigation.canGoBack()) showAhead(state?.routes.at(-2)?.key, () => navigation.goBack());
    else navigation.reset({ routes: [{ name: state?.routeNames[0] as never }] });
  }, [navigation, showAhead]);
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: navigation.getState()?.routeNames[0] as never }] });
  }, [navigation]);
}

import { useNavigation } from '@react-navigation/native';

import type { Action } from '@/components/ui/Button';

/** Closes the screens above the tabs, and shows the Market. */
export function useBrowseMarket(): Action {
  const navigation = useNavigation();
  return {
    label: 'Browse the Market',
    onPress: () => navigation.navigate('Tabs', { screen: 'Market' }, { pop: true }),
  };
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FollowSuggestions } from '@/components/people/FollowSuggestions';
import { EmptyState } from '@/components/ui/EmptyState';

export function EmptyHome(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon="dynamic-feed"
        title="Follow people or join a group"
        message="Their posts will show here, with your own."
        action={{ label: 'Search for people', onPress: () => navigation.navigate('People') }}
      />
      <FollowSuggestions />
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSuggestedPeopleQuery } from '@/api/people';

import { FollowButton } from './FollowButton';
import { ListHeading } from './ListHeading';
import { PersonRow } from './PersonRow';

/**
 * A heading and up to ten rows. It doesn't scroll by itself. It draws nothing while there is nobody to suggest,
 * since the list that it stands in already says when the server fails.
 */
export function FollowSuggestions(): ReactElement | null {
  const people = useSuggestedPeopleQuery({}).currentData?.items ?? [];
  if (people.length === 0) return null;
  return (
    <View>
      <ListHeading title="People to follow" />
      {people.map((person) => (
        <PersonRow key={person.id} person={person} trailing={<FollowButton person={person} />} />
      ))}
    </View>
  );
}

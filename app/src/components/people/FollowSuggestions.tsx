import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSuggestedPeopleQuery } from '@/api/people';
import { Loaded } from '@/components/lists/Loaded';

import { FollowButton } from './FollowButton';
import { ListHeading } from './ListHeading';
import { PersonRow } from './PersonRow';

/** A heading and up to ten rows, or nothing when there is nobody to suggest. It doesn't scroll by itself. */
export function FollowSuggestions(): ReactElement {
  return (
    <Loaded query={useSuggestedPeopleQuery({})} banner={false}>
      {({ items }) =>
        items.length > 0 && (
          <View>
            <ListHeading title="People to follow" />
            {items.map((person) => (
              <PersonRow key={person.id} person={person} trailing={<FollowButton person={person} />} />
            ))}
          </View>
        )
      }
    </Loaded>
  );
}

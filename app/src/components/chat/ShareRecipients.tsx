import type { SharedItem } from '@social-commerce/domain/chat/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Loaded } from '@/components/lists/Loaded';
import { SearchPill } from '@/components/ui/SearchPill';
import { Text } from '@/components/ui/Text';

import { ShareRecipientRow } from './ShareRecipientRow';
import { useRecipients } from './useRecipients';

const SHOWN = 5;

export function ShareRecipients({ item }: { item: SharedItem }): ReactElement {
  const [search, setSearch] = useState('');
  const { query, people } = useRecipients(search);
  return (
    <>
      <View className="px-4">
        <SearchPill label="Search people" value={search} onChangeText={setSearch} />
      </View>
      {people.length === 0 && (
        <Loaded query={query} banner={false}>
          {() => (
            <Text tone="secondary" className="px-4 py-6 text-center">
              {search.trim() ? 'Nobody has that name or handle.' : 'Search for someone to send this to.'}
            </Text>
          )}
        </Loaded>
      )}
      <View>
        {people.slice(0, SHOWN).map((person) => (
          <ShareRecipientRow
            key={person.id}
            person={person}
            item={item}
          />
        ))}
      </View>
      <Text variant="caption" tone="secondary" className="px-4 text-center">
        {"Someone who doesn't follow you may not see your message."}
      </Text>
    </>
  );
}

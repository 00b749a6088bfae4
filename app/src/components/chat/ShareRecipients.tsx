import type { SharedItem } from '@social-commerce/domain/chat/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Loaded } from '@/components/lists/Loaded';
import { SearchPill } from '@/components/ui/SearchPill';
import { Text } from '@/components/ui/Text';
import { useSearchText } from '@/hooks/useSearchText';

import { ShareRecipientRow } from './ShareRecipientRow';
import { useRecipients } from './useRecipients';

const SHOWN = 5;

export function ShareRecipients({ item }: { item: SharedItem }): ReactElement {
  const { text, setText, q } = useSearchText();
  const { query, people } = useRecipients(q);
  return (
    <>
      <View className="px-4">
        <SearchPill label="Search people" value={text} onChangeText={setText} />
      </View>
      {people.length === 0 && (
        <Loaded query={query} banner={false}>
          {() => (
            <Text tone="secondary" className="px-4 py-6 text-center">
              {q ? 'Nobody has that name or handle.' : 'Search for someone to send this to.'}
            </Text>
          )}
        </Loaded>
      )}
      <View>
        {people.slice(0, SHOWN).map((person) => (
          <ShareRecipientRow key={person.id} person={person} item={item} />
        ))}
      </View>
      <Text variant="caption" tone="secondary" className="px-4 text-center">
        {"Someone who doesn't follow you may not see your message."}
      </Text>
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePeopleSearchInfiniteQuery } from '@/api/people';
import { PagedList } from '@/components/lists/PagedList';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { useMessageMember } from '@/hooks/useMessageMember';
import { useSearchText } from '@/hooks/useSearchText';
import { useMe } from '@/hooks/useSession';

export function NewMessageScreen(): ReactElement {
  const me = useMe();
  const { text, setText, q } = useSearchText();
  const [message] = useMessageMember({ replace: true });
  return (
    <Screen header={<Header title="New message" />}>
      <View className="px-4 py-3">
        <SearchPill label="Search people" value={text} onChangeText={setText} autoFocus />
      </View>
      <PagedList
        query={usePeopleSearchInfiniteQuery({ query: { q } })}
        filter={({ id }) => id !== me.id}
        renderItem={(person) => (
          <Row
            title={person.displayName}
            subtitle={`@${person.handle}`}
            leading={<Avatar name={person.displayName} uri={person.avatarUrl} />}
            onPress={() => message(person.id)}
          />
        )}
        empty={
          <EmptyState
            icon="person-search"
            title={q ? 'Nobody found' : 'Who is it for?'}
            message={q ? 'Check the spelling, or try their handle.' : 'Search by name or handle.'}
          />
        }
      />
    </Screen>
  );
}

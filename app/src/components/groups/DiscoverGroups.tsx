import type { GroupTopic } from '@social-commerce/domain/groups/schemas';
import { isGroupMember } from '@social-commerce/domain/groups/standing';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useGroupSearchInfiniteQuery } from '@/api/groups';
import { PagedList } from '@/components/lists/PagedList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchPill } from '@/components/ui/SearchPill';
import { Tag } from '@/components/ui/Tag';
import { useSearchText } from '@/hooks/useSearchText';

import { TOPIC_OPTIONS } from './groupLabels';
import { GroupRow } from './GroupRow';
import { JoinButton } from './JoinButton';

const FILTERS = [{ value: 'all' as const, label: 'All' }, ...TOPIC_OPTIONS];

export function DiscoverGroups(): ReactElement {
  const { text, setText, q } = useSearchText();
  const [filter, setFilter] = useState<GroupTopic | 'all'>('all');
  const topic = filter === 'all' ? undefined : filter;
  return (
    <>
      <View className="gap-2 pt-3">
        <SearchPill label="Search by name or topic" value={text} onChangeText={setText} className="mx-4" />
        <ChipGroup label="Topic" scrollable options={FILTERS} value={filter} onChange={setFilter} />
      </View>
      <PagedList
        query={useGroupSearchInfiniteQuery({ query: { q, topic } })}
        floatingButton
        renderItem={(group) => (
          <GroupRow
            key={group.id}
            group={group}
            trailing={
              isGroupMember(group) ? (
                <Tag label="Joined" icon="check" />
              ) : (
                <JoinButton group={group} size="sm" />
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon="search-off"
            title="No groups found"
            message={
              q || topic
                ? 'Try other words or another topic, or start this group yourself.'
                : 'Be the first to start one.'
            }
          />
        }
      />
    </>
  );
}

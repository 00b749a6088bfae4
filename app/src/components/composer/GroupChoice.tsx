import type { ReactElement } from 'react';

import { useOwnGroupsInfiniteQuery } from '@/api/groups';
import { Loaded } from '@/components/lists/Loaded';
import { itemsOf } from '@/components/lists/pages';
import { Button } from '@/components/ui/Button';
import { OptionCard } from '@/components/ui/OptionCard';
import { Text } from '@/components/ui/Text';

interface Props {
  value: string | null;
  onChange: (groupId: string | null) => void;
}

/** The places that a member can post to. */
export function GroupChoice({ value, onChange }: Props): ReactElement {
  const query = useOwnGroupsInfiniteQuery({ query: {} });
  return (
    <>
      <OptionCard
        title="Your profile"
        icon="person-outline"
        selected={value === null}
        onPress={() => onChange(null)}
      />
      <Loaded query={query} banner={false}>
        {(data) => {
          const groups = itemsOf(data);
          if (groups.length === 0)
            return (
              <Text variant="small" tone="secondary">
                Groups that you join will be listed here.
              </Text>
            );
          return groups.map((group) => (
            <OptionCard
              key={group.id}
              title={group.name}
              icon={group.privacy === 'private' ? 'lock-outline' : 'groups'}
              selected={value === group.id}
              onPress={() => onChange(group.id)}
            />
          ));
        }}
      </Loaded>
      {query.hasNextPage && (
        <Button
          label="More groups"
          variant="ghost"
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Group } from '@social-commerce/domain/groups/schemas';
import { isGroupMember, seesInside } from '@social-commerce/domain/groups/standing';
import { useState, type ReactElement } from 'react';

import { PostStream } from '@/components/posts/PostStream';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { TopTabs } from '@/components/ui/TopTabs';

import { GroupAbout } from './GroupAbout';
import { GroupIntro } from './GroupIntro';
import { GroupMembers } from './GroupMembers';

export function GroupPage({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const [tab, setTab] = useState<'posts' | 'members' | 'about'>('posts');
  if (!seesInside(group)) return <GroupAbout group={group} header={<GroupIntro group={group} />} />;

  const tabs = [
    { value: 'posts', label: 'Posts' },
    { value: 'members', label: group.requestCount > 0 ? `Members (${group.requestCount} new)` : 'Members' },
    { value: 'about', label: 'About' },
  ] as const;
  const header = (
    <>
      <GroupIntro group={group} />
      <TopTabs tabs={tabs} value={tab} onChange={setTab} scrollable />
    </>
  );
  if (tab === 'about') return <GroupAbout group={group} header={header} />;
  if (tab === 'members') return <GroupMembers group={group} header={header} />;

  const isMember = isGroupMember(group);
  return (
    <>
      <PostStream
        source={{ groupId: group.id }}
        header={header}
        floatingButton={isMember}
        empty={
          <EmptyState
            icon="forum"
            title="No posts yet"
            message={
              isMember
                ? 'Start the conversation with a question or some news.'
                : 'Join the group to post in it.'
            }
          />
        }
      />
      {isMember && (
        <Fab
          label="Post in this group"
          icon="edit"
          onPress={() => navigation.navigate('Composer', { groupId: group.id })}
        />
      )}
    </>
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import type { Visibility } from '@social-commerce/domain/posts/schemas';
import { useState, type ReactElement } from 'react';

import { useGroupQuery, useOwnGroupsInfiniteQuery } from '@/api/groups';
import { itemsOf } from '@/components/lists/pages';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { useMe } from '@/hooks/useSession';

import { GroupChoice } from './GroupChoice';
import type { PostValues } from './usePostForm';

const VISIBILITIES = [
  { value: 'public', label: 'Public', icon: 'public' },
  { value: 'followers', label: 'Followers', icon: 'people-outline' },
] as const;

function whoSees(visibility: Visibility, inGroup: boolean, commentsLimited: boolean): string {
  const circle = inGroup ? "your followers and the group's members" : 'your followers';
  if (visibility === 'followers') return `Only ${circle} can see it.`;
  return commentsLimited ? `Anyone can see it, and only ${circle} can comment.` : 'Anyone can see it.';
}

/** Where a post goes, and who sees it there. */
export function AudienceFields({ form }: { form: SchemaForm<PostValues> }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const { approveFollowers } = useMe();
  const { groupId, visibility } = form.values;
  // Offline, either of these may be the one that is cached.
  const joined = itemsOf(useOwnGroupsInfiniteQuery({ query: {} }).currentData);
  const opened = useGroupQuery(groupId ? { params: { id: groupId } } : skipToken).currentData;
  const group = joined.find(({ id }) => id === groupId) ?? opened;

  return (
    <>
      <FieldFrame label="Post to">
        <Row
          title={groupId ? (group?.name ?? 'A group') : 'Your profile'}
          icon={groupId ? 'groups' : 'person-outline'}
          onPress={() => setChoosing(true)}
          className="rounded-lg border border-outline bg-field px-3"
        />
      </FieldFrame>
      {group?.privacy === 'private' ? (
        <Notice icon="lock-outline" message="This group is private, so only its members can see the post." />
      ) : (
        <FieldFrame label="Visibility" hint={whoSees(visibility, groupId !== null, approveFollowers)}>
          <ChipGroup
            label="Visibility"
            options={VISIBILITIES}
            value={visibility}
            onChange={(next) => form.set('visibility', next)}
          />
        </FieldFrame>
      )}
      <Sheet open={choosing} onClose={() => setChoosing(false)} title="Post to" className="gap-2">
        <GroupChoice
          value={groupId}
          onChange={(next) => {
            form.set('groupId', next);
            setChoosing(false);
          }}
        />
      </Sheet>
    </>
  );
}

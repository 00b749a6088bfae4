import { groupEndpoints } from '@social-commerce/domain/groups/endpoints';
import { postEndpoints } from '@social-commerce/domain/posts/endpoints';
import type { NewPost } from '@social-commerce/domain/posts/schemas';
import { reelEndpoints } from '@social-commerce/domain/reels/endpoints';

import type { Member } from './member';
import { startGroup } from './people';
import { makeVideo } from './video';

export function publish(author: Member, text: string, more: Partial<NewPost> = {}) {
  return author.call(postEndpoints.create, { body: { text, ...more } });
}

export async function publishReel(author: Member, caption = '', background?: string) {
  const { url } = await author.upload(await makeVideo({ background }), 'video');
  return author.call(reelEndpoints.create, { body: { videoUrl: url, caption } });
}

/** A group that `members` have already joined. */
export async function groupOf(admin: Member, privacy: 'public' | 'private', members: Member[] = []) {
  const group = await startGroup(admin, { name: 'Oistins gardeners', privacy });
  const params = { id: group.id };
  for (const member of members) {
    await member.call(groupEndpoints.join, { params });
    if (privacy === 'private')
      await admin.call(groupEndpoints.approve, { params: { ...params, userId: member.id } });
  }
  return group;
}

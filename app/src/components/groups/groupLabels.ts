import { groupTopicSchema, type Group, type GroupTopic } from '@social-commerce/domain/groups/schemas';

import type { IconName } from '@/components/ui/Icon';
import { plural } from '@/lib/plural';

export const TOPICS: Record<GroupTopic, { label: string; icon: IconName }> = {
  culture: { label: 'Culture', icon: 'theater-comedy' },
  sports: { label: 'Sports', icon: 'sports-cricket' },
  community: { label: 'Community', icon: 'volunteer-activism' },
  tourism: { label: 'Tourism', icon: 'beach-access' },
  business: { label: 'Business', icon: 'work-outline' },
  education: { label: 'Education', icon: 'school' },
  other: { label: 'Other', icon: 'interests' },
};

export const TOPIC_OPTIONS = groupTopicSchema.options.map((value) => ({ value, ...TOPICS[value] }));

export const PRIVACIES: Record<Group['privacy'], { title: string; description: string; icon: IconName }> = {
  public: {
    title: 'Public',
    description: 'Anyone can join, and see its members and public posts.',
    icon: 'public',
  },
  private: {
    title: 'Private',
    description: 'Anyone can find it and ask to join. Only members see its posts and members.',
    icon: 'lock-outline',
  },
};

export function groupFacts({ privacy, topic, memberCount }: Group): string {
  return [PRIVACIES[privacy].title, TOPICS[topic].label, plural(memberCount, 'member')].join(' · ');
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { serverNow } from '@/api/serverClock';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { formatAgo } from '@/lib/dates';
import { Tappable } from '@/platform/Tappable';

interface Props {
  author: MemberSummary;
  createdAt: string;
  /** Follows the date, such as who can see it. */
  note?: string;
  avatarSize?: number;
  /** Secondary text is too faint over a video. */
  overVideo?: boolean;
}

/** Who wrote something, and when. It opens their profile. */
export function Byline({ author, createdAt, note, avatarSize = 40, overVideo = false }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Tappable
      role="button"
      onPress={() => navigation.dispatch(StackActions.push('Profile', { id: author.id }))}
      className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-70"
    >
      <Avatar name={author.displayName} uri={author.avatarUrl} size={avatarSize} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="caption" tone={overVideo ? 'white' : 'secondary'} numberOfLines={2}>
          {[`@${author.handle}`, formatAgo(createdAt, serverNow()), note].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Tappable>
  );
}

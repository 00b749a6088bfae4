import { useNavigation } from '@react-navigation/native';
import type { Thread } from '@social-commerce/domain/chat/schemas';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { serverNow } from '@/api/serverClock';
import { Avatar } from '@/components/ui/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useMe } from '@/hooks/useSession';
import { formatAgo } from '@/lib/dates';
import { Tappable } from '@/platform/Tappable';
import { useAppSelector } from '@/redux/hooks';

import { threadPreview } from './threadPreview';

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const { peer, order } = thread;
  const unread = thread.unread[useMe().id] ?? 0;
  const preview = useAppSelector((state) => threadPreview(thread, state.chat));
  const when = formatAgo(thread.lastMessageAt, serverNow());
  const about = order && `${order.role === 'buyer' ? 'Buying' : 'Selling'} · ${order.title}`;
  return (
    <Tappable
      role="button"
      aria-label={[peer.displayName, about, unread > 0 && `${unread} unread`, preview, when]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Chat', { id: thread.id })}
      className="flex-row gap-3 px-4 py-3 active:opacity-60"
    >
      <Avatar name={peer.displayName} uri={peer.avatarUrl} />
      <View className="flex-1 gap-0.5">
        <View className={cramped ? undefined : 'flex-row items-center gap-2'}>
          <Text variant="strong" numberOfLines={1} className="shrink grow">
            {peer.displayName}
          </Text>
          <Text variant="caption" tone={unread > 0 ? 'accent' : 'secondary'}>
            {when}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="small"
            tone={unread > 0 ? 'primary' : 'secondary'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          <CountBadge count={unread} />
        </View>
        {order && (
          <View className="mt-1 flex-row items-center gap-2 rounded-lg border border-divider bg-card p-1 pr-2">
            <Picture uri={order.photoUrl && thumbnailUrl(order.photoUrl)} className="h-8 w-8 rounded-md" />
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {about}
            </Text>
            <Text variant="caption" tone="secondary" className="capitalize">
              {order.status}
            </Text>
          </View>
        )}
      </View>
    </Tappable>
  );
}

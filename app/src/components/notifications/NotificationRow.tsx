import type { MemberNotification } from '@social-commerce/domain/notifications/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { serverNow } from '@/api/serverClock';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { classes } from '@/lib/classes';
import { formatAgo } from '@/lib/dates';
import { Tappable } from '@/platform/Tappable';

import { KIND_LOOKS } from './notificationKinds';

interface Props {
  notification: MemberNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: Props): ReactElement {
  const { kind, title, body, actor, read, createdAt } = notification;
  const { icon, section } = KIND_LOOKS[kind];
  const when = formatAgo(createdAt, serverNow());
  return (
    <Tappable
      role="button"
      aria-label={[!read && 'Unread', title, body, when].filter(Boolean).join(', ')}
      onPress={onPress}
      className={classes(
        'flex-row gap-3 border-b border-divider px-4 py-3 active:opacity-60',
        !read && 'bg-accent-soft',
      )}
    >
      {actor && section === 'People' ? (
        <Avatar name={actor.displayName} uri={actor.avatarUrl} size={40} />
      ) : (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-chip">
          <Icon name={icon} size={20} color="accent" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {body ? <Text variant="small">{body}</Text> : null}
        <Text variant="caption" tone="secondary">
          {when}
        </Text>
      </View>
      {!read && <View className="mt-2 h-2.5 w-2.5 rounded-full bg-accent" />}
    </Tappable>
  );
}

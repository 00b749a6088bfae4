import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Tappable } from '@/platform/Tappable';
import type { TabName, TabRoute } from './types';

const ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Groups: 'groups',
  Reels: 'smart-display',
  Market: 'storefront',
  Inbox: 'chat-bubble',
};

interface Props extends Pick<TabRoute, 'useUnreadCount'> {
  name: TabName;
  selected: boolean;
  onOpen: (name: TabName) => void;
}

const nothingUnread = (): number => 0;

export const TabBarItem = memo(function TabBarItem({
  name,
  selected,
  onOpen,
  useUnreadCount = nothingUnread,
}: Props): ReactElement {
  const unread = useUnreadCount();
  const tone = selected ? 'accent' : 'secondary';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={unread > 0 ? `${name}, ${unread} unread` : name}
      onPress={() => onOpen(name)}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1 active:opacity-60"
    >
      <View className="w-14 items-center">
        <Icon name={ICONS[name]} color={tone} />
        <CountBadge count={unread} className="absolute -top-1 right-1" />
      </View>
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className={selected ? 'font-bold' : undefined}
      >
        {name}
      </Text>
    </Tappable>
  );
});

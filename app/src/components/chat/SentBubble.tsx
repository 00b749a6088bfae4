import type { MemberSummary } from '@social-commerce/domain/accounts/schemas';
import type { Message } from '@social-commerce/domain/chat/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { serverNow } from '@/api/serverClock';
import { HiddenTag } from '@/components/reports/HiddenTag';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useReport } from '@/hooks/useReport';
import { classes } from '@/lib/classes';
import { formatClock, formatDay } from '@/lib/dates';

import { ChatPhoto } from './ChatPhoto';
import { SharedItemCard } from './SharedItemCard';
import { TextBubble } from './TextBubble';

/** One member's messages within this time share a timestamp. */
const RUN_MS = 5 * 60_000;

interface Props {
  message: Message;
  earlier?: Message;
  later?: Message;
  peer: MemberSummary;
}

export function SentBubble({ message, earlier, later, peer }: Props): ReactElement {
  const report = useReport();
  const own = message.senderId !== peer.id;
  const day = formatDay(message.createdAt);
  const startsDay = !earlier || formatDay(earlier.createdAt) !== day;
  const endsRun =
    later?.senderId !== message.senderId ||
    Date.parse(later.createdAt) - Date.parse(message.createdAt) > RUN_MS;
  return (
    <View className="px-4">
      {startsDay && (
        <Text variant="caption" tone="secondary" className="py-3 text-center font-semibold">
          {day === formatDay(serverNow()) ? 'Today' : day}
        </Text>
      )}
      <View
        role="group"
        aria-label={own ? 'From you' : `From ${peer.displayName}`}
        className={classes('gap-1 pt-1', own ? 'items-end' : 'items-start', endsRun && later && 'pb-2')}
      >
        <View className="w-full">
          <View className={classes('gap-1', own ? 'items-end' : 'min-h-11 items-start justify-center')}>
            {message.shared && <SharedItemCard shared={message.shared} />}
            {message.imageUrl && <ChatPhoto url={message.imageUrl} />}
            {message.text && <TextBubble text={message.text} own={own} />}
          </View>
          {!own && (
            <View className="absolute -right-3 top-0">
              <IconButton
                quiet
                icon="outlined-flag"
                label="Report message"
                color="secondary"
                onPress={() => report({ targetType: 'message', targetId: message.id })}
              />
            </View>
          )}
        </View>
        {message.underReview && (
          <View>
            <HiddenTag id={message.id} />
          </View>
        )}
        {endsRun && (
          <Text variant="caption" tone="secondary" className="px-1">
            {`${own && !later ? 'Sent · ' : ''}${formatClock(message.createdAt)}`}
          </Text>
        )}
      </View>
    </View>
  );
}

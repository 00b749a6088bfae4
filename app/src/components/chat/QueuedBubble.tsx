import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoPreview } from '@/components/media/PhotoPreview';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';
import { dequeueMessage } from '@/realtime/outbox';
import { messageRetried, type QueuedMessage } from '@/redux/chatSlice';
import { useAppDispatch } from '@/redux/hooks';

import { TextBubble } from './TextBubble';

export function QueuedBubble({ message }: { message: QueuedMessage }): ReactElement {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { clientId, text, photo, shared, problem } = message;
  return (
    <View className="items-end gap-1 px-4 pt-1">
      {shared && (
        <View className="rounded-xl border border-divider bg-card px-3 py-2">
          <Text variant="small" tone="secondary">{`Shared ${shared.type}`}</Text>
        </View>
      )}
      {photo && <PhotoPreview photo={photo} className="h-52 w-52 rounded-2xl" />}
      {text ? <TextBubble text={text} own /> : null}
      {problem ? (
        <>
          <Text
            role="alert"
            variant="caption"
            tone="danger"
            className="text-right"
          >{`Not sent. ${problem}`}</Text>
          <View className="flex-row gap-2">
            <Button label="Delete" variant="ghost" size="sm" onPress={() => dequeueMessage(clientId)} />
            <Button
              label="Retry"
              variant="secondary"
              size="sm"
              onPress={() => dispatch(messageRetried(clientId))}
            />
          </View>
        </>
      ) : (
        <View className="flex-row items-center gap-1 px-1">
          <Icon name="schedule" size={14} color="secondary" />
          <Text variant="caption" tone="secondary">
            {online ? 'Sending' : 'Queued'}
          </Text>
        </View>
      )}
    </View>
  );
}

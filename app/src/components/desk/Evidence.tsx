import type { Content } from '@social-commerce/domain/moderation/schemas';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { mediaUri } from '@/api/address';
import { ChatPhoto } from '@/components/chat/ChatPhoto';
import { LoopingVideo } from '@/components/reels/LoopingVideo';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

/** A member's words and pictures, uncut. A video waits to be asked for. */
export function Evidence({ title, text, imageUrls = [], videoUrl }: Partial<Content>): ReactElement {
  const [watching, setWatching] = useState(false);
  return (
    <View className="gap-2">
      {title ? <Text variant="strong">{title}</Text> : null}
      {text ? <Text selectable>{text}</Text> : null}
      {imageUrls.length > 0 && !watching && (
        <ScrollView horizontal contentContainerClassName="gap-2">
          {imageUrls.map((url, index) => (
            <ChatPhoto key={index} url={url} />
          ))}
        </ScrollView>
      )}
      {videoUrl && watching && (
        <View className="h-96 overflow-hidden rounded-xl bg-black">
          <LoopingVideo uri={mediaUri(videoUrl)} />
        </View>
      )}
      {videoUrl && (
        <Button
          label={watching ? 'Close video' : 'Watch video'}
          variant="secondary"
          onPress={() => setWatching(!watching)}
        />
      )}
    </View>
  );
}

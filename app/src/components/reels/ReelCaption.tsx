import type { Reel } from '@social-commerce/domain/reels/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Byline } from '@/components/posts/Byline';
import { HiddenNotice } from '@/components/reports/HiddenNotice';
import { Text } from '@/components/ui/Text';
import { Tappable } from '@/platform/Tappable';

export function ReelCaption({ reel }: { reel: Reel }): ReactElement {
  const [whole, setWhole] = useState(false);
  return (
    <View className="flex-1 gap-1 rounded-xl bg-black/60 px-3 py-2">
      <View className="flex-row">
        <Byline author={reel.author} createdAt={reel.createdAt} avatarSize={32} overVideo />
      </View>
      {reel.hidden && <HiddenNotice id={reel.id} />}
      {reel.caption ? (
        <Tappable
          role="button"
          aria-expanded={whole}
          hitSlop={12}
          onPress={() => setWhole(!whole)}
          className="pb-1"
        >
          <Text variant="small" tone="white" numberOfLines={whole ? 14 : 2}>
            {reel.caption}
          </Text>
        </Tappable>
      ) : null}
    </View>
  );
}

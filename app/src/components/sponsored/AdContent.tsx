import type { Preview } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCountdown } from '@/components/auctions/countdown';
import { PhotoMosaic } from '@/components/posts/PhotoMosaic';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';

import { AdListing } from './AdListing';

/** `low` sets a listing's photo beside its text. `whole` cuts no text short, for a moderator. */
export type AdSize = 'low' | 'usual' | 'whole';

const USUAL_LINES = 4;

export function AdContent({ preview, size }: { preview: Preview; size: AdSize }): ReactElement {
  const lines = size === 'whole' ? undefined : USUAL_LINES;
  switch (preview.type) {
    case 'listing':
      return <AdListing listing={preview.listing} low={size === 'low'} />;
    case 'post':
      return (
        <>
          {preview.text ? <Text numberOfLines={lines}>{preview.text}</Text> : null}
          {preview.mediaUrls.length > 0 && <PhotoMosaic urls={preview.mediaUrls} />}
        </>
      );
    case 'reel':
      return (
        <>
          {preview.caption ? <Text numberOfLines={lines}>{preview.caption}</Text> : null}
          <Picture uri={preview.thumbUrl} fallbackIcon="movie" className="aspect-square w-full rounded-lg">
            <View className="absolute h-16 w-16 items-center justify-center rounded-full bg-black">
              <Icon name="play-arrow" size={40} color="white" />
            </View>
            <Tag
              tone="overlay"
              label={`Reel · ${formatCountdown(preview.durationSec)}`}
              className="absolute left-2 top-2"
            />
          </Picture>
        </>
      );
    case 'store':
      return (
        <View className="flex-row items-center gap-3">
          <Picture uri={preview.logoUrl} fallbackIcon="storefront" className="h-20 w-20 rounded-xl" />
          <View className="flex-1 gap-0.5">
            <Text variant="subheading">{preview.name}</Text>
            {preview.description ? (
              <Text variant="small" tone="secondary" numberOfLines={lines}>
                {preview.description}
              </Text>
            ) : null}
          </View>
        </View>
      );
  }
}

import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Picture';

/** One to four photos in a frame of fixed shape, so that a list never jumps as they load. */
export function PhotoMosaic({ urls }: { urls: string[] }): ReactElement {
  const photos = urls.map((url, index) => (
    <Picture
      key={index}
      uri={urls.length === 4 ? thumbnailUrl(url) : url}
      label={`Photo ${index + 1} of ${urls.length}`}
      className="flex-1"
    />
  ));
  const columns =
    photos.length === 4
      ? [
          [photos[0], photos[2]],
          [photos[1], photos[3]],
        ]
      : [photos.slice(0, 1), photos.slice(1)];
  return (
    <View className="aspect-[4/3] w-full flex-row gap-0.5 overflow-hidden rounded-lg">
      {columns
        .filter((column) => column.length > 0)
        .map((column, index) => (
          <View key={index} className="flex-1 gap-0.5">
            {column}
          </View>
        ))}
    </View>
  );
}

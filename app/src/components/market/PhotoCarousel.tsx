import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Tag } from '@/components/ui/Tag';
import { useColumnWidth } from '@/hooks/useColumnWidth';

// Short enough that the price and the countdown show without scrolling.
const HEIGHT_TO_WIDTH = 3 / 4;
// An upright drag scrolls the page rather than the photos.
const SWIPE_THRESHOLD = 10;

export function PhotoCarousel({ urls, title }: { urls: string[]; title: string }): ReactElement {
  const width = useColumnWidth();
  const size = { width, height: width * HEIGHT_TO_WIDTH };
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(0);

  if (urls.length < 2) return <Picture uri={urls[0]} label={title} fit="contain" style={size} />;
  return (
    <View>
      <Carousel
        ref={carousel}
        data={urls}
        loop={false}
        style={size}
        onSnapToItem={setShown}
        onConfigurePanGesture={(pan) => {
          pan.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
          pan.config.touchAction = 'pan-y';
        }}
        renderItem={({ item, index }) => (
          <Picture uri={item} label={`${title}, photo ${index + 1}`} fit="contain" style={size} />
        )}
      />
      {shown > 0 && (
        <View className="absolute left-2 top-1/2 -mt-6">
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            variant="overlay"
            onPress={() => carousel.current?.prev()}
          />
        </View>
      )}
      {shown < urls.length - 1 && (
        <View className="absolute right-2 top-1/2 -mt-6">
          <IconButton
            icon="chevron-right"
            label="Next photo"
            variant="overlay"
            onPress={() => carousel.current?.next()}
          />
        </View>
      )}
      <View className="absolute bottom-3 right-4">
        <Tag tone="overlay" label={`${shown + 1} / ${urls.length}`} />
      </View>
    </View>
  );
}

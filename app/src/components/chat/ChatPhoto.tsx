import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/platform/Tappable';

export function ChatPhoto({ url }: { url: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const { height } = useWindowDimensions();
  return (
    <>
      <Tappable
        role="button"
        aria-label="Open photo"
        onPress={() => setOpen(true)}
        className="active:opacity-70"
      >
        <Picture uri={thumbnailUrl(url)} className="h-52 w-52 rounded-2xl" />
      </Tappable>
      <Sheet open={open} onClose={() => setOpen(false)} title="Photo" className="px-0">
        <Picture
          uri={url}
          label="The whole photo"
          fit="contain"
          className="bg-black"
          style={{ height: height * 0.7 }}
        />
      </Sheet>
    </>
  );
}

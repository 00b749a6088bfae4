import { useEffect, useState, type ReactElement } from 'react';

import { discardClip, type Clip } from '@/components/reels/clip';
import { ClipCapture } from '@/components/reels/ClipCapture';
import { ClipReview } from '@/components/reels/ClipReview';

export function ReelEditorScreen(): ReactElement {
  const [clip, setClip] = useState<Clip>();
  const [caption, setCaption] = useState('');

  useEffect(() => (clip ? (): void => discardClip(clip) : undefined), [clip]);

  function retake(typed: string): void {
    setCaption(typed);
    setClip(undefined);
  }

  return clip ? (
    <ClipReview clip={clip} caption={caption} onRetake={retake} />
  ) : (
    <ClipCapture onClip={setClip} />
  );
}

import { useState, type ReactElement } from 'react';

import { useReelQuery } from '@/api/reels';
import { Loaded } from '@/components/lists/Loaded';
import { DarkScreen } from '@/components/reels/DarkScreen';
import { ReelView } from '@/components/reels/ReelView';
import { Header } from '@/components/ui/Header';
import { Skeleton } from '@/components/ui/Skeleton';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '@/navigation/types';

export function ReelScreen({ route }: ScreenProps<'Reel'>): ReactElement {
  const goBack = useGoBack();
  const [muted, setMuted] = useState(false);
  const query = useReelQuery({ params: { id: route.params.id } });
  return (
    <DarkScreen header={<Header title="Reel" />}>
      <Loaded query={query} skeleton={<Skeleton shape="detail" />}>
        {(reel) => (
          <ReelView key={reel.id} reel={reel} inView muted={muted} onMute={setMuted} onRemoved={goBack} />
        )}
      </Loaded>
    </DarkScreen>
  );
}

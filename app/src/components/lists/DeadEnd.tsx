import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useBrowseMarket } from '@/hooks/useBrowseMarket';
import { useSignedIn, useSuspended } from '@/hooks/useSession';

/** Stands for something that can't be shown, and leads on: who came by a link has nothing to go back to. */
export function DeadEnd(props: Omit<ComponentProps<typeof EmptyState>, 'action'>): ReactElement {
  const browse = useBrowseMarket();
  const signedIn = useSignedIn();
  const suspended = useSuspended();
  return <EmptyState {...props} action={signedIn && !suspended ? browse : undefined} />;
}

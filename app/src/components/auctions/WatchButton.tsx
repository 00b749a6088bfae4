import type { ReactElement } from 'react';

import {
  useAuctionInvolvementQuery,
  useUnwatchAuctionMutation,
  useWatchAuctionMutation,
} from '@/api/watchlist';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';

export function WatchButton({ listingId }: { listingId: string }): ReactElement {
  const request = { params: { id: listingId } };
  const online = useOnline();
  const watching = useAuctionInvolvementQuery(request).currentData?.watching ?? false;
  const [watch] = useAction(useWatchAuctionMutation(), { success: 'Added to your watchlist' });
  const [unwatch] = useAction(useUnwatchAuctionMutation(), { success: 'Taken off your watchlist' });
  return (
    <IconButton
      variant="filled"
      icon={watching ? 'star' : 'star-border'}
      color={watching ? 'accent' : 'primary'}
      label={watching ? 'Stop watching' : 'Watch'}
      disabled={!online}
      onPress={() => void (watching ? unwatch : watch)(request)}
    />
  );
}

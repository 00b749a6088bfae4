import type { Listing } from '@social-commerce/domain/listings/schemas';
import { useState, type ReactElement } from 'react';
import { useListingQuery } from '@/api/listings';
import { DeadEnd } from '@/components/lists/DeadEnd';
import { LoadFailure } from '@/components/lists/LoadFailure';
import { showableData } from '@/components/lists/queryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMe } from '@/hooks/useSession';

interface Props {
  id: string;
  /** Shown while the listing loads, or fails to. */
  header: ReactElement;
  /** Draws the whole screen. */
  children: (listing: Listing) => ReactElement;
}

export function WithOwnListing({ id, header, children }: Props): ReactElement {
  const me = useMe();
  const query = useListingQuery({ params: { id } });
  // A form takes its values once, so it waits for the server's word rather than starting from the cache.
  const [openedAt] = useState(Date.now);
  const [answered, setAnswered] = useState(false);
  if (!answered && (query.isError || (query.fulfilledTimeStamp ?? 0) >= openedAt)) setAnswered(true);
  const listing = answered ? showableData(query) : undefined;

  if (listing?.seller.id === me.id) return children(listing);
  return (
    <Screen header={header}>
      {listing && (
        <DeadEnd
          icon="lock-outline"
          title="Not your listing"
          message="Only its seller can edit or copy it."
        />
      )}
      {!listing &&
        (query.isError ? <LoadFailure error={query.error} onRetry={query.refetch} /> : <Skeleton />)}
    </Screen>
  );
}

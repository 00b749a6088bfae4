import type { Listing } from '@social-commerce/domain/listings/schemas';
import { useState, type ReactElement } from 'react';
import { ShareSheet } from '@/components/chat/ShareSheet';
import { ReportButton } from '@/components/reports/ReportButton';
import { OwnListingMenu } from '@/components/stores/OwnListingMenu';
import { IconButton } from '@/components/ui/IconButton';
import { useGoBack } from '@/hooks/useGoBack';
import { useMe } from '@/hooks/useSession';

/** The buttons in the listing screen's header. */
export function ListingActions({ listing }: { listing: Listing }): ReactElement {
  const isOwn = useMe().id === listing.seller.id;
  const goBack = useGoBack();
  const [sheet, setSheet] = useState<'share' | 'manage'>();
  const close = (): void => setSheet(undefined);

  return (
    <>
      <IconButton icon="share" label="Share" onPress={() => setSheet('share')} />
      <ShareSheet item={{ type: 'listing', id: listing.id }} open={sheet === 'share'} onClose={close} />
      {!isOwn && <ReportButton targetType="listing" targetId={listing.id} />}
      {isOwn && (
        <>
          <IconButton icon="more-vert" label="More" onPress={() => setSheet('manage')} />
          <OwnListingMenu listing={listing} open={sheet === 'manage'} onClose={close} onRemoved={goBack} />
        </>
      )}
    </>
  );
}

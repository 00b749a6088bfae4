import { mayCancel } from '@social-commerce/domain/auctions/limits';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { useState, type ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useAtServerTime } from '@/hooks/useSecondsLeft';

import { CancelAuctionForm } from './CancelAuctionForm';
import { NoteForm } from './NoteForm';

export function SellerTools({ auction }: { auction: AuctionListing }): ReactElement {
  const [sheet, setSheet] = useState<'note' | 'cancel'>();
  const close = (): void => setSheet(undefined);
  const cancellable = useAtServerTime((nowMs) =>
    mayCancel(auction.bidCount, Date.parse(auction.auctionEndsAt) - nowMs),
  );
  const hasBids = auction.bidCount > 0;
  return (
    <>
      <Section flush>
        <Row
          icon="edit-note"
          title="Add a note"
          subtitle={
            hasBids ? 'Bids have fixed the terms. You can still add notes and photos.' : 'Shown with its date'
          }
          onPress={() => setSheet('note')}
        />
        {cancellable ? (
          <Row
            icon="cancel"
            title="Cancel auction"
            subtitle={hasBids ? 'Possible until 12 hours before the end' : undefined}
            destructive
            onPress={() => setSheet('cancel')}
          />
        ) : (
          <Row
            icon="lock-outline"
            title="It will sell"
            subtitle="An auction with bids can't be cancelled in its last 12 hours."
          />
        )}
      </Section>
      <Sheet open={sheet === 'note'} onClose={close} title="Add a note">
        <NoteForm listingId={auction.id} onDone={close} />
      </Sheet>
      <Sheet open={sheet === 'cancel'} onClose={close} title="Cancel this auction?">
        <CancelAuctionForm auction={auction} onDone={close} />
      </Sheet>
    </>
  );
}

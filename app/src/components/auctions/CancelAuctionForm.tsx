import { auctionEndpoints } from '@social-commerce/domain/auctions/endpoints';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';

import { useCancelAuctionMutation } from '@/api/auctions';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { plural } from '@/lib/plural';

const USUAL_REASONS = ['It was damaged', 'It was lost', 'The listing had a mistake'].map((value) => ({
  value,
  label: value,
}));

export function CancelAuctionForm({
  auction,
  onDone,
}: {
  auction: AuctionListing;
  onDone: () => void;
}): ReactElement {
  const [cancel] = useCancelAuctionMutation();
  const form = useSchemaForm({
    schema: auctionEndpoints.cancel.body,
    initialValues: { reason: '' },
    async onSubmit(body): Promise<void> {
      await cancel({ params: { id: auction.id }, body }).unwrap();
      onDone();
    },
  });
  return (
    <>
      <Text tone="secondary">
        {auction.bidCount === 0
          ? 'It ends now, unsold. You can relist it later.'
          : `It ends now and drops ${plural(auction.bidCount, 'bid')}. Everyone who bid is told your reason.`}
      </Text>
      <ChipGroup
        label="Usual reasons"
        options={USUAL_REASONS}
        value={form.values.reason}
        onChange={(reason) => form.set('reason', reason)}
      />
      <FormText form={form} name="reason" label="Reason" hint="Shown on the listing." />
      <FormNotice form={form} />
      <Button label="Cancel auction" variant="danger" onPress={form.submit} loading={form.submitting} />
      <Button label="Keep it running" variant="ghost" onPress={onDone} />
    </>
  );
}

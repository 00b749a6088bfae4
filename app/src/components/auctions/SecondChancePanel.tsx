import { useNavigation } from '@react-navigation/native';
import type { SecondChanceOptions } from '@social-commerce/domain/auctions/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import type { ReactElement } from 'react';

import { useOfferSecondChanceMutation, useSecondChanceOptionsQuery } from '@/api/auctions';
import { useListingQuery } from '@/api/listings';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useOnline } from '@/hooks/useOnline';
import { useMe } from '@/hooks/useSession';

import { describeOffer } from './secondChance';

/** Draws nothing unless the seller can offer a second chance, or one concerns the member. */
export function SecondChancePanel({ listingId }: { listingId: string }): ReactElement {
  const params = { id: listingId };
  const navigation = useNavigation();
  const me = useMe();
  const confirm = useConfirm();
  const online = useOnline();
  const { offer, next } = useSecondChanceOptionsQuery({ params }).currentData ?? {};
  const currency = useListingQuery({ params }, { skip: !next }).currentData?.currency;
  const [send, sending] = useAction(useOfferSecondChanceMutation(), { success: 'Second chance offered' });

  async function offerTo({ bidder }: NonNullable<SecondChanceOptions['next']>, price: string): Promise<void> {
    const sure = await confirm({
      title: `Offer it for ${price}?`,
      message: `${bidder.displayName} gets 24 hours to accept. Keep the lot for them until then.`,
      confirmLabel: 'Send offer',
    });
    // The id names the bidder, who is offered a lot only once, so a repeat can't reach the one after.
    if (sure) await send({ params, body: { clientId: bidder.id } });
  }

  const toMe = offer?.bidder.id === me.id;
  return (
    <>
      {offer && offer.status !== 'accepted' && (
        <Notice
          title="Second chance"
          {...describeOffer(offer, toMe)}
          action={
            toMe && offer.status === 'open'
              ? {
                  label: 'See the offer',
                  onPress: () => navigation.navigate('SecondChance', { id: offer.id }, { pop: true }),
                }
              : undefined
          }
        />
      )}
      {next && currency && (
        <Section
          title="Second chance"
          description="The price is what the bids would have reached without the buyer who fell through."
        >
          <Row
            className="px-0"
            leading={<Avatar name={next.bidder.displayName} uri={next.bidder.avatarUrl} />}
            title={next.bidder.displayName}
            subtitle={`Next bidder · ${formatMoney(next.price, currency)}`}
          />
          <Button
            label="Offer a second chance"
            loading={sending}
            disabled={!online}
            onPress={() => void offerTo(next, formatMoney(next.price, currency))}
          />
        </Section>
      )}
    </>
  );
}

import type { Listing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';
import { useMe } from '@/hooks/useSession';
import { classes } from '@/lib/classes';

import { OFFER_WORDS, offerOf, type Offer } from './offer';
import { OrderSheet } from './OrderSheet';

interface Props {
  listing: Listing;
  className?: string;
}

/** A listing's Order, Offer trade, Request or Buy now button, with its sheet. */
export function OrderAction({ listing, className }: Props): ReactElement | null {
  const me = useMe();
  const current = offerOf(listing, me.abilities.useDelivery, useOnline());
  const [opened, setOpened] = useState<Offer>();
  // A first bid takes buy now away. An open sheet says so, where vanishing would look like a purchase.
  const offer = current ?? (opened && { ...opened, obstacle: 'Someone has bid, so buy now is gone.' });
  if (!offer || listing.seller.id === me.id) return null;

  const { action, icon } = OFFER_WORDS[listing.type];
  const isAuction = listing.type === 'auction';
  return (
    <View className={classes('gap-1', className)}>
      <Button
        label={isAuction ? `${action} for ${formatMoney(offer.unitPrice, listing.currency)}` : action}
        icon={icon}
        variant={isAuction ? 'outline' : 'primary'}
        disabled={offer.obstacle !== undefined}
        onPress={() => setOpened(offer)}
      />
      {offer.obstacle ? (
        <Text variant="caption" tone="secondary" className="text-center">
          {offer.obstacle}
        </Text>
      ) : null}
      <OrderSheet
        key={listing.id}
        listing={listing}
        offer={offer}
        open={opened !== undefined}
        onClose={() => setOpened(undefined)}
      />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { thumbnailUrl } from '@social-commerce/domain/media/schemas';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import { formatMoney, toAmount, toCents } from '@social-commerce/domain/money/amount';
import { MAX_NOTE_LENGTH, newOrderSchema } from '@social-commerce/domain/orders/schemas';
import { defaultDelivery, PICKUP_ONLY_MESSAGE } from '@social-commerce/domain/orders/terms';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePlaceOrderMutation } from '@/api/orders';
import { FormNotice } from '@/components/forms/FormNotice';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useThinkAgain } from '@/hooks/useThinkAgain';
import { useToast } from '@/hooks/useToast';

import { withoutUnusedAddress, withTerms } from './deliveryForm';
import { DeliveryPicker } from './DeliveryPicker';
import { OFFER_WORDS, type Offer } from './offer';
import { SETTLED_AT_HANDOVER } from './orderWords';

interface Props {
  listing: Listing;
  offer: Offer;
  open: boolean;
  onClose: () => void;
}

/** The form lives outside the sheet, so closing it loses nothing and a retry keeps its `clientId`. */
export function OrderSheet({ listing, offer, open, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const thinkAgain = useThinkAgain();
  const [placeOrder] = usePlaceOrderMutation();
  const words = OFFER_WORDS[listing.type];

  const form = useSchemaForm({
    schema: withTerms(newOrderSchema, listing),
    initialValues: { qty: 1, delivery: defaultDelivery(offer.deliveries), shippingAddress: '', note: '' },
    toInput: (values) => ({
      ...withoutUnusedAddress(values),
      listingId: listing.id,
      expectedPrice: offer.unitPrice,
    }),
    onSubmit: async (body, { clientId }) => {
      if (!(await thinkAgain(body.note))) return;
      const { id } = await placeOrder({ body: { ...body, clientId } }).unwrap();
      form.reset();
      onClose();
      showToast(words.sent);
      navigation.navigate('Order', { id });
    },
  });

  const { qty } = form.values;
  const total = toCents(offer.unitPrice) * qty;
  const isTrade = listing.type === 'trade';
  return (
    <Sheet open={open} onClose={onClose} title={words.action}>
      <Row
        title={listing.title}
        subtitle={listing.storeName}
        leading={
          <Picture
            uri={listing.photoUrls[0] && thumbnailUrl(listing.photoUrls[0])}
            className="h-14 w-14 rounded-xl"
          />
        }
        className="-my-3 px-0"
      />
      {Math.max(listing.quantity, qty) > 1 && (
        <Stepper
          label="Quantity"
          description={`${listing.quantity} available`}
          value={qty}
          max={listing.quantity}
          onChange={(next) => form.set('qty', next)}
        />
      )}
      <DeliveryPicker form={form} choices={offer.deliveries} />
      {offer.deliveries.length < listing.deliveryOptions.length && <Notice message={PICKUP_ONLY_MESSAGE} />}
      <FormText
        form={form}
        name="note"
        label={isTrade ? 'Your offer' : 'Note to the seller (optional)'}
        placeholder={isTrade ? 'What would you give in exchange?' : undefined}
        multiline
        maxCharacters={MAX_NOTE_LENGTH}
      />
      {total > 0 && (
        <View className="gap-1 border-t border-divider pt-4">
          <View className="flex-row flex-wrap items-center justify-between gap-x-4">
            <Text variant="strong">To pay at handover</Text>
            <Text variant="heading" tabular>
              {formatMoney(toAmount(total), listing.currency)}
            </Text>
          </View>
          <Text variant="small" tone="secondary">
            {listing.type === 'auction' ? 'This ends the auction. ' : ''}
            {SETTLED_AT_HANDOVER}
          </Text>
        </View>
      )}
      {offer.obstacle ? <Notice tone="warning" message={offer.obstacle} /> : <FormNotice form={form} />}
      <Button
        label={words.send}
        loading={form.submitting}
        disabled={offer.obstacle !== undefined}
        onPress={form.submit}
      />
    </Sheet>
  );
}

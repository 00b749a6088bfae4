import { StackActions, useNavigation } from '@react-navigation/native';
import type { SecondChance } from '@social-commerce/domain/auctions/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useAcceptSecondChanceMutation, useDeclineSecondChanceMutation } from '@/api/auctions';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useOnline } from '@/hooks/useOnline';
import { useHasPassed } from '@/hooks/useSecondsLeft';
import { useMe } from '@/hooks/useSession';

import { Figure } from './Figure';
import { describeOffer } from './secondChance';
import { TimeLeft } from './TimeLeft';

export function SecondChanceOffer({ offer }: { offer: SecondChance }): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const online = useOnline();
  const toMe = offer.bidder.id === useMe().id;
  const expired = useHasPassed(offer.expiresAt);
  const [accept, accepting] = useAction(useAcceptSecondChanceMutation());
  const [decline, declining] = useAction(useDeclineSecondChanceMutation());
  const status = offer.status === 'open' && expired ? 'lapsed' : offer.status;
  const { orderId } = offer;
  const params = { id: offer.id };
  const price = formatMoney(offer.price, offer.currency);
  const openOrder = (id: string): void => navigation.dispatch(StackActions.replace('Order', { id }));

  async function take(): Promise<void> {
    const order = await accept({ params, body: { clientId: offer.id } });
    if (order) openOrder(order.data.id);
  }

  async function turnDown(): Promise<void> {
    const sure = await confirm({
      title: 'Turn it down?',
      message: "It won't be offered to you again, and it doesn't count against you.",
      confirmLabel: 'Turn it down',
      destructive: true,
    });
    if (sure) await decline({ params });
  }

  return (
    <>
      <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-4 p-4">
        {offer.photoUrl && <Picture uri={offer.photoUrl} className="aspect-[4/3] w-full rounded-xl" />}
        <Section flush>
          <Row
            title={offer.title}
            subtitle="See the listing"
            onPress={() => navigation.navigate('Listing', { id: offer.listingId }, { pop: true })}
          />
        </Section>
        <View className="flex-row flex-wrap justify-between gap-4 rounded-xl border border-divider bg-card p-4">
          <Figure label="Price">
            <Text variant="heading" tabular>
              {price}
            </Text>
          </Figure>
          {status === 'open' && (
            <Figure label="Time left">
              <TimeLeft until={offer.expiresAt} />
            </Figure>
          )}
        </View>
        <Notice {...describeOffer({ ...offer, status }, toMe)} />
        <Text variant="small" tone="secondary">
          The sale fell through, so the lot goes to the next bidder. The price is what the bids would have
          reached without that buyer. Money is settled at handover.
        </Text>
      </ScrollView>
      {toMe && status === 'open' && (
        <View className="gap-2 border-t border-divider px-4 py-3">
          <Button
            label={`Buy for ${price}`}
            loading={accepting}
            disabled={!online || declining}
            onPress={() => void take()}
          />
          <Button
            label="No thanks"
            variant="ghost"
            loading={declining}
            disabled={!online || accepting}
            onPress={() => void turnDown()}
          />
        </View>
      )}
      {orderId && (
        <View className="border-t border-divider px-4 py-3">
          <Button label="View order" onPress={() => openOrder(orderId)} />
        </View>
      )}
    </>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { AuctionListing } from '@social-commerce/domain/listings/schemas';
import { formatMoney } from '@social-commerce/domain/money/amount';
import { millisecondsInDay } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { newClientId } from '@/api/clientId';
import { useRelistListingMutation } from '@/api/listings';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useAtServerTime } from '@/hooks/useSecondsLeft';
import { useMe } from '@/hooks/useSession';
import { formatDayAndClock } from '@/lib/dates';

/** For an ended auction: the seller's way to run it again, and afterwards the way to the new one. */
export function RelistButton({ auction }: { auction: AuctionListing }): ReactElement | null {
  const navigation = useNavigation();
  const online = useOnline();
  const { abilities } = useMe();
  const [clientId] = useState(newClientId);
  const [relist, relisting] = useAction(useRelistListingMutation(), { success: 'Relisted' });
  const end = useAtServerTime((nowMs) => formatDayAndClock(nowMs + auction.auctionDays * millisecondsInDay));
  const open = (id: string): void => navigation.dispatch(StackActions.replace('Listing', { id }));

  async function run(): Promise<void> {
    const answer = await relist({ params: { id: auction.id }, body: { clientId } });
    if (answer) open(answer.data.id);
  }

  const { relistedAsId } = auction;
  if (relistedAsId)
    return <Button label="See the new auction" variant="outline" onPress={() => open(relistedAsId)} />;
  if (!auction.canRelist || !abilities.createAuctions) return null;
  return (
    <View className="gap-2">
      <Button
        label="Relist"
        icon="replay"
        variant={auction.highBid === null ? 'primary' : 'outline'}
        loading={relisting}
        disabled={!online}
        onPress={() => void run()}
      />
      <Text variant="caption" tone="secondary" className="text-center">
        Starts again at {formatMoney(auction.startBid, auction.currency)} and ends {end}.
      </Text>
    </View>
  );
}

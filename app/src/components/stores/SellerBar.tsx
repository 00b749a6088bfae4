import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { RestockForm } from './RestockForm';

export function SellerBar({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  const [restocking, setRestocking] = useState(false);
  const soldOut = listing.status === 'sold_out';
  return (
    <View className="flex-row gap-2">
      <Button
        label="Restock"
        variant={soldOut ? 'primary' : 'outline'}
        className="flex-1"
        onPress={() => setRestocking(true)}
      />
      <Button
        label="Edit"
        variant={soldOut ? 'outline' : 'primary'}
        className="flex-1"
        onPress={() => navigation.navigate('ListingForm', { editId: listing.id })}
      />
      <Sheet open={restocking} onClose={() => setRestocking(false)} title="Restock">
        <RestockForm listing={listing} onDone={() => setRestocking(false)} />
      </Sheet>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import type { ReactElement } from 'react';
import { RecordLine } from '@/components/reviews/RecordLine';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useMessageMember } from '@/hooks/useMessageMember';
import { useMe } from '@/hooks/useSession';

export function SellerSection({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  const [message, opening] = useMessageMember();
  const { seller, sellerRecord } = listing;
  const isOwn = useMe().id === seller.id;
  return (
    <Section flush>
      <Row
        leading={<Avatar name={listing.storeName} uri={listing.storeLogoUrl ?? seller.avatarUrl} />}
        title={listing.storeName}
        subtitle={`${seller.displayName} · @${seller.handle}`}
        onPress={() => navigation.navigate('Store', { id: listing.storeId })}
      >
        {sellerRecord && <RecordLine record={sellerRecord} />}
      </Row>
      {!isOwn && (
        <Button
          label="Message seller"
          icon="chat-bubble-outline"
          variant="secondary"
          size="sm"
          className="mx-4 mb-2"
          loading={opening}
          onPress={() => void message(seller.id, { type: 'listing', id: listing.id })}
        />
      )}
    </Section>
  );
}

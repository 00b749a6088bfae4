import { useNavigation } from '@react-navigation/native';
import type { Order } from '@social-commerce/domain/orders/schemas';
import { otherParty, type Party } from '@social-commerce/domain/orders/steps';
import type { OrderReviews } from '@social-commerce/domain/reviews/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ReportButton } from '@/components/reports/ReportButton';
import { RecordLine } from '@/components/reviews/RecordLine';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { otherName } from './orderWords';

interface Props {
  order: Order;
  role: Party;
  records: OrderReviews | undefined;
}

export function OtherSide({ order, role, records }: Props): ReactElement {
  const navigation = useNavigation();
  const other = order[otherParty(role)];
  const name = otherName(order, role);
  return (
    <Section flush title={role === 'buyer' ? 'Seller' : 'Buyer'}>
      <Row
        title={name}
        trailing={
          other && <ReportButton targetType="user" targetId={other.id} label={`Report ${otherParty(role)}`} />
        }
        leading={<Avatar name={name} uri={other?.avatarUrl} />}
        onPress={
          other && order.canChat ? (): void => navigation.navigate('Profile', { id: other.id }) : undefined
        }
      >
        {other && records && <RecordLine record={records[`${otherParty(role)}Record`]} />}
      </Row>
      <View className="px-4 pb-2">
        {order.canChat ? (
          <Button
            label={role === 'buyer' ? 'Message seller' : 'Message customer'}
            icon="chat-bubble-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Chat', { id: order.threadId })}
          />
        ) : (
          <Text variant="small" tone="secondary">
            Chat is closed for this order.
          </Text>
        )}
      </View>
    </Section>
  );
}

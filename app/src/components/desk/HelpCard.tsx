import type { HelpRequest } from '@social-commerce/domain/orders/schemas';
import { partySchema } from '@social-commerce/domain/orders/steps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCloseStuckOrderMutation, useSettleHelpRequestMutation } from '@/api/moderation';
import { STATUS_TAGS, titleOf, totalOf } from '@/components/orders/orderWords';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/dates';

import { AccountRow } from './AccountRow';
import { DecisionButton } from './DecisionButton';

export function HelpCard({ request }: { request: HelpRequest }): ReactElement {
  const [move] = useCloseStuckOrderMutation();
  const [settle] = useSettleHelpRequestMutation();
  const { id, kind, order, askedBy } = request;
  const close =
    (status: 'cancelled' | 'completed') =>
    (reason: string): Promise<unknown> =>
      move({ params: { id: order.id }, body: { status, reason } }).unwrap();
  const answer =
    (clearNoShow: boolean) =>
    (reason: string): Promise<unknown> =>
      settle({ params: { id }, body: { clearNoShow, reason } }).unwrap();

  return (
    <Card className="mx-4 mt-3">
      <View className="flex-row">
        <Tag label={kind === 'stuck' ? 'Stuck order' : 'Disputed no-show'} tone="warning" />
      </View>
      <Text variant="strong">{`${titleOf(order)} · ${totalOf([order])}`}</Text>
      <Text variant="small" tone="secondary">
        {order.timeline.map(({ status, at }) => `${STATUS_TAGS[status].label} ${formatDay(at)}`).join(' · ')}
      </Text>
      <Notice icon="chat-bubble-outline" title={`${askedBy.displayName} wrote`} message={request.message} />
      <View>
        {partySchema.options.map((party) => {
          const member = order[party];
          return member && <AccountRow key={party} member={member} note={party} className="px-0" />;
        })}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {kind === 'no_show' && (
          <DecisionButton
            label="Clear no-show"
            consequence="It comes off the buyer's record. They get your reason."
            done="No-show cleared"
            onDecide={answer(true)}
          />
        )}
        <DecisionButton
          label="Answer only"
          consequence={`The order stays as it is, and ${askedBy.displayName} gets your reason.`}
          done="Answered"
          onDecide={answer(false)}
        />
        {order.status === 'ready' && (
          <>
            <DecisionButton
              label="Complete order"
              consequence="It counts as a sale, and both sides can leave a review."
              done="Order completed"
              onDecide={close('completed')}
            />
            <DecisionButton
              destructive
              label="Cancel order"
              consequence="The stock goes back to the seller, and it counts against nobody. Both sides see your reason."
              done="Order cancelled"
              onDecide={close('cancelled')}
            />
          </>
        )}
      </View>
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Obstacle } from '@social-commerce/domain/deletion/endpoints';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/useSession';

const KINDS: Record<Obstacle['kind'], { icon: IconName; screen: 'Order' | 'Listing'; advice: string }> = {
  order: { icon: 'receipt-long', screen: 'Order', advice: 'An open order. Complete or cancel it.' },
  auction: {
    icon: 'storefront',
    screen: 'Listing',
    advice: 'Your auction has bids. Let it end, or cancel it.',
  },
  bid: { icon: 'gavel', screen: 'Listing', advice: 'You have bid on this. Wait until it ends.' },
};

// A suspension cancels all else, and the member can open no order.
const WHILE_SUSPENDED = 'A delivered order. It completes by itself within 7 days.';

export function ObstacleList({ obstacles }: { obstacles: Obstacle[] }): ReactElement {
  const navigation = useNavigation();
  const suspended = useMe().status === 'suspended';
  return (
    <Section
      flush
      title="Finish these first"
      description="Other people are counting on them. Then you can delete your account here."
      className="border-warning/40"
    >
      {obstacles.map(({ kind, id, title }) => (
        <Row
          key={id}
          icon={KINDS[kind].icon}
          title={title ?? "An auction that you can't open now"}
          subtitle={suspended ? WHILE_SUSPENDED : KINDS[kind].advice}
          onPress={
            suspended || title === null ? undefined : () => navigation.navigate(KINDS[kind].screen, { id })
          }
        />
      ))}
    </Section>
  );
}

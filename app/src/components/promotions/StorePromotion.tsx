import { useNavigation } from '@react-navigation/native';
import { mayPromote } from '@social-commerce/domain/promotions/terms';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/useSession';

import { PROMOTE_OFFERED } from './promoteOffered';

/** The part of My store that leads to ads. */
export function StorePromotion({ storeId }: { storeId: string }): ReactElement {
  const navigation = useNavigation();
  const allowed = mayPromote(useMe().abilities, 'store');
  const promoteStore = (): void => navigation.navigate('Promote', { targetType: 'store', targetId: storeId });
  return (
    <Section flush>
      {PROMOTE_OFFERED && (
        <>
          <Row icon="sell" title="Promote a listing" onPress={() => navigation.navigate('Promote')} />
          <Row
            icon="campaign"
            title="Promote your store"
            subtitle={allowed ? undefined : 'You can do this at 18.'}
            onPress={allowed ? promoteStore : undefined}
          />
        </>
      )}
      <Row icon="bar-chart" title="My promotions" onPress={() => navigation.navigate('Promotions')} />
    </Section>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { NewPromotion, Target } from '@social-commerce/domain/promotions/schemas';
import type { ReactElement } from 'react';

import { isTemporary, toApiError } from '@/api/errors';
import { usePromotionQuoteQuery } from '@/api/promotions';
import { Loaded } from '@/components/lists/Loaded';
import { showableData } from '@/components/lists/queryState';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormHeader } from '@/components/ui/FormHeader';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

import { PromoteForm } from './PromoteForm';

interface Props {
  target: Target;
  terms: Pick<NewPromotion, 'tier' | 'days'>;
  onPickAnother: () => void;
}

/** The Promote form, or the reason why this target can't have one. */
export function PromoteTarget({ target, terms, onPickAnother }: Props): ReactElement {
  const navigation = useNavigation();
  const query = usePromotionQuoteQuery({ query: target });
  const quote = showableData(query);
  const show = (id: string): void => navigation.dispatch(StackActions.replace('Promotion', { id }));
  if (quote && !quote.openPromotionId) return <PromoteForm quote={quote} terms={terms} onSubmitted={show} />;

  const openId = quote?.openPromotionId;
  const failure = query.isError ? toApiError(query.error) : undefined;
  return (
    <Screen header={<FormHeader title="Promote" />}>
      {failure && !isTemporary(failure) ? (
        <EmptyState
          icon="campaign"
          title="This can't be promoted"
          message={failure.message}
          action={{ label: 'Choose something else', onPress: onPickAnother }}
        />
      ) : (
        <Loaded query={query} skeleton={<Skeleton shape="card" />}>
          {() =>
            openId && (
              <EmptyState
                icon="campaign"
                title="Already promoted"
                message="It can have one promotion at a time. You can run it again when this one ends."
                action={{ label: 'See the promotion', onPress: () => show(openId) }}
              />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}

import { flagDecisionSchema, type FlaggedListing } from '@social-commerce/domain/moderation/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDecideFlagMutation } from '@/api/moderation';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';

import { AccountRow } from './AccountRow';
import { DecisionButton } from './DecisionButton';
import { FLAG_DECISIONS } from './deskWords';
import { Evidence } from './Evidence';

export function FlagCard({ listing }: { listing: FlaggedListing }): ReactElement {
  const [decide] = useDecideFlagMutation();
  const { id, revision } = listing;
  return (
    <Card className="mx-4 mt-3">
      <View className="flex-row flex-wrap gap-1">
        {listing.terms.map((term, index) => (
          <Tag key={index} label={`“${term}”`} tone="warning" />
        ))}
      </View>
      <Evidence {...listing.content} />
      <AccountRow member={listing.seller} className="px-0" />
      <View className="flex-row flex-wrap gap-2">
        {flagDecisionSchema.options.map((decision) => (
          <DecisionButton
            key={decision}
            {...FLAG_DECISIONS[decision]}
            onDecide={(reason) => decide({ params: { id }, body: { decision, reason, revision } }).unwrap()}
          />
        ))}
      </View>
    </Card>
  );
}

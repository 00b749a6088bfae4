import type { CaseSummary } from '@social-commerce/domain/moderation/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { REASON_WORDS } from '@/components/reports/reportWords';
import { Tag } from '@/components/ui/Tag';

export function CaseTags({ reported }: { reported: CaseSummary }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1 py-1">
      {reported.urgent && <Tag label="Priority" tone="danger" icon="shield" />}
      {reported.status === 'actioned' && <Tag label="Upheld" tone="accent" />}
      {reported.status === 'dismissed' && <Tag label="Dismissed" tone="success" />}
      {reported.content?.hidden && <Tag label="Hidden" tone="warning" icon="visibility-off" />}
      {reported.reasons.map((reason) => (
        <Tag key={reason} label={REASON_WORDS[reason].title} />
      ))}
    </View>
  );
}
